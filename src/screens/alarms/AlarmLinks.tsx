import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StationEvent } from '../../api/events';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { EventDescription } from '../../events/eventDescription';

interface AlarmLinksProps {
  event: StationEvent;
  relatedScreen: EventDescription['relatedScreen'];
}

const RELATED_SCREEN_ROWS = {
  Weather: { icon: 'cloud-showers-heavy', titleKey: 'weather.title' },
  Schedules: { icon: 'clock', titleKey: 'schedules.title' },
} as const;

export function AlarmLinks({ event, relatedScreen }: AlarmLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stationId, unitId, unitName } = event;
  return (
    <ListGroup>
      {unitId !== null && (
        <ListRow
          icon="fan"
          title={t('alarms.detail.openUnit', { name: unitName })}
          onPress={() => navigation.navigate('UnitDetail', { stationId, unitId })}
        />
      )}
      <ListRow
        icon="water"
        title={t('alarms.detail.openStation')}
        onPress={() => navigation.navigate('Dashboard', { stationId })}
      />
      {relatedScreen && (
        <ListRow
          icon={RELATED_SCREEN_ROWS[relatedScreen].icon}
          title={t(RELATED_SCREEN_ROWS[relatedScreen].titleKey)}
          onPress={() => navigation.navigate(relatedScreen, { stationId })}
        />
      )}
      {event.source === 'rule' && (
        <ListRow
          icon="sliders"
          title={t('alarmRules.title')}
          onPress={() => navigation.navigate('AlarmRules', { stationId })}
        />
      )}
    </ListGroup>
  );
}
