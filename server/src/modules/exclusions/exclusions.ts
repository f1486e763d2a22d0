import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { type Database, runTransaction } from '../../database/database.js';
import { definePreparedQuery, inJsonArray } from '../../database/prepared-query.js';
import { type UnitRow, units } from '../stations/tables.js';
import {
  EXCLUSION_REASONS,
  type ExclusionReason,
  type ExclusionRow,
  unitExclusions,
} from './tables.js';

type UnitReference = Pick<UnitRow, 'id' | 'stationId'>;

const getExclusionQuery = definePreparedQuery(database =>
  database
    .select()
    .from(unitExclusions)
    .where(eq(unitExclusions.unitId, sql.placeholder('unitId')))
    .prepare(),
);

const getStationExclusionsQuery = definePreparedQuery(database =>
  database
    .select()
    .from(unitExclusions)
    .where(inJsonArray(unitExclusions.stationId, 'stationIds'))
    .prepare(),
);

export function findExclusion(database: Database, unitId: string): ExclusionRow | undefined {
  return getExclusionQuery(database).get({ unitId });
}

export function listExclusions(database: Database, stationIds: string[]): ExclusionRow[] {
  return getStationExclusionsQuery(database).all({ stationIds: JSON.stringify(stationIds) });
}

/** Keeps an exclusion of the same or higher precedence. Emits `station.changed` after a change. */
export function excludeUnit(
  context: ServerContext,
  unit: UnitReference,
  reason: ExclusionReason,
): void {
  if (saveExclusion(context, unit, reason)) {
    context.domainEvents.emit('station.changed', { stationId: unit.stationId });
  }
}

/** For use at start, before any station is loaded into memory. */
export function excludeAllUnits(context: ServerContext, reason: ExclusionReason): void {
  const { database } = context;
  const allUnits = database.select({ id: units.id, stationId: units.stationId }).from(units).all();
  runTransaction(database, () => {
    for (const unit of allUnits) saveExclusion(context, unit, reason);
  });
}

/** Ends the unit's exclusion, whatever its reason. Emits `station.changed` after a change. */
export function resumeUnit(context: ServerContext, unit: UnitReference): void {
  if (deleteExclusion(context.database, unit.id)) {
    context.domainEvents.emit('station.changed', { stationId: unit.stationId });
  }
}

/** For use inside a transaction; the caller emits `station.changed` when it returns true. */
export function saveExclusion(
  { database, clock }: ServerContext,
  unit: UnitReference,
  reason: ExclusionReason,
): boolean {
  const existing = findExclusion(database, unit.id);
  if (existing && EXCLUSION_REASONS.indexOf(existing.reason) >= EXCLUSION_REASONS.indexOf(reason)) {
    return false;
  }
  const values = { reason, excludedAt: clock.now() };
  database
    .insert(unitExclusions)
    .values({ ...values, unitId: unit.id, stationId: unit.stationId })
    .onConflictDoUpdate({ target: unitExclusions.unitId, set: values })
    .run();
  return true;
}

/** For use inside a transaction; the caller emits `station.changed` when it returns true. */
export function deleteExclusion(database: Database, unitId: string): boolean {
  return database.delete(unitExclusions).where(eq(unitExclusions.unitId, unitId)).run().changes > 0;
}

/** Deletes the exclusions that commands caused, which have no meaning in mode `manual`. */
export function deleteCommandExclusions(database: Database, stationId: string): void {
  database
    .delete(unitExclusions)
    .where(
      and(
        eq(unitExclusions.stationId, stationId),
        inArray(unitExclusions.reason, ['schedule', 'user_command']),
      ),
    )
    .run();
}
