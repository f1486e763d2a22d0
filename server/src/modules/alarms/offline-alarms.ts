import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { CancelTimer } from '../../time/clock.js';
import { MINUTE_MS } from '../../time/durations.js';
import { toIsoTime } from '../../time/iso-time.js';
import { clearCondition, recordEvent } from '../events/event-log.js';
import { events } from '../events/tables.js';
import { stations } from '../stations/tables.js';
import { createOutageCounter } from './fleet-outage.js';

/** Each stage replaces the alarm of the one before. */
const STAGES = [
  { level: 'warning', offlineMinutes: 5 },
  { level: 'critical', offlineMinutes: 15 },
] as const;
const CONDITION_KEY = 'station_offline';
/** Alarms that are due together share commits, and leave the event loop free between them. */
const BATCH_SIZE = 100;
const RETRY_DELAY_MS = MINUTE_MS;

interface Outage {
  stationId: string;
  since: number;
  /** The index in STAGES of the next alarm; above 0 while an alarm is active. */
  stageIndex: number;
  cancelTimer?: CancelTimer;
}

/** Every station counts as offline from the server's start until its gateway reports. */
export function startOfflineAlarms(context: ServerContext): () => void {
  const { clock, database, domainEvents, liveStations, logger } = context;
  const stationIds = new Set<string>();
  const outagesByStationId = new Map<string, Outage>();
  const outageCounter = createOutageCounter();
  const dueOutages = new Set<Outage>();
  const clearRetriesByStationId = new Map<string, CancelTimer>();
  let cancelBatch: CancelTimer | null = null;

  function beginOutage(stationId: string, since: number, stageIndex = 0): void {
    const outage = { stationId, since, stageIndex };
    stationIds.add(stationId);
    outagesByStationId.set(stationId, outage);
    outageCounter.add(since);
    scheduleStage(outage);
  }

  function endOutage(stationId: string): void {
    const outage = outagesByStationId.get(stationId);
    if (!outage) return;
    outage.cancelTimer?.();
    dueOutages.delete(outage);
    outagesByStationId.delete(stationId);
    outageCounter.remove(outage.since);
    if (outage.stageIndex > 0) clearAlarm(stationId);
  }

  function clearAlarm(stationId: string): void {
    clearRetriesByStationId.get(stationId)?.();
    clearRetriesByStationId.delete(stationId);
    // The alarm of a later outage has replaced this one.
    if (outagesByStationId.get(stationId)?.stageIndex) return;
    try {
      clearCondition(context, stationId, CONDITION_KEY);
    } catch (error) {
      logger.error({ err: error, stationId }, 'Clearing an offline alarm failed');
      const cancelRetry = clock.setTimeout(() => clearAlarm(stationId), RETRY_DELAY_MS);
      clearRetriesByStationId.set(stationId, cancelRetry);
    }
  }

  function scheduleStage(outage: Outage): void {
    const stage = STAGES[outage.stageIndex];
    if (!stage) return;
    const delayMs = outage.since + stage.offlineMinutes * MINUTE_MS - clock.now();
    outage.cancelTimer = clock.setTimeout(() => {
      dueOutages.add(outage);
      scheduleBatch(0);
    }, delayMs);
  }

  function scheduleBatch(delayMs: number): void {
    if (dueOutages.size > 0) cancelBatch ??= clock.setTimeout(raiseDueAlarms, delayMs);
  }

  function raiseDueAlarms(): void {
    cancelBatch = null;
    const batch = [...dueOutages].slice(0, BATCH_SIZE);
    try {
      runTransaction(database, () => batch.forEach(raiseAlarm));
    } catch (error) {
      logger.error({ err: error }, 'Recording offline alarms failed');
      return scheduleBatch(RETRY_DELAY_MS);
    }
    for (const outage of batch) {
      dueOutages.delete(outage);
      outage.stageIndex++;
      scheduleStage(outage);
    }
    scheduleBatch(0);
  }

  function raiseAlarm({ stationId, since, stageIndex }: Outage): void {
    const stage = STAGES[stageIndex];
    if (!stage) return;
    clearCondition(context, stationId, CONDITION_KEY);
    recordEvent(context, {
      stationId,
      level: stage.level,
      source: 'system',
      code: 'station_offline',
      conditionKey: CONDITION_KEY,
      parameters: {
        lastSeenAt: toIsoTime(liveStations.get(stationId)?.lastSeenAt ?? null),
        offlineMinutes: stage.offlineMinutes,
        fleetWide: outageCounter.isFleetWide(since, stationIds.size),
      },
      text: `The station has sent nothing for ${stage.offlineMinutes} minutes`,
    });
  }

  const startedAt = clock.now();
  for (const { id, activeLevel } of listOfflineAlarmLevels(context)) {
    beginOutage(id, startedAt, STAGES.findIndex(({ level }) => level === activeLevel) + 1);
  }

  domainEvents.on('station.connectivity', ({ id, online, lastSeenAt }) => {
    if (online) endOutage(id);
    else if (!outagesByStationId.has(id)) beginOutage(id, lastSeenAt ?? clock.now());
  });
  domainEvents.on('station.changed', ({ stationId }) => {
    // A gateway's release is announced up to a second late, when its station may be deleted.
    const station = stationIds.has(stationId) ? undefined : liveStations.get(stationId);
    if (!station) return;
    stationIds.add(stationId);
    if (!station.online) beginOutage(stationId, clock.now());
  });
  domainEvents.on('station.deleted', ({ stationId }) => {
    stationIds.delete(stationId);
    endOutage(stationId);
  });

  return () => {
    cancelBatch?.();
    for (const cancelRetry of clearRetriesByStationId.values()) cancelRetry();
    for (const outage of outagesByStationId.values()) outage.cancelTimer?.();
  };
}

/** Every station, with the level of its active offline alarm or null. */
function listOfflineAlarmLevels({ database }: ServerContext) {
  return database
    .select({ id: stations.id, activeLevel: events.level })
    .from(stations)
    .leftJoin(
      events,
      and(
        eq(events.stationId, stations.id),
        eq(events.conditionKey, CONDITION_KEY),
        isNull(events.clearedAt),
      ),
    )
    .all();
}
