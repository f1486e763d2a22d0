import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { CancelTimer } from '../../time/clock.js';
import { HOUR_MS } from '../../time/durations.js';
import type { OrderRow } from '../work-orders/tables.js';
import { listMonitoredUnits, saveMonitor } from './monitor-store.js';
import { updateStationMonitors } from './update-station.js';

/** A batch ends at either limit. At this pace 50,000 stations take about 5 minutes. */
export const BATCH_STATION_COUNT = 10;
const BATCH_ROLLUP_COUNT = 150;
const BATCH_DELAY_MS = 50;

/** Updates a station's monitors each hour while it is online, and when it connects or backfills. */
export function startEarlyWarning(context: ServerContext): () => void {
  const { clock, database, domainEvents, logger } = context;
  const onlineStationIds = new Set<string>();
  const dueStationIds = new Set<string>();
  let cancelBatch: CancelTimer | null = null;

  function enqueueStation(stationId: string): void {
    dueStationIds.add(stationId);
    cancelBatch ??= clock.setTimeout(runBatch, BATCH_DELAY_MS);
  }

  function runBatch(): void {
    const backlogStationIds: string[] = [];
    try {
      runTransaction(database, () => updateDueStations(backlogStationIds));
    } catch (error) {
      // The cursors are unchanged, so the next hourly update repeats the work.
      logger.error({ err: error }, 'Committing temperature monitors failed');
    }
    cancelBatch = dueStationIds.size > 0 ? clock.setTimeout(runBatch, BATCH_DELAY_MS) : null;
    backlogStationIds.forEach(enqueueStation);
  }

  function updateDueStations(backlogStationIds: string[]): void {
    let stationCount = 0;
    let rollupCount = 0;
    for (const stationId of dueStationIds) {
      if (stationCount++ >= BATCH_STATION_COUNT || rollupCount >= BATCH_ROLLUP_COUNT) return;
      dueStationIds.delete(stationId);
      try {
        const result = runTransaction(database, () => updateStationMonitors(context, stationId));
        rollupCount += result.rollupCount;
        if (result.hasBacklog) backlogStationIds.push(stationId);
      } catch (error) {
        logger.error({ err: error, stationId }, 'Updating temperature monitors failed');
      }
    }
  }

  domainEvents.on('station.connectivity', ({ id, online }) => {
    if (online) onlineStationIds.add(id);
    else onlineStationIds.delete(id);
    enqueueStation(id);
  });
  domainEvents.on('telemetry.backfill', ({ stationId }) => enqueueStation(stationId));
  domainEvents.on('station.changed', ({ stationId }) => enqueueStation(stationId));
  domainEvents.on('station.deleted', ({ stationId }) => void onlineStationIds.delete(stationId));
  domainEvents.on('work-order.changed', ({ order, change }) => {
    if (change === 'completed' && order.type === 'repair') scheduleRelearning(context, order);
  });
  const cancelInterval = clock.setInterval(() => onlineStationIds.forEach(enqueueStation), HOUR_MS);

  return () => {
    cancelInterval();
    cancelBatch?.();
  };
}

/** An order without a unit skips the units with a warning, whose fault must not become their normal. */
function scheduleRelearning({ database, clock }: ServerContext, order: OrderRow): void {
  const relearnAt = order.closedAt ?? clock.now();
  runTransaction(database, () => {
    for (const { id, monitor } of listMonitoredUnits(database, order.stationId)) {
      const isRepaired = order.unitId === null ? monitor.warmSince === null : id === order.unitId;
      if (isRepaired) saveMonitor(database, id, { ...monitor, relearnAt });
    }
  });
}
