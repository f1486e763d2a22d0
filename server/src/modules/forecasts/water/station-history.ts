import type { ServerContext } from '../../../context.js';
import { HOUR_MS, SECOND_MS } from '../../../time/durations.js';
import { addDays, getDayBounds, toDayNumber } from '../../../time/time-zones.js';
import type { StationRow } from '../../stations/tables.js';
import type { DayRollup } from '../../telemetry/telemetry-types.js';
import { getArchivedWeather } from '../../weather/weather-archive.js';
import type { CatchmentDay } from '../inflow/catchment-series.js';
import { computeMean } from '../statistics/summary.js';
import { computeDailyInflowM3s } from './daily-inflow.js';

/**
 * One entry for each date from `from` to `to`, with an inflow on the usable days among `rollups`.
 * The station's rain gauge stands in on a complete day that the weather archive lacks.
 */
export function listCatchmentDays(
  context: ServerContext,
  station: StationRow,
  { from, to }: { from: string; to: string },
  rollups: DayRollup[],
): CatchmentDay[] {
  const archivedDays = getArchivedWeather(context, station.id, from, to);
  const weatherByDate = new Map(archivedDays.map(day => [day.date, day]));
  const rollupsByDate = new Map(rollups.filter(day => day.complete).map(day => [day.date, day]));
  return Array.from({ length: toDayNumber(to) - toDayNumber(from) + 1 }, (_, index) => {
    const date = addDays(from, index);
    const weather = weatherByDate.get(date);
    const rollup = rollupsByDate.get(date);
    return {
      date,
      precipMm: weather?.precipMm ?? rollup?.rainMm ?? null,
      meanTempC: weather?.meanTempC ?? null,
      flowM3s: rollup ? getInflowM3s(context, station, rollup) : null,
    };
  });
}

function getInflowM3s(context: ServerContext, station: StationRow, rollup: DayRollup) {
  const { start, end } = getDayBounds(rollup.date, station.timeZone);
  const startLevelM = getLevelAround(context, station.id, start);
  const endLevelM = getLevelAround(context, station.id, end);
  const durationS = (end - start) / SECOND_MS;
  return computeDailyInflowM3s({ rollup, durationS, startLevelM, endLevelM }, station);
}

/** The mean of the hours before and after `time`, which also averages out waves. */
function getLevelAround(context: ServerContext, stationId: string, time: number): number | null {
  const levelsM = context.telemetry
    .getRollups(stationId, 'hour', time - HOUR_MS, time + HOUR_MS)
    .flatMap(({ levelM }) => (levelM ? levelM.sum / levelM.count : []));
  return levelsM.length === 0 ? null : computeMean(levelsM);
}
