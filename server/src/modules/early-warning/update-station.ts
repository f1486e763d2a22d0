import type { ServerContext } from '../../context.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import { getLocalDate, getLocalHourStart } from '../../time/time-zones.js';
import { MAX_BACKFILL_AGE_MS } from '../telemetry/limits.js';
import type { Rollup } from '../telemetry/telemetry-types.js';
import { loadAirTemperatures } from './air-temperature.js';
import {
  findMonitoredStation,
  listMonitoredUnits,
  type MonitoredStation,
  type MonitoredUnit,
  saveCursor,
  saveMonitor,
} from './monitor-store.js';
import type { TemperatureCursor } from './tables.js';
import { closeEndedEpisodes, raiseOpenEpisodes } from './temperature-alarms.js';
import { applySample, getSampleTemperature } from './unit-monitor.js';

const MAX_STEP_MS = 7 * DAY_MS;
/** With an older last frame, more history may follow. */
const MAX_CURRENT_FRAME_AGE_MS = 15 * MINUTE_MS;
const WEATHER_TIMEOUT_MS = HOUR_MS;

export interface UpdateResult {
  rollupCount: number;
  hasBacklog: boolean;
}

/** Feeds the station's monitors up to a week of unread hours. Call it in a transaction. */
export function updateStationMonitors(context: ServerContext, stationId: string): UpdateResult {
  const { database, telemetry } = context;
  const station = findMonitoredStation(database, stationId);
  const lastFrameAt = station ? telemetry.getLastFrameTime(stationId) : null;
  if (!station || lastFrameAt === null || isAwaitingWeather(context, station)) {
    return { rollupCount: 0, hasBacklog: false };
  }

  const cursor = station.cursor ?? createCursor(context, stationId, station, lastFrameAt);
  const { timeZone } = station;
  // Frames are stored in time order, so every hour before that of the last frame is final.
  const openHourStart = getLocalHourStart(lastFrameAt, timeZone);
  const start = cursor.nextHourStart;
  const end = Math.max(start, Math.min(openHourStart, start + MAX_STEP_MS));
  const hasBacklog = end < openHourStart;
  const isCurrent = !hasBacklog && context.clock.now() - lastFrameAt <= MAX_CURRENT_FRAME_AGE_MS;
  const gatewaySerial = station.gatewaySerial ?? cursor.gatewaySerial;
  const isGatewayReplaced = gatewaySerial !== cursor.gatewaySerial;

  const rollups = telemetry.getRollups(stationId, 'hour', start, end);
  const getAirTempC = loadAirTemperatures(
    context,
    { stationId, timeZone },
    { start, end },
    cursor.airTempC,
  );
  for (const unit of listMonitoredUnits(database, stationId)) {
    const storedMonitor = unit.monitor;
    if (isGatewayReplaced) unit.monitor = { ...unit.monitor, relearnAt: lastFrameAt };
    for (const rollup of rollups) applyRollup(context, unit, rollup, getAirTempC(rollup.start));
    if (unit.retiredAt !== null) endEpisodes(context, unit, context.clock.now());
    if (isCurrent) raiseOpenEpisodes(context, unit, lastFrameAt);
    if (unit.monitor !== storedMonitor) saveMonitor(database, unit.id, unit.monitor);
  }
  if (end > start || isGatewayReplaced || !station.cursor) {
    const airTempC = getAirTempC(end);
    saveCursor(database, { stationId, nextHourStart: end, gatewaySerial, airTempC });
  }
  return { rollupCount: rollups.length, hasBacklog };
}

/** A new station's history must not be learned before its air temperatures have been archived. */
function isAwaitingWeather({ weatherSource, clock }: ServerContext, station: MonitoredStation) {
  if (!weatherSource || station.weatherFetchedAt !== null) return false;
  return clock.now() - station.createdAt < WEATHER_TIMEOUT_MS;
}

function createCursor(
  context: ServerContext,
  stationId: string,
  { timeZone, createdAt, gatewaySerial }: MonitoredStation,
  lastFrameAt: number,
): TemperatureCursor {
  const [firstDay] = context.telemetry.getDayRollups(
    stationId,
    getLocalDate(createdAt - MAX_BACKFILL_AGE_MS, timeZone),
    getLocalDate(lastFrameAt, timeZone),
  );
  const nextHourStart = firstDay?.start ?? getLocalHourStart(lastFrameAt, timeZone);
  return { stationId, nextHourStart, gatewaySerial, airTempC: null };
}

function applyRollup(
  context: ServerContext,
  unit: MonitoredUnit,
  rollup: Rollup,
  ambientC: number | null,
): void {
  const { kw, tempC: temperatures } = rollup.units[unit.id] ?? {};
  const tempC = temperatures ? getSampleTemperature(temperatures) : null;
  if (!kw || tempC === null) return;
  const ts = rollup.start + HOUR_MS;
  const load = kw.sum / kw.count / unit.ratedKw;
  const next = applySample(unit.monitor, { ts, load, tempC, ambientC });
  closeEndedEpisodes(context, unit, next, ts);
  unit.monitor = next;
}

function endEpisodes(context: ServerContext, unit: MonitoredUnit, endedAt: number): void {
  if (Object.keys(unit.monitor.episodes).length === 0) return;
  const next = { ...unit.monitor, episodes: {} };
  closeEndedEpisodes(context, unit, next, endedAt);
  unit.monitor = next;
}
