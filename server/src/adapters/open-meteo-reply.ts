import { z } from 'zod';
import type { WeatherReport } from '../modules/weather/weather-source.js';

type Conversions = Record<string, (value: number) => number>;

const MAX_DAY_COUNT = 500;
const MM_PER_INCH = 25.4;

const TEMPERATURE_CONVERSIONS: Conversions = {
  '°C': value => value,
  '°F': value => ((value - 32) * 5) / 9,
};
const PRECIPITATION_CONVERSIONS: Conversions = {
  mm: value => value,
  cm: value => value * 10,
  inch: value => value * MM_PER_INCH,
};

const valueSchema = z.number().nullish();
const valuesSchema = z.array(z.number().nullable()).nullish();
const unitsSchema = z.record(z.string(), z.string().nullable()).nullish();

const dailySchema = z
  .object({
    time: z.array(z.iso.date()).min(1).max(MAX_DAY_COUNT),
    temperature_2m_max: valuesSchema,
    temperature_2m_min: valuesSchema,
    precipitation_sum: valuesSchema,
    precipitation_probability_max: valuesSchema,
    weather_code: valuesSchema,
    weathercode: valuesSchema,
  })
  .refine(({ time }) => new Set(time).size === time.length, 'time repeats a date')
  .refine(daily => Object.values(daily).filter(Boolean).length > 1, 'no known variable')
  .refine(
    daily => Object.values(daily).every(values => !values || values.length === daily.time.length),
    'the arrays differ in length',
  );

/** `weathercode` and `current_weather` are the names of older versions. */
const replySchema = z.object({
  daily: dailySchema,
  daily_units: unitsSchema,
  current: z
    .object({ temperature_2m: valueSchema, weather_code: valueSchema, weathercode: valueSchema })
    .nullish(),
  current_units: unitsSchema,
  current_weather: z.object({ temperature: valueSchema, weathercode: valueSchema }).nullish(),
  current_weather_units: unitsSchema,
});

type Reply = z.infer<typeof replySchema>;

/** Throws for a reply that is not a forecast, or that has an unknown unit. */
export function parseOpenMeteoReply(json: unknown): WeatherReport {
  const result = replySchema.safeParse(json);
  if (!result.success) {
    throw new Error(
      `The weather reply is malformed: ${z.prettifyError(result.error).slice(0, 300)}`,
    );
  }
  return { current: readCurrentWeather(result.data), days: readDays(result.data) };
}

function readDays({ daily, daily_units: units }: Reply): WeatherReport['days'] {
  const weatherCodes = daily.weather_code ?? daily.weathercode;
  return daily.time
    .map((date, index) => ({
      date,
      tempMax: toCelsius(daily.temperature_2m_max?.[index], units?.temperature_2m_max),
      tempMin: toCelsius(daily.temperature_2m_min?.[index], units?.temperature_2m_min),
      precipMm: toMillimetres(daily.precipitation_sum?.[index], units?.precipitation_sum),
      precipProb: limitToRange(daily.precipitation_probability_max?.[index], 0, 100),
      weatherCode: weatherCodes?.[index] ?? null,
    }))
    .sort((first, second) => first.date.localeCompare(second.date));
}

function readCurrentWeather(reply: Reply): WeatherReport['current'] {
  const { current, current_weather: legacy } = reply;
  if (current) {
    return {
      tempC: toCelsius(current.temperature_2m, reply.current_units?.temperature_2m),
      weatherCode: current.weather_code ?? current.weathercode ?? null,
    };
  }
  if (!legacy) return null;
  // The oldest version states no unit here, and uses that of the daily values.
  const unit = reply.current_weather_units?.temperature ?? reply.daily_units?.temperature_2m_max;
  return { tempC: toCelsius(legacy.temperature, unit), weatherCode: legacy.weathercode ?? null };
}

function toCelsius(value: number | null | undefined, unit?: string | null): number | null {
  return limitToRange(convertUnit(value, unit ?? '°C', TEMPERATURE_CONVERSIONS), -90, 60);
}

function toMillimetres(value: number | null | undefined, unit?: string | null): number | null {
  return limitToRange(convertUnit(value, unit ?? 'mm', PRECIPITATION_CONVERSIONS), 0, 2000);
}

function convertUnit(value: number | null | undefined, unit: string, conversions: Conversions) {
  if (value == null) return null;
  const convert = Object.hasOwn(conversions, unit) ? conversions[unit] : undefined;
  if (!convert) throw new Error(`The weather reply has the unknown unit "${unit.slice(0, 20)}"`);
  return Math.round(convert(value) * 100) / 100;
}

/** A value beyond every record, such as the fill value -9999, is a missing one. */
function limitToRange(value: number | null | undefined, min: number, max: number): number | null {
  return value != null && value >= min && value <= max ? value : null;
}
