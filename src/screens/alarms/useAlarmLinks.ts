import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StationEvent } from '../../api/events';
import type { ListRowProps } from '../../components/ListRow';
import type { EventDescription } from '../../events/eventDescription';

const RELATED_SCREEN_ROWS = {
  Weather: { icon: 'cloud-showers-heavy', titleKey: 'weather.title' },
  Schedules: { icon: 'clock', titleKey: 'schedules.title' },
} as const;

/** `mainLink` leads to the controls: the event's unit, or else its station. */
export function useAlarmLinks(event: StationEvent, { relatedScreen }: EventDescription) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stationId, unitId, unitName } = event;
  const stationLink: ListRowProps = {
    icon: 'water',
    title: t('alarms.detail.openStation'),
    onPress: () => navigation.navigate('Dashboard', { stationId }),
  };
  const otherLinks: ListRowProps[] = [];
  if (relatedScreen) {
    const { icon, titleKey } = RELATED_SCREEN_ROWS[relatedScreen];
    const onPress = () => navigation.navigate(relatedScreen, { stationId });
    otherLinks.push({ icon, title: t(titleKey), onPress });
  }
  if (event.source === 'rule') {
    const onPress = () => navigation.navigate('AlarmRules', { stationId });
    otherLinks.push({ icon: 'sliders', title: t('alarmRules.title'), onPress });
  }
  if (unitId === null) return { mainLink: stationLink, otherLinks };
  const unitLink: ListRowProps = {
    icon: 'fan',
    title: t('alarms.detail.openUnit', { name: unitName }),
    onPress: () => navigation.navigate('UnitDetail', { stationId, unitId }),
  };
  return { mainLink: unitLink, otherLinks: [stationLink, ...otherLinks] };
}
