import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GenerationMode, ModePreview } from '../../api/modes';
import type { Station, Unit } from '../../api/types';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatQuantity, formatSpokenQuantity } from '../../format/quantities';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import {
  describeModeStatus,
  describePlannedUnit,
  getStatusTone,
  MODE_ICONS,
  type PlannedUnit,
} from './modeDisplay';
import { orderUnits } from './modeSchema';

interface ModeConfirmationProps extends Omit<
  ComponentProps<typeof ConfirmationSheet>,
  'title' | 'confirmLabel' | 'children'
> {
  station: Station;
  mode: GenerationMode;
  preview: ModePreview | undefined;
}

export function ModeConfirmation({ station, mode, preview, ...sheet }: ModeConfirmationProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isManual = mode === 'manual';
  const isLeavingStorageMode = station.mode === 'storage_priority' && mode !== station.mode;
  const plannedUnits = preview?.units ?? [];
  const units = orderUnits(
    station,
    plannedUnits.map(({ id }) => id),
  );
  return (
    <ConfirmationSheet
      {...sheet}
      title={
        mode === station.mode
          ? t('mode.confirmation.updateTitle')
          : t('mode.confirmation.switchTitle', { mode: t(`mode.names.${mode}`) })
      }
      subtitle={station.name}
      message={isManual ? t('mode.manualEffect') : undefined}
      confirmLabel={t('mode.confirmation.confirm')}
    >
      {preview?.status && (
        <Notice
          tone={getStatusTone(preview.status) ?? 'success'}
          icon={MODE_ICONS[mode]}
          message={t('mode.previewStatus', { status: describeModeStatus(preview.status, station) })}
        />
      )}
      {!isManual && (
        <View style={styles.changes}>
          {units.map(unit => (
            <UnitChange
              key={unit.id}
              unit={unit}
              planned={plannedUnits.find(({ id }) => id === unit.id)}
            />
          ))}
        </View>
      )}
      {isLeavingStorageMode && <Text color="secondary">{t('mode.storageGoesIdle')}</Text>}
      {!isManual && station.levelM !== null && (
        <Text variant="caption" color="secondary">
          {t('mode.protection', { level: formatQuantity('level', station.levelMin) })}
        </Text>
      )}
    </ConfirmationSheet>
  );
}

function UnitChange({ unit, planned }: { unit: Unit; planned: PlannedUnit | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const spokenChange = t('mode.confirmation.spokenChange', {
    unit: unit.name,
    from: formatSpokenQuantity('power', unit.kw),
    to: formatSpokenQuantity('power', planned?.outputKw),
  });
  return (
    <View accessible aria-label={spokenChange} style={styles.change}>
      <View style={styles.name}>
        <Text variant="bodyStrong">{unit.name}</Text>
        <Text variant="caption" color="secondary">
          {describePlannedUnit(unit, planned)}
        </Text>
      </View>
      <Text color="secondary">{formatQuantity('power', unit.kw)}</Text>
      <Icon name="arrow-right" size={11} color="tertiary" />
      <Text variant="bodyStrong">{formatQuantity('power', planned?.outputKw)}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  changes: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
  change: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
