import { useNavigation } from '@react-navigation/native';
import type { StationEvent } from '../../api/events';
import { Banner } from '../../components/Banner';
import { describeEvent } from '../../events/describeEvent';

export function UnitAlarmBanner({ alarm }: { alarm: StationEvent }) {
  const navigation = useNavigation();
  const { icon, title, message } = describeEvent(alarm);
  return (
    <Banner
      icon={icon}
      tone={alarm.level}
      title={title}
      message={message}
      onPress={() => navigation.navigate('AlarmDetail', { eventId: alarm.id })}
    />
  );
}
