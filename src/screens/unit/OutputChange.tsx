import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Readout } from '../../components/Readout';
import { Text } from '../../components/Text';
import { formatQuantityParts, formatSpokenQuantity } from '../../format/quantities';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

export function OutputChange({ fromKw, toKw }: { fromKw: number | null; toKw: number | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const renderPower = (label: string, kw: number | null) => (
    <View
      accessible
      aria-label={`${label}, ${formatSpokenQuantity('power', kw)}`}
      style={styles.side}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Readout {...formatQuantityParts('power', kw)} />
    </View>
  );
  return (
    <View style={styles.root}>
      {renderPower(t('unit.confirmation.now'), fromKw)}
      <Icon name="arrow-right" color="tertiary" />
      {renderPower(t('unit.confirmation.after'), toKw)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
  side: { flex: 1, alignItems: 'center', gap: spacing.xs },
}));
