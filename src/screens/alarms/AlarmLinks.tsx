import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StationEvent } from '../../api/events';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function AlarmLinks({ event }: { event: StationEvent }) {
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
