import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { type ChatRow, chats } from '../chat/tables.js';
import { newsItems, type NewsRow } from '../news/tables.js';
import { findDefaultOrganization } from '../organizations/organizations.js';
import { stations } from '../stations/tables.js';
import type { User } from './tables.js';
import { findUser } from './users.js';

/**
 * The organizations that employ the user or serve one of their stations. An operator without
 * stations belongs to the default organization, and can ask it for help with the first one.
 */
export function listOrganizationIds(context: ServerContext, user: User): string[] {
  if (user.role !== 'operator') return user.orgId === null ? [] : [user.orgId];
  const rows = context.database
    .selectDistinct({ id: stations.serviceOrganizationId })
    .from(stations)
    .where(eq(stations.ownerId, user.id))
    .all();
  const ids = rows.length > 0 ? rows.map(row => row.id) : [findDefaultOrganization(context)?.id];
  return ids.filter(id => typeof id === 'string');
}

/** An operator keeps the chat with a former organization. Removed staff lose theirs. */
export function whereChatReadable(user: User): SQL | undefined {
  if (user.role === 'operator') return eq(chats.userId, user.id);
  if (user.orgId === null) return sql`0`;
  const isOwnOrganization = eq(chats.organizationId, user.orgId);
  if (user.role === 'dispatcher') return isOwnOrganization;
  return and(eq(chats.userId, user.id), isOwnOrganization);
}

export function authorizeChat({ database }: ServerContext, user: User, chatId: string): ChatRow {
  const chat = database
    .select()
    .from(chats)
    .where(and(eq(chats.id, chatId), whereChatReadable(user)))
    .get();
  if (!chat) throw new ProblemError('not_found', `Chat ${chatId} does not exist`);
  return chat;
}

/** A dispatcher may write first to the organization's technicians and customers. Returns the organization's id. */
export function authorizeChatOpening(context: ServerContext, user: User, peerId: string): string {
  const { role, orgId } = user;
  const peer = findUser(context, peerId);
  const isPeerReachable =
    role === 'dispatcher' &&
    orgId !== null &&
    (peer?.role === 'operator' || peer?.role === 'technician') &&
    listOrganizationIds(context, peer).includes(orgId);
  if (!isPeerReachable) throw new ProblemError('not_found', `User ${peerId} does not exist`);
  return orgId;
}

export function whereNewsReadable(context: ServerContext, user: User): SQL | undefined {
  if (user.role === null) return sql`0`;
  const organizationIds = listOrganizationIds(context, user);
  const defaultOrganization = findDefaultOrganization(context);
  if (defaultOrganization) organizationIds.push(defaultOrganization.id);
  return and(inArray(newsItems.organizationId, organizationIds), isNull(newsItems.withdrawnAt));
}

export function canEditNews(user: User, { organizationId }: NewsRow): boolean {
  return user.role === 'dispatcher' && user.orgId === organizationId;
}

/** Throws 404 when the user may not read the item, and 403 when they may only read it. */
export function authorizeNewsEdit(context: ServerContext, user: User, newsId: string): NewsRow {
  const item = context.database
    .select()
    .from(newsItems)
    .where(and(eq(newsItems.id, newsId), whereNewsReadable(context, user)))
    .get();
  if (!item) throw new ProblemError('not_found', `News item ${newsId} does not exist`);
  if (!canEditNews(user, item)) {
    throw new ProblemError('forbidden', `Only the publisher's dispatchers may change ${newsId}`);
  }
  return item;
}
