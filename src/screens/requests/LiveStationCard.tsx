import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStation } from '../../api/stations';
import type { Station, Unit } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FreshnessLabel } from '../../components/FreshnessLabel';
import { getDisplayableData } from '../../components/QueryView';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { StatRow, StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { UnitStateBadge } from '../../components/UnitStateBadge';
import { joinLabels } from '../../format/joinLabels';
import { formatQuantity, formatQuantityParts } from '../../format/quantities';
import { useFreshness } from '../../format/useFreshness';
import { spacing } from '../../theme/tokens';

/** The station's live values, read-only. Renders nothing once the station is no longer readable. */
export function LiveStationCard({ stationId }: { stationId: string }) {
  const query = useStation(stationId);
  const station = getDisplayableData(query);
  if (station) return <StationValues station={station} />;
  return query.error ? null : <Skeleton height={220} />;
}

function StationValues({ station }: { station: Station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLive = useFreshness(station) === 'live';
  const color = isLive ? 'primary' : 'tertiary';
  return (
    <Card>
      <View style={styles.row}>
        <SectionLabel>{t('requests.liveValues')}</SectionLabel>
        <FreshnessLabel source={station} />
      </View>
      <StatRow>
        <StatTile
          label={t('requests.output')}
          color={color}
          {...formatQuantityParts('power', station.totalKw)}
        />
        <StatTile
          label={t('stations.level')}
          color={color}
          {...formatQuantityParts('level', station.levelM)}
        />
        {station.storage && (
          <StatTile
            label={t('stations.storage')}
            color={color}
            {...formatQuantityParts('percent', station.storage.socPct)}
          />
        )}
      </StatRow>
      {station.units.map(unit => (
        <UnitRow key={unit.id} unit={unit} isLive={isLive} />
      ))}
      <Button
        size="small"
        variant="outline"
        label={t('requests.openStation')}
        onPress={() => navigation.navigate('Dashboard', { stationId: station.id })}
      />
    </Card>
  );
}

function UnitRow({ unit, isLive }: { unit: Unit; isLive: boolean }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{unit.name}</Text>
        <Text variant="caption" color={isLive ? 'secondary' : 'tertiary'}>
          {joinLabels(
            formatQuantity('power', unit.kw),
            formatQuantity('flow', unit.flowM3s),
            formatQuantity('temperature', unit.tempC),
          )}
        </Text>
      </View>
      <UnitStateBadge state={unit.state} isLive={isLive} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
