import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import type { Unit } from '../../api/types';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Readout } from '../../components/Readout';
import { Text } from '../../components/Text';
import { formatQuantityParts, formatSpokenQuantity } from '../../format/quantities';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { describePlannedUnit, type PlannedUnit } from './modeDisplay';

interface UnitOrderRowProps {
  unit: Unit;
  /** From 1. */
  position: number;
  planned: PlannedUnit | undefined;
  isSortable: boolean;
  onMoveUp: () => void;
}

/** The position is also a button that moves the unit up, for those who cannot drag. */
export function UnitOrderRow({ unit, position, planned, isSortable, onMoveUp }: UnitOrderRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const description = describePlannedUnit(unit, planned);
  const spokenOutput = formatSpokenQuantity('power', planned?.outputKw);
  return (
    <Card style={[styles.row, !isSortable && styles.rowWithoutHandle]}>
      {position === 1 ? (
        <View aria-hidden style={styles.position}>
          <Text variant="bodyStrong">{position}</Text>
        </View>
      ) : (
        <PressableScale
          aria-label={t('mode.order.moveUp', { unit: unit.name })}
          onPress={() => onMoveUp()}
          style={styles.position}
        >
          <Icon name="chevron-up" size={9} color="success" />
          <Text variant="bodyStrong">{position}</Text>
        </PressableScale>
      )}
      <View
        accessible
        aria-label={`${position}. ${unit.name}, ${description}, ${spokenOutput}`}
        style={styles.summary}
      >
        <View style={styles.text}>
          <Text variant="bodyStrong">{unit.name}</Text>
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        </View>
        <Readout
          size="small"
          color={planned?.outcome === 'run' ? 'primary' : 'tertiary'}
          {...formatQuantityParts('power', planned?.outputKw)}
        />
      </View>
      {isSortable && (
        <Sortable.Handle>
          <View aria-hidden testID={`drag-handle-${unit.key}`} style={styles.handle}>
            <Icon name="grip-lines" color="secondary" />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.sm,
    paddingRight: 0,
  },
  rowWithoutHandle: { paddingRight: spacing.lg },
  position: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
    backgroundColor: colors.muted,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
