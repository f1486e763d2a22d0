import { useTranslation } from 'react-i18next';
import { useCommandHistory } from '../../api/commands';
import { useStation } from '../../api/stations';
import { EmptyState } from '../../components/EmptyState';
import { getDisplayableData, QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { formatQuantity } from '../../format/quantities';
import type { StackScreenProps } from '../../navigation/routes';
import { radii, sizes } from '../../theme/tokens';
import { UnitPanel } from './UnitPanel';

export function UnitDetailScreen({ navigation, route }: StackScreenProps<'UnitDetail'>) {
  const { t } = useTranslation();
  const { stationId, unitId } = route.params;
  const stationQuery = useStation(stationId);
  const history = useCommandHistory(unitId);
  const station = getDisplayableData(stationQuery);
  const unit = station?.units.find(({ id }) => id === unitId);
  const power = formatQuantity('power', unit?.ratedKw);

  return (
    <Screen
      title={unit?.name ?? t('unit.title')}
      subtitle={unit && t('unit.subtitle', { station: station?.name, power })}
      onBack={navigation.goBack}
      onRefresh={() => Promise.all([stationQuery.refetch(), history.refetch()])}
    >
      {!station && <QueryPlaceholder query={stationQuery} skeleton={<UnitSkeleton />} />}
      {station && unit && <UnitPanel station={station} unit={unit} history={history} />}
      {station && !unit && (
        <EmptyState
          icon="fan"
          title={t('unit.removedTitle')}
          message={t('unit.removedMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

function UnitSkeleton() {
  return (
    <>
      <Skeleton height={204} />
      <Skeleton height={64} />
      <Skeleton height={sizes.control} radius={radii.full} />
      <Skeleton height={sizes.control} radius={radii.full} />
      <Skeleton height={160} />
    </>
  );
}
