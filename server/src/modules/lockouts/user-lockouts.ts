import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { authorizeStation, authorizeUnit, canReadStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import {
  findOpenCommand,
  markCommandFinished,
  publishCommand,
} from '../commands/command-records.js';
import { saveExclusion } from '../exclusions/exclusions.js';
import type { UnitRow } from '../stations/tables.js';
import { recordLockoutChange, recordLockoutOverride } from './lockout-events.js';
import { selectLockouts } from './lockout-records.js';
import type { Lockout, LockoutCreation } from './schemas.js';
import { lockouts } from './tables.js';

/** Succeeds while the station is offline too. A repeated request returns the user's existing lock. */
export function createLockout(
  context: ServerContext,
  user: User,
  unitId: string,
  { note }: LockoutCreation,
): Lockout {
  const { database, clock } = context;
  const { unit } = authorizeUnit(context, user, unitId, 'lock');
  const { stationId } = unit;
  const isOwnLock = and(eq(lockouts.unitId, unitId), eq(lockouts.userId, user.id));
  const [existingLockout] = selectLockouts(database, isOwnLock);
  if (existingLockout) return existingLockout;

  const id = randomUUID();
  const failedCommandId = runTransaction(database, () => {
    database
      .insert(lockouts)
      .values({
        id,
        stationId,
        unitId,
        userId: user.id,
        note: note || null,
        createdAt: clock.now(),
      })
      .run();
    saveExclusion(context, unit, 'lockout');
    recordLockoutChange(context, getLockout(context, user, id), 'lockout_placed');
    return failOpenStart(context, unit);
  });
  context.domainEvents.emit('station.changed', { stationId });
  if (failedCommandId) publishCommand(context, failedCommandId);
  return getLockout(context, user, id);
}

/** The user's own locks, including those on stations that the user can no longer read. */
export function listOwnLockouts(
  context: ServerContext,
  user: User,
  query: PageQuery,
): Page<Lockout> {
  const cursor = parseCursor(query.cursor, z.tuple([z.number(), z.string()]));
  const condition = and(
    eq(lockouts.userId, user.id),
    cursor && sql`(${lockouts.createdAt}, ${lockouts.id}) > (${cursor[0]}, ${cursor[1]})`,
  );
  const rows = selectLockouts(context.database, condition, query.limit + 1);
  return createPage(rows, query.limit, ({ createdAt, id }) => [Date.parse(createdAt), id]);
}

/** The unit's exclusion stays until the station's owner resumes it. */
export function releaseLockout(context: ServerContext, user: User, id: string): void {
  const lockout = getLockout(context, user, id);
  if (lockout.userId !== user.id) {
    throw new ProblemError('forbidden', `Only its lock owner may release lockout ${id}`);
  }
  deleteLockout(context, lockout, () => recordLockoutChange(context, lockout, 'lockout_released'));
}

export function overrideLockout(
  context: ServerContext,
  user: User,
  id: string,
  reason: string,
): void {
  const lockout = getLockout(context, user, id);
  authorizeStation(context, user, lockout.stationId, 'control');
  deleteLockout(context, lockout, () => recordLockoutOverride(context, lockout, user, reason));
}

/** A lock owner keeps access to the lock after their order has closed. */
function getLockout(context: ServerContext, user: User, id: string): Lockout {
  const [lockout] = selectLockouts(context.database, eq(lockouts.id, id));
  if (lockout && (lockout.userId === user.id || canReadStation(context, user, lockout.stationId))) {
    return lockout;
  }
  throw new ProblemError('not_found', `Lockout ${id} does not exist`);
}

function deleteLockout(
  context: ServerContext,
  { id, stationId }: Lockout,
  recordChange: () => void,
): void {
  runTransaction(context.database, () => {
    context.database.delete(lockouts).where(eq(lockouts.id, id)).run();
    recordChange();
  });
  context.domainEvents.emit('station.changed', { stationId });
}

/** Returns the failed command's id. The gateway aborts that Start when it receives the lock. */
function failOpenStart({ database, clock }: ServerContext, unit: UnitRow): string | undefined {
  const command = findOpenCommand(database, unit.stationId, unit.id);
  if (command?.action !== 'start') return undefined;
  markCommandFinished(database, command.id, {
    status: 'failed',
    failureCode: 'locked_out',
    finishedAt: clock.now(),
  });
  return command.id;
}
