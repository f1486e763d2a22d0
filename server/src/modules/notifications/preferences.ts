import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { ProblemError } from '../../http/problem.js';
import type { User } from '../auth/tables.js';
import { findEscalationChannel } from './escalation-channel.js';
import type { Preferences, PreferencesResponse } from './schemas.js';
import { notificationPreferences } from './tables.js';

const DEFAULT_PREFERENCES: Preferences = {
  warningsEnabled: true,
  ordersEnabled: true,
  chatEnabled: true,
  newsEnabled: true,
  quietHoursEnabled: false,
  quietHoursStart: '22:00',
  quietHoursEnd: '07:00',
  escalationEnabled: true,
};

const { userId: userIdColumn, ...preferenceColumns } = getTableColumns(notificationPreferences);

const getPreferencesQuery = definePreparedQuery(database =>
  database
    .select(preferenceColumns)
    .from(notificationPreferences)
    .where(eq(userIdColumn, sql.placeholder('userId')))
    .prepare(),
);

export function getPreferences({ database }: ServerContext, userId: string): Preferences {
  return getPreferencesQuery(database).get({ userId }) ?? DEFAULT_PREFERENCES;
}

export function getPreferencesResponse(context: ServerContext, user: User): PreferencesResponse {
  return {
    ...getPreferences(context, user.id),
    escalationChannel: findEscalationChannel(context, user)?.kind ?? null,
  };
}

export function updatePreferences(
  context: ServerContext,
  user: User,
  changes: Partial<Preferences>,
): PreferencesResponse {
  const preferences = { ...getPreferences(context, user.id), ...changes };
  if (preferences.quietHoursStart === preferences.quietHoursEnd) {
    throw new ProblemError(
      'quiet_hours_empty',
      `quietHoursStart and quietHoursEnd are both ${preferences.quietHoursEnd}`,
    );
  }
  context.database
    .insert(notificationPreferences)
    .values({ userId: user.id, ...preferences })
    .onConflictDoUpdate({ target: userIdColumn, set: preferences })
    .run();
  return getPreferencesResponse(context, user);
}
