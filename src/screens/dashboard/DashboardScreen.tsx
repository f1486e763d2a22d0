import { useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateStation } from '../../api/stationCache';
import { useStation } from '../../api/stations';
import type { Station } from '../../api/types';
import { Banner } from '../../components/Banner';
import { FreshnessLabel } from '../../components/FreshnessLabel';
import { IconButton } from '../../components/IconButton';
import { getDisplayableData, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFreshness } from '../../format/useFreshness';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsOwner } from '../../store/useIsOwner';
import { ActiveAlarmBanner } from '../alarms/ActiveAlarmBanner';
import { ModeStatusCard } from '../mode/ModeStatusCard';
import { countRunningUnits } from '../stations/stationSummary';
import { WeatherStrip } from '../weather/WeatherStrip';
import { DashboardSkeleton } from './DashboardSkeleton';
import { GenerationSummary } from './GenerationSummary';
import { PlantDiagram } from './PlantDiagram';
import { SectionHeader } from './SectionHeader';
import { ShortcutRow } from './ShortcutRow';
import { StorageCard } from './StorageCard';
import { UnitGrid } from './UnitGrid';

export function DashboardScreen({ navigation, route }: StackScreenProps<'Dashboard'>) {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const query = useStation(stationId);
  const station = getDisplayableData(query);
  const isOwner = useIsOwner(station?.ownerId);
  const openUnit = useCallback(
    (unitId: string) => navigation.navigate('UnitDetail', { stationId, unitId }),
    [navigation, stationId],
  );
  const editStation = () => navigation.navigate('StationForm', { stationId });
  return (
    <Screen
      title={station?.name ?? t('dashboard.title')}
      subtitle={station && <FreshnessLabel source={station} />}
      onBack={navigation.goBack}
      action={
        isOwner && <IconButton icon="pen" label={t('dashboard.edit')} onPress={editStation} />
      }
      onRefresh={() => invalidateStation(stationId)}
    >
      <QueryView
        query={query}
        updatedAt={station?.lastSeenAt}
        zone={station}
        skeleton={<DashboardSkeleton />}
      >
        {data => <DashboardSections station={data} onOpenUnit={openUnit} />}
      </QueryView>
    </Screen>
  );
}

interface DashboardSectionsProps {
  station: Station;
  onOpenUnit: (unitId: string) => void;
}

function DashboardSections({ station, onOpenUnit }: DashboardSectionsProps) {
  const { t } = useTranslation();
  const freshness = useFreshness(station);
  const isLive = freshness === 'live';
  // Up to 16 tiles and the diagram render in short slices afterwards, so a touch never waits for them.
  // Only the change to grey is not deferred.
  const deferredProps = {
    station: useDeferredValue(station),
    isLive: useDeferredValue(isLive) && isLive,
  };
  return (
    <>
      {freshness === 'stationOffline' && (
        <Banner
          icon="link-slash"
          tone="warning"
          title={t('dashboard.stationOffline.title')}
          message={t('dashboard.stationOffline.message')}
        />
      )}
      <ActiveAlarmBanner station={station} />
      <GenerationSummary station={station} isLive={isLive} />
      <ShortcutRow stationId={station.id} ownerId={station.ownerId} />
      <SectionHeader
        title={t('dashboard.sections.generation')}
        detail={isLive ? t('dashboard.runningUnits', countRunningUnits(station)) : undefined}
      />
      <UnitGrid {...deferredProps} onOpenUnit={onOpenUnit} />
      {/* Below the units, because its live text can wrap and must not move their touch targets. */}
      <ModeStatusCard station={station} isLive={isLive} />
      <SectionHeader
        title={t(`dashboard.sections.${station.storage ? 'waterAndStorage' : 'water'}`)}
      />
      <PlantDiagram {...deferredProps} />
      <WeatherStrip station={station} />
      {station.storage && <StorageCard storage={station.storage} isLive={isLive} />}
    </>
  );
}
