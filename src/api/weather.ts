import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../format/times';
import { api } from './client';
import type { Schemas } from './types';

export type Weather = Schemas['Weather'];
export type WeatherDay = Schemas['WeatherDay'];
export type WeatherConditions = Schemas['WeatherConditions'];
export type WaterForecast = Schemas['WaterForecast'];
export type ForecastBand = Schemas['ForecastBand'];
export type ForecastImprovement = Schemas['ForecastImprovement'];

const WEATHER_INTERVAL_MS = 5 * MINUTE_MS;
const CALIBRATION_INTERVAL_MS = 5 * SECOND_MS;

export function useWeather(stationId: string, subscribed = true) {
  return useQuery({
    queryKey: ['weather', stationId],
    queryFn: ({ signal }) => api.get('/stations/{id}/weather', { path: { id: stationId }, signal }),
    refetchInterval: WEATHER_INTERVAL_MS,
    subscribed,
  });
}

export function useWaterForecast(stationId: string, subscribed = true) {
  return useQuery({
    queryKey: ['waterForecast', stationId],
    queryFn: ({ signal }) =>
      api.get('/stations/{id}/water-forecast', { path: { id: stationId }, signal }),
    staleTime: 0,
    subscribed,
    refetchInterval: ({ state }) =>
      state.data?.improvements.includes('calibration') ? CALIBRATION_INTERVAL_MS : MINUTE_MS,
  });
}
