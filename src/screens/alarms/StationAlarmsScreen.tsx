import { useTranslation } from 'react-i18next';
import { useStation } from '../../api/stations';
import { Button } from '../../components/Button';
import type { StackScreenProps } from '../../navigation/routes';
import { EventListLayout } from './EventListLayout';

export function StationAlarmsScreen({ navigation, route }: StackScreenProps<'StationAlarms'>) {
  const { stationId } = route.params;
  const { t } = useTranslation();
  const station = useStation(stationId).data;
  return (
    <EventListLayout
      title={t('alarms.title')}
      subtitle={station?.name}
      onBack={navigation.goBack}
      stationId={stationId}
      stations={station ? [station] : []}
      action={
        <Button
          label={t('alarms.rules')}
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('AlarmRules', { stationId })}
        />
      }
    />
  );
}
