import { useNavigation } from '@react-navigation/native';
import { useEvents } from '../../api/events';
import type { Station } from '../../api/types';
import type { WaterForecast, Weather } from '../../api/weather';
import { Banner } from '../../components/Banner';
import { describeEvent } from '../../events/describeEvent';
import { listForecastWarnings } from './forecastWarnings';
import { useStationToday } from './useStationToday';

const LEVEL_ALARM_CODES = ['level_at_maximum', 'level_at_minimum', 'level_near_maximum'];

interface WarningBannersProps {
  station: Station;
  weather?: Weather;
  forecast?: WaterForecast;
}

/** The worst active level alarm, then what the forecast warns of. */
export function WarningBanners({ station, weather, forecast }: WarningBannersProps) {
  const navigation = useNavigation();
  const today = useStationToday(station);
  const events = useEvents({ stationId: station.id, state: 'active' }).data ?? [];
  const [alarm] = LEVEL_ALARM_CODES.flatMap(code =>
    events.filter(event => event.code === code && event.source !== 'device'),
  );
  return (
    <>
      {alarm && (
        <Banner
          {...describeEvent(alarm)}
          tone={alarm.level}
          onPress={() => navigation.navigate('AlarmDetail', { eventId: alarm.id })}
        />
      )}
      {listForecastWarnings(station, today, weather, forecast).map(warning => (
        <Banner key={warning.title} {...warning} tone="warning" />
      ))}
    </>
  );
}
