import { HOUR_MS } from '../../../time/durations.js';
import { getDayBounds } from '../../../time/time-zones.js';
import { type InflowStep, routeInflow, type RoutedPlant } from './reservoir-routing.js';
import type { ForecastBand } from './schemas.js';
import type { DailyInflow } from './validated-model.js';

export interface LevelForecast {
  /** The present level, then one point per hour. */
  points: { ts: number; levelM: ForecastBand }[];
  /** From the present on. */
  kwhByDate: Map<string, ForecastBand>;
  levelLimit: { limit: 'maximum' | 'minimum'; ts: number } | null;
}

interface Start {
  ts: number;
  levelM: number;
  timeZone: string;
}

const LIMIT_TOLERANCE_M = 0.005;

/** The band routes the lower and the upper inflow of every day, so it assumes errors that persist. */
export function forecastLevel(
  plant: RoutedPlant,
  start: Start,
  inflows: DailyInflow[],
): LevelForecast {
  const steps = inflows.flatMap(inflow => splitIntoHours(inflow, start));
  const routeSteps = (flowName: 'flowM3s' | 'lowerM3s' | 'upperM3s') =>
    routeInflow(
      plant,
      start.levelM,
      steps.map(({ inflow, durationMs }): InflowStep => ({
        durationMs,
        inflowM3s: inflow[flowName],
      })),
    );
  const [expected, lower, upper] = [
    routeSteps('flowM3s'),
    routeSteps('lowerM3s'),
    routeSteps('upperM3s'),
  ];

  const { ts, levelM } = start;
  const points = [{ ts, levelM: { expected: levelM, lower: levelM, upper: levelM } }];
  const kwhByDate = new Map<string, ForecastBand>();
  steps.forEach(({ inflow, end }, index) => {
    const getBand = (name: 'levelM' | 'kwh') => ({
      expected: expected[index]![name],
      lower: lower[index]![name],
      upper: upper[index]![name],
    });
    points.push({ ts: end, levelM: getBand('levelM') });
    kwhByDate.set(inflow.date, addBands(getBand('kwh'), kwhByDate.get(inflow.date)));
  });
  return { points, kwhByDate, levelLimit: findLevelLimit(plant, points) };
}

function splitIntoHours(inflow: DailyInflow, start: Start) {
  const day = getDayBounds(inflow.date, start.timeZone);
  const steps = [];
  for (let hourStart = day.start; hourStart < day.end; hourStart += HOUR_MS) {
    const end = Math.min(day.end, hourStart + HOUR_MS);
    const durationMs = end - Math.max(hourStart, start.ts);
    if (durationMs > 0) steps.push({ inflow, end, durationMs });
  }
  return steps;
}

function addBands(band: ForecastBand, other?: ForecastBand): ForecastBand {
  if (!other) return band;
  return {
    expected: band.expected + other.expected,
    lower: band.lower + other.lower,
    upper: band.upper + other.upper,
  };
}

/** A limit that the level is at already has its own alarm, and counts only when it is reached anew. */
function findLevelLimit(
  { levelMax, settings }: RoutedPlant,
  points: LevelForecast['points'],
): LevelForecast['levelLimit'] {
  const limits = points.map(({ levelM }) => {
    if (levelM.expected >= levelMax - LIMIT_TOLERANCE_M) return 'maximum';
    return levelM.expected <= settings.levelMin + LIMIT_TOLERANCE_M ? 'minimum' : null;
  });
  const index = limits.findIndex((limit, at) => at > 0 && limit && limit !== limits[at - 1]);
  const limit = limits[index];
  return limit ? { limit, ts: points[index]!.ts } : null;
}
