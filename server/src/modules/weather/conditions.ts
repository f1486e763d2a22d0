export const WEATHER_CONDITIONS = [
  'clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'drizzle',
  'light_rain',
  'rain',
  'heavy_rain',
  'freezing_rain',
  'showers',
  'snow',
  'thunderstorm',
] as const;

type WeatherConditions = (typeof WEATHER_CONDITIONS)[number];

const WMO_CODES: Record<WeatherConditions, number[]> = {
  clear: [0, 1],
  partly_cloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  light_rain: [61],
  rain: [63],
  heavy_rain: [65, 82],
  freezing_rain: [56, 57, 66, 67],
  showers: [80, 81],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

/** Null for a missing or unknown code. */
export function toConditions(weatherCode: number | null): WeatherConditions | null {
  if (weatherCode === null) return null;
  return WEATHER_CONDITIONS.find(name => WMO_CODES[name].includes(weatherCode)) ?? null;
}
