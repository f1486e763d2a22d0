import { useTranslation } from 'react-i18next';
import { useStation } from '../../api/stations';
import { CachedNotice, getDisplayableData, QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { StackScreenProps } from '../../navigation/routes';
import { ModeForm } from './ModeForm';

export function ModeScreen({ route, navigation }: StackScreenProps<'Mode'>) {
  const { t } = useTranslation();
  const query = useStation(route.params.stationId);
  const station = getDisplayableData(query);
  if (station) {
    const notice = <CachedNotice query={query} updatedAt={station.lastSeenAt} zone={station} />;
    return <ModeForm key={station.id} station={station} notice={notice} />;
  }

  const skeleton = (
    <>
      <Skeleton height={108} />
      <Skeleton height={108} />
      <Skeleton height={132} />
      <Skeleton height={64} />
    </>
  );
  return (
    <Screen title={t('mode.title')} onBack={navigation.goBack}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
