import type { ServerContext } from '../../context.js';
import type { User } from '../auth/tables.js';
import { recordEvent } from '../events/event-log.js';
import { notifyUser } from '../notifications/notify-user.js';
import { findStation } from '../stations/station-queries.js';
import type { StationRow } from '../stations/tables.js';
import { listStationLockouts } from './lockout-records.js';
import type { Lockout } from './schemas.js';

/** Events outlive accounts, so they store the lock owner's id and never a name. */
type LockoutParameters = { lockOwnerId: string | null; isStationOwner: boolean };

declare module '../events/event-codes.js' {
  interface EventParametersByCode {
    lockout_placed: LockoutParameters;
    lockout_released: LockoutParameters;
    lockout_overridden: LockoutParameters & { reason: string };
  }
}

const OWNER_TEXTS = {
  lockout_placed: {
    en: 'A technician has locked this unit out. It can’t be started remotely.',
    zh: '技术员已锁定该机组，无法远程开机。',
  },
  lockout_released: {
    en: 'A technician has released their lock. Resume the unit when it is safe to run.',
    zh: '技术员已解除自己的锁，确认安全后请恢复机组。',
  },
};

/** Also notifies the station's owner of another person's lock. */
export function recordLockoutChange(
  context: ServerContext,
  lockout: Lockout,
  code: keyof typeof OWNER_TEXTS,
): void {
  const ownerId = findStation(context.database, lockout.stationId)?.ownerId;
  const isStationOwner = lockout.userId === ownerId;
  recordEvent(context, {
    ...getEventAttributes(lockout),
    code,
    parameters: { lockOwnerId: lockout.userId, isStationOwner },
    text: `A lock on the unit was ${code === 'lockout_placed' ? 'placed' : 'released'}`,
  });
  if (ownerId === undefined || isStationOwner) return;
  notifyUser(context, {
    ...getNotificationAttributes(lockout),
    userId: ownerId,
    id: `${code}:${lockout.id}`,
    level: 'info',
    body: OWNER_TEXTS[code],
  });
}

export function recordLockoutOverride(
  context: ServerContext,
  lockout: Lockout,
  owner: User,
  reason: string,
): void {
  const isStationOwner = lockout.userId === owner.id;
  recordEvent(context, {
    ...getEventAttributes(lockout),
    code: 'lockout_overridden',
    parameters: { lockOwnerId: lockout.userId, isStationOwner, reason },
    text: `The owner overrode a lock on the unit: ${reason}`,
  });
  if (lockout.userId === null || isStationOwner) return;
  notifyUser(context, {
    ...getNotificationAttributes(lockout),
    userId: lockout.userId,
    id: `lockout_overridden:${lockout.id}`,
    // The lock owner may be inside the machine, so no switch or quiet hours may hold this back.
    level: 'critical',
    body: {
      en: `The owner removed your lock. This unit can be started. Reason: ${reason}`,
      zh: `业主已强制解除您的锁，该机组可能启动。原因：${reason}`,
    },
  });
}

/** Call it in the transaction that deletes the station, before the deletion removes its locks. */
export function notifyLockOwnersOfDeletion(context: ServerContext, station: StationRow): void {
  for (const lockout of listStationLockouts(context.database, [station.id])) {
    if (lockout.userId === null || lockout.userId === station.ownerId) continue;
    notifyUser(context, {
      ...getNotificationAttributes(lockout),
      // A notification that targets the station would be deleted with it.
      target: undefined,
      userId: lockout.userId,
      id: `lockout_deleted:${lockout.id}`,
      level: 'critical',
      body: {
        en: 'The owner deleted this station, which removed your lock. This unit can be started.',
        zh: '业主已删除该电站，您的锁随之解除，该机组可能启动。',
      },
    });
  }
}

function getEventAttributes({ stationId, unitId }: Lockout) {
  return { stationId, unitId, level: 'info', source: 'system' } as const;
}

function getNotificationAttributes({ stationId, stationName, unitId, unitName }: Lockout) {
  return {
    category: 'order',
    title: `${stationName} · ${unitName}`,
    target: { screen: 'unit', stationId, unitId },
  } as const;
}
