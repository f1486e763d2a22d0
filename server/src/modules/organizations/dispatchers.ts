import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { users } from '../auth/tables.js';

export function listDispatcherIds(
  { database }: ServerContext,
  organizationId: string | null,
): string[] {
  if (organizationId === null) return [];
  return database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.orgId, organizationId), eq(users.role, 'dispatcher')))
    .all()
    .map(dispatcher => dispatcher.id);
}
