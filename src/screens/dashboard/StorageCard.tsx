import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Readout } from '../../components/Readout';
import { Text } from '../../components/Text';
import { formatNumber, formatQuantity, formatQuantityParts } from '../../format/quantities';
import { spacing } from '../../theme/tokens';
import { getBatteryIcon, getStorageTone } from './plantStatus';

interface StorageCardProps {
  storage: Schemas['StorageSystem'];
  isLive: boolean;
}

export const StorageCard = memo(function StorageCard({ storage, isLive }: StorageCardProps) {
  const { t } = useTranslation();
  const { socPct, powerKw, capacityKwh, state } = storage;
  const tone = getStorageTone(storage, isLive);
  const fraction = socPct === null ? null : socPct / 100;
  const power = formatQuantity('power', powerKw === null ? null : Math.abs(powerKw));
  return (
    <Card accessible style={styles.card}>
      <ListRow
        icon={getBatteryIcon(socPct)}
        tone={tone}
        title={t('dashboard.storage.title')}
        subtitle={t(`dashboard.storage.${state ?? 'unknown'}`, { power })}
        trailing={
          <Readout
            color={isLive ? 'primary' : 'tertiary'}
            {...formatQuantityParts('percent', socPct)}
          />
        }
      />
      <ProgressBar fraction={fraction} color={tone} />
      <Text variant="caption" color="secondary">
        {t('dashboard.storage.stored', {
          stored: formatNumber(fraction === null ? null : fraction * capacityKwh),
          capacity: `${formatNumber(capacityKwh)} kWh`,
        })}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
