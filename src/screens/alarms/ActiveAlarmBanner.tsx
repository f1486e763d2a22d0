import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAlarmSummary, useEvents, type EventLevel } from '../../api/events';
import type { Station } from '../../api/types';
import { Banner } from '../../components/Banner';
import { describeEvent } from '../../events/describeEvent';
import { formatAge } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { countActiveEvents } from './alarmDisplay';

/** The newest active event of the worst level. With several, it opens their list. */
export function ActiveAlarmBanner({ station }: { station: Station }) {
  const level = station.worstAlarmLevel;
  return level && <WorstAlarmBanner stationId={station.id} level={level} />;
}

function WorstAlarmBanner({ stationId, level }: { stationId: string; level: EventLevel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvents({ stationId, state: 'active' }).data?.find(item => item.level === level);
  const otherCount = countActiveEvents(useAlarmSummary(stationId).data) - 1;
  const age = useServerClock(now => (event ? formatAge(event.ts, now) : null));
  const openList = () => navigation.navigate('StationAlarms', { stationId });
  if (!event) {
    return (
      <Banner
        icon="bell"
        tone={level}
        title={t(`components.alarmLevels.${level}`)}
        onPress={openList}
      />
    );
  }
  const { icon, title, message } = describeEvent(event);
  // The age has its own line, so that a tick never rewraps the message and moves the dashboard.
  const status = otherCount > 0 ? `${age} · ${t('alarms.moreActive', { count: otherCount })}` : age;
  return (
    <Banner
      icon={icon}
      tone={level}
      title={title}
      message={[message, status].filter(Boolean).join('\n')}
      onPress={
        otherCount > 0 ? openList : () => navigation.navigate('AlarmDetail', { eventId: event.id })
      }
    />
  );
}
