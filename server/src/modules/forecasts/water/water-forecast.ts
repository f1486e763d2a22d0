import type { ServerContext } from '../../../context.js';
import { HOUR_MS } from '../../../time/durations.js';
import { toIsoTime } from '../../../time/iso-time.js';
import { getLocalHourStart } from '../../../time/time-zones.js';
import { authorizeStation } from '../../auth/authorization.js';
import type { User } from '../../auth/tables.js';
import type { Rollup } from '../../telemetry/telemetry-types.js';
import { findStationForecast } from '../../weather/station-weather.js';
import { listImprovements } from './improvements.js';
import { fitLine } from './line-fit.js';
import type { ForecastBand, WaterForecast } from './schemas.js';
import { findCalibration } from './station-calibration.js';
import { computeOutlook, type Outlook } from './station-outlook.js';
import { MIN_USABLE_DAY_COUNT } from './validated-model.js';

const HISTORY_HOUR_COUNT = 72;
const TREND_WINDOW_MS = HOUR_MS;
const MIN_TREND_BUCKET_COUNT = 3;

export function getWaterForecast(
  context: ServerContext,
  user: User,
  stationId: string,
): WaterForecast {
  const station = authorizeStation(context, user, stationId, 'read');
  const now = context.clock.now();
  const historyStart = getLocalHourStart(now, station.timeZone) - HISTORY_HOUR_COUNT * HOUR_MS;
  const recentRollups = context.telemetry.getRollups(stationId, 'hour', historyStart, now + 1);
  const calibration = findCalibration(context, station);
  const outlook = computeOutlook(context, station, calibration);
  const today = context.telemetry.getToday(stationId);
  const forecastDays = findStationForecast(context, station)?.report.days ?? [];
  const hasRainForecast = forecastDays.some(
    day => day.date === today.date && day.precipMm !== null,
  );
  const levelLimit = outlook.level?.levelLimit;
  return {
    computedAt: toIsoTime(now),
    levelHistory: serializeLevelHistory(recentRollups, historyStart),
    levelTrendMPerHour: computeLevelTrend(
      context.telemetry.getRollups(stationId, '5m', now - TREND_WINDOW_MS, now + 1),
    ),
    levelForecast: (outlook.level?.points ?? []).map(({ ts, levelM }) => ({
      ts: toIsoTime(ts),
      levelM: roundBand(levelM, 2),
    })),
    levelLimit: levelLimit ? { limit: levelLimit.limit, ts: toIsoTime(levelLimit.ts) } : null,
    days: serializeDays(outlook, today.kwh ?? 0),
    turbineCapacityM3s: outlook.turbineCapacityM3s,
    usableDayCount: calibration?.usableDayCount ?? null,
    requiredDayCount: MIN_USABLE_DAY_COUNT,
    improvements: listImprovements({
      station,
      hasRainForecast,
      recentRollups,
      calibration,
      outlook,
    }),
  };
}

/** The hours that have ended, each at its middle. */
function serializeLevelHistory(rollups: Rollup[], start: number): WaterForecast['levelHistory'] {
  const levelsByIndex = new Map(
    rollups.map(rollup => [Math.floor((rollup.start - start) / HOUR_MS), rollup.levelM]),
  );
  return Array.from({ length: HISTORY_HOUR_COUNT }, (_, index) => {
    const levelM = levelsByIndex.get(index);
    return {
      ts: toIsoTime(start + (index + 0.5) * HOUR_MS),
      levelM: levelM ? Number((levelM.sum / levelM.count).toFixed(3)) : null,
    };
  });
}

function computeLevelTrend(rollups: Rollup[]): number | null {
  const points = rollups.flatMap(({ start, levelM }) =>
    levelM ? { x: start / HOUR_MS, y: levelM.sum / levelM.count } : [],
  );
  return points.length < MIN_TREND_BUCKET_COUNT ? null : (fitLine(points)?.slope ?? null);
}

function serializeDays({ inflows, level }: Outlook, todayKwh: number): WaterForecast['days'] {
  return inflows.map(({ date, flowM3s, lowerM3s, upperM3s, method, isFloodLikely }, index) => {
    const kwh = level?.kwhByDate.get(date);
    return {
      date,
      inflowM3s: roundBand({ expected: flowM3s, lower: lowerM3s, upper: upperM3s }, 3),
      method,
      highInflow: isFloodLikely,
      kwh: kwh ? roundBand(kwh, 0, index === 0 ? todayKwh : 0) : null,
    };
  });
}

function roundBand(band: ForecastBand, fractionDigits: number, offset = 0): ForecastBand {
  const roundValue = (value: number) => Number((value + offset).toFixed(fractionDigits));
  return {
    expected: roundValue(band.expected),
    lower: roundValue(band.lower),
    upper: roundValue(band.upper),
  };
}
