import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Station } from '../../api/types';
import type { ForecastImprovement, WaterForecast } from '../../api/weather';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useAuthenticationStore } from '../../store/authentication';

const ICONS: Record<ForecastImprovement, IconName> = {
  catchment_area: 'mountain',
  reservoir_area: 'ruler-combined',
  weather: 'cloud-rain',
  level_sensor: 'ruler-vertical',
  flow_sensor: 'droplet',
  spill_sensor: 'water',
  history: 'calendar-days',
  calibration: 'hourglass-half',
  model_skill: 'bullseye',
  recent_readings: 'tower-broadcast',
};
const FORM_IMPROVEMENTS: ForecastImprovement[] = [
  'catchment_area',
  'reservoir_area',
  'model_skill',
];

export function ImprovementList({
  station,
  forecast,
}: {
  station: Station;
  forecast: WaterForecast;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useAuthenticationStore(state => state.user?.id === station.ownerId);
  if (forecast.improvements.length === 0) return null;
  const openForm = () => navigation.navigate('StationForm', { stationId: station.id });
  const progress = t('weather.improvements.historyProgress', {
    count: forecast.usableDayCount ?? 0,
    required: forecast.requiredDayCount,
  });
  return (
    <>
      <SectionLabel>{t('weather.improvements.title')}</SectionLabel>
      <ListGroup>
        {forecast.improvements.map(name => {
          const { title, message } = t(`weather.improvements.${name}`, { returnObjects: true });
          return (
            <ListRow
              key={name}
              icon={ICONS[name]}
              tone="water"
              title={title}
              subtitle={name === 'history' ? `${progress} ${message}` : message}
              onPress={isOwner && FORM_IMPROVEMENTS.includes(name) ? openForm : undefined}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
