import { useTranslation } from 'react-i18next';
import { useStation } from '../../api/stations';
import { CachedNotice, getDisplayableData, QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { StackScreenProps } from '../../navigation/routes';
import { radii, sizes } from '../../theme/tokens';
import { AddStationForm } from './AddStationForm';
import { EditStationForm } from './EditStationForm';
import { MAP_HEIGHT } from './PinMap';

export function StationFormScreen({ route, navigation }: StackScreenProps<'StationForm'>) {
  const stationId = route.params?.stationId;
  if (stationId === undefined) return <AddStationForm />;
  return <EditStationLoader stationId={stationId} onBack={navigation.goBack} />;
}

function EditStationLoader({ stationId, onBack }: { stationId: string; onBack(): void }) {
  const { t } = useTranslation();
  const query = useStation(stationId);
  const station = getDisplayableData(query);
  if (station)
    return (
      <EditStationForm
        key={stationId}
        station={station}
        notice={<CachedNotice query={query} zone={station} />}
      />
    );

  const skeleton = (
    <>
      <Skeleton height={sizes.control} radius={radii.full} />
      <Skeleton height={sizes.control} radius={radii.full} />
      <Skeleton height={MAP_HEIGHT} />
      <Skeleton height={sizes.control} radius={radii.full} />
    </>
  );
  return (
    <Screen title={t('stationForm.editTitle')} onBack={onBack}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
