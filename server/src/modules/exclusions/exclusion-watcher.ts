import type { ServerContext } from '../../context.js';
import type { Frame, UnitFrame } from '../gateways/protocol.js';
import type { LiveStation, LiveUnit } from '../live/live-station.js';
import { listUnits } from '../stations/equipment.js';
import { findStation } from '../stations/station-queries.js';
import { excludeUnit } from './exclusions.js';

type UnitCondition = 'fault' | 'local_control';

/** Excludes a unit that reports a fault or local control. Only the first such frame uses the database. */
export function registerExclusionWatcher(context: ServerContext): void {
  const { database, domainEvents } = context;
  const recordedConditions = new WeakMap<LiveUnit, UnitCondition>();
  /** By station id, then unit id. No later frame repeats these, so they stay until they are stored. */
  const backfilledConditions = new Map<string, Map<string, UnitCondition>>();

  function storeBackfilledConditions(stationId: string): void {
    const conditions = backfilledConditions.get(stationId);
    if (!conditions) return;
    for (const [id, condition] of conditions) excludeUnit(context, { id, stationId }, condition);
    backfilledConditions.delete(stationId);
  }

  function checkLiveUnits(station: LiveStation): void {
    storeBackfilledConditions(station.id);
    for (const unit of station.units) {
      const condition = findUnitCondition(unit);
      if (condition === null) recordedConditions.delete(unit);
      else if (recordedConditions.get(unit) !== condition) {
        excludeUnit(context, { id: unit.id, stationId: station.id }, condition);
        // Set last, so that the next frame repeats a write that has failed.
        recordedConditions.set(unit, condition);
      }
    }
  }

  /** A fault that came and went while the link was down must not end in an automatic start either. */
  function checkBackfill({ stationId, frames }: { stationId: string; frames: Frame[] }): void {
    const affectedFrames = frames.filter(frame => frame.units.some(findUnitCondition));
    if (affectedFrames.length === 0) return;
    const createdAt = findStation(database, stationId)?.createdAt ?? Infinity;
    const readings = affectedFrames
      .filter(({ ts }) => ts >= createdAt)
      .flatMap(({ units }) => units);
    const conditions = backfilledConditions.get(stationId) ?? new Map<string, UnitCondition>();
    for (const unit of listUnits(database, [stationId])) {
      const condition = readings
        .filter(({ key }) => key === unit.key)
        .map(findUnitCondition)
        .find(Boolean);
      if (condition) conditions.set(unit.id, condition);
    }
    backfilledConditions.set(stationId, conditions);
    storeBackfilledConditions(stationId);
  }

  domainEvents.on('telemetry.live', checkLiveUnits);
  domainEvents.on('telemetry.backfill', checkBackfill);
  domainEvents.on('station.deleted', ({ stationId }) => backfilledConditions.delete(stationId));
}

function findUnitCondition(unit: LiveUnit | UnitFrame): UnitCondition | null {
  if (unit.state === 'fault') return 'fault';
  return unit.controlMode === 'local' && unit.state !== 'offline' ? 'local_control' : null;
}
