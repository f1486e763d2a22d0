import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Station } from '../../api/types';
import { useWeather } from '../../api/weather';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { joinLabels } from '../../format/joinLabels';
import { formatQuantity } from '../../format/quantities';
import { useConnectionStore } from '../../store/connection';
import { useFetchTime } from './useFetchTime';
import { useStationToday } from './useStationToday';
import { describeComingRain, getAppearance, getCurrentConditions } from './weatherDisplay';

/** The dashboard's way to Weather & Water, which it offers without a forecast too. */
export function WeatherStrip({ station }: { station: Station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weather = useWeather(station.id).data;
  const today = useStationToday(station);
  const fetchTime = useFetchTime(weather, station);
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  const conditions = weather && getCurrentConditions(weather, today);
  const tempC = weather?.current?.tempC;
  const summary = joinLabels(
    tempC != null && formatQuantity('temperature', tempC),
    conditions && t(`weather.conditions.${conditions}`),
    weather && describeComingRain(weather.days, today),
    fetchTime && (weather?.stale || isOffline) && t('weather.staleStrip', { time: fetchTime }),
  );
  const { icon, tone } = getAppearance(conditions);
  return (
    <ListGroup>
      <ListRow
        icon={conditions ? icon : 'cloud-sun-rain'}
        tone={weather?.days.some(day => day.heavyRain && day.date >= today) ? 'warning' : tone}
        title={t('weather.title')}
        subtitle={summary || t('weather.openHint')}
        onPress={() => navigation.navigate('Weather', { stationId: station.id })}
      />
    </ListGroup>
  );
}
