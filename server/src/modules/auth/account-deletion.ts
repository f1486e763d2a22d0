import { count, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { stations } from '../stations/tables.js';
import { type User, users } from './tables.js';

/** Foreign keys delete the user's own rows and detach the user from shared service records. */
export function deleteAccount({ database, domainEvents }: ServerContext, user: User): void {
  const stationCount =
    database.select({ value: count() }).from(stations).where(eq(stations.ownerId, user.id)).get()
      ?.value ?? 0;
  if (stationCount > 0) {
    throw new ProblemError('stations_remain', `The user still owns ${stationCount} stations`, {
      stationCount,
    });
  }
  // Leaving the organization first returns a technician's open orders to its dispatchers.
  database.update(users).set({ orgId: null }).where(eq(users.id, user.id)).run();
  domainEvents.emit('access.changed', { userId: user.id });
  database.delete(users).where(eq(users.id, user.id)).run();
  domainEvents.emit('access.changed', { userId: user.id });
}
