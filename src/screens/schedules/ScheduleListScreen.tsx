import { useTranslation } from 'react-i18next';
import { useSchedules } from '../../api/schedules';
import { useStation } from '../../api/stations';
import type { Station } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { getDisplayableData, QueryPlaceholder } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsOwner } from '../../store/useIsOwner';
import { radii } from '../../theme/tokens';
import { NextRunSummary } from './NextRunSummary';
import { ScheduleCard } from './ScheduleCard';
import { findNextSchedule } from './scheduleDisplay';

export function ScheduleListScreen({ navigation, route }: StackScreenProps<'Schedules'>) {
  const { t } = useTranslation();
  const { stationId } = route.params;
  const stationQuery = useStation(stationId);
  const station = getDisplayableData(stationQuery);
  const isOwner = useIsOwner(station?.ownerId);
  const openForm = (scheduleId?: string) =>
    navigation.navigate('ScheduleForm', { stationId, scheduleId });
  return (
    <Screen
      title={t('schedules.title')}
      subtitle={station?.name}
      onBack={navigation.goBack}
      scroll={!station}
      action={
        isOwner && (
          <IconButton
            icon="plus"
            variant="primary"
            label={t('schedules.add')}
            onPress={() => openForm()}
          />
        )
      }
    >
      {station ? (
        <ScheduleList station={station} isOwner={isOwner} onOpenForm={openForm} />
      ) : (
        <QueryPlaceholder query={stationQuery} skeleton={<ListSkeleton />} />
      )}
    </Screen>
  );
}

interface ScheduleListProps {
  station: Station;
  isOwner: boolean;
  onOpenForm: (scheduleId?: string) => void;
}

function ScheduleList({ station, isOwner, onOpenForm }: ScheduleListProps) {
  const { t } = useTranslation();
  const query = useSchedules(station.id);
  const schedules = query.data ?? [];
  const nextSchedule = findNextSchedule(schedules);

  return (
    <PagedList
      query={query}
      items={schedules}
      zone={station}
      renderItem={({ item }) => (
        <ScheduleCard schedule={item} zone={station} canEdit={isOwner} onOpen={onOpenForm} />
      )}
      skeleton={<ListSkeleton />}
      header={
        nextSchedule && (
          <>
            <NextRunSummary schedule={nextSchedule} zone={station} />
            {!station.online && <Notice icon="link-slash" message={t('schedules.offline')} />}
            {station.mode !== 'manual' && <Notice tone="info" message={t('schedules.inMode')} />}
          </>
        )
      }
      empty={
        <EmptyState
          icon="clock"
          title={t('schedules.emptyTitle')}
          message={t(isOwner ? 'schedules.emptyMessage' : 'schedules.emptyReadOnly')}
          action={
            isOwner
              ? { label: t('schedules.addFirst'), icon: 'plus', onPress: () => onOpenForm() }
              : undefined
          }
        />
      }
    />
  );
}

function ListSkeleton() {
  return (
    <>
      <Skeleton height={148} radius={radii.sheet} />
      <Skeleton height={138} />
      <Skeleton height={138} />
    </>
  );
}
