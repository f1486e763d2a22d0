import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StationEvent } from '../../api/events';
import { Banner } from '../../components/Banner';
import { describeEvent } from '../../events/describeEvent';
import { joinLabels } from '../../format/joinLabels';
import { formatDateTime } from '../../format/times';
import { useServerClock } from '../../store/serverClock';

/** The alarm that a request is about. `isLink` opens the alarm's detail. */
export function RequestAlarm({ event, isLink }: { event: StationEvent; isLink?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useServerClock(now => formatDateTime(event.ts, event, now));
  const { icon, title, message } = describeEvent(event);
  const openAlarm = () => navigation.navigate('AlarmDetail', { eventId: event.id });
  return (
    <Banner
      icon={icon}
      tone={event.level}
      title={title}
      message={joinLabels(t(`components.alarmLevels.${event.level}`), time, message)}
      onPress={isLink ? openAlarm : undefined}
    />
  );
}
