import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStation } from '../../api/stations';
import type { Station } from '../../api/types';
import { useWaterForecast, useWeather, type WaterForecast, type Weather } from '../../api/weather';
import {
  getDisplayableData,
  QueryPlaceholder,
  QueryView,
  type QueryState,
} from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { CurrentWeatherCard } from './CurrentWeatherCard';
import { ImprovementList } from './ImprovementList';
import { LevelForecastCard } from './LevelForecastCard';
import { OutlookCard } from './OutlookCard';
import { useFetchTime } from './useFetchTime';
import { WarningBanners } from './WarningBanners';
import { WeatherDaysCard } from './WeatherDaysCard';
import { LevelForecastSkeleton, WeatherSkeleton } from './WeatherSkeleton';

export function WeatherScreen({ navigation, route }: StackScreenProps<'Weather'>) {
  const { stationId } = route.params;
  const { t } = useTranslation();
  // A query that subscribes again refetches, so the station form's changes show on return.
  const isFocused = useIsFocused();
  const stationQuery = useStation(stationId);
  const weatherQuery = useWeather(stationId, isFocused);
  const forecastQuery = useWaterForecast(stationId, isFocused);
  const station = getDisplayableData(stationQuery);
  const time = useFetchTime(weatherQuery.data, station);
  const skeleton = <WeatherSkeleton />;
  return (
    <Screen
      title={t('weather.title')}
      subtitle={time ? t('weather.subtitle', { station: station?.name, time }) : station?.name}
      onBack={navigation.goBack}
      onRefresh={() =>
        Promise.all([stationQuery.refetch(), weatherQuery.refetch(), forecastQuery.refetch()])
      }
    >
      {station ? (
        <QueryView query={weatherQuery} zone={station} skeleton={skeleton}>
          {weather => (
            <WeatherSections station={station} weather={weather} forecastQuery={forecastQuery} />
          )}
        </QueryView>
      ) : (
        <QueryPlaceholder query={stationQuery} skeleton={skeleton} />
      )}
    </Screen>
  );
}

interface WeatherSectionsProps {
  station: Station;
  weather: Weather;
  forecastQuery: QueryState<WaterForecast>;
}

function WeatherSections({ station, weather, forecastQuery }: WeatherSectionsProps) {
  const forecast = forecastQuery.data;
  return (
    <>
      <CurrentWeatherCard station={station} weather={weather} />
      <WarningBanners station={station} weather={weather} forecast={forecast} />
      {forecast ? (
        <LevelForecastCard station={station} forecast={forecast} />
      ) : (
        <QueryPlaceholder query={forecastQuery} skeleton={<LevelForecastSkeleton />} />
      )}
      <WeatherDaysCard station={station} days={weather.days} />
      {forecast && <OutlookCard station={station} forecast={forecast} />}
      {forecast && <ImprovementList station={station} forecast={forecast} />}
    </>
  );
}
