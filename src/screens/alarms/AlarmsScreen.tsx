import { useTranslation } from 'react-i18next';
import { useStations } from '../../api/stations';
import { EventListLayout } from './EventListLayout';

export function AlarmsScreen() {
  const { t } = useTranslation();
  const stations = useStations().data ?? [];
  return <EventListLayout title={t('alarms.title')} stations={stations} />;
}
