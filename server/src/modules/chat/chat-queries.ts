import { randomUUID } from 'node:crypto';
import { and, desc, eq, gt, inArray, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { createPage, type Page, parseCursor } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { toIsoTime } from '../../time/iso-time.js';
import {
  authorizeChatOpening,
  listOrganizationIds,
  whereChatReadable,
} from '../auth/support-authorization.js';
import { type User, users } from '../auth/tables.js';
import { organizations } from '../organizations/tables.js';
import { stations } from '../stations/tables.js';
import type { Chat, ChatQuery } from './schemas.js';
import { getChatSide, getOppositeSide } from './sides.js';
import { chatMessages, chats, type ChatSide } from './tables.js';

const EXCERPT_LENGTH = 200;

const ownedStations = sql`${stations} where ${stations.ownerId} = ${chats.userId}`;
const servedStations = sql`${ownedStations} and ${stations.serviceOrganizationId} = ${chats.organizationId}`;

/** Newest first. A chat without messages is listed only for its user, and only while it is open. */
export function listChats(context: ServerContext, user: User, query: ChatQuery): Page<Chat> {
  const side = getChatSide(user);
  const organizationIds = side === 'user' ? listOrganizationIds(context, user) : [];
  createMissingChats(context, user.id, organizationIds);
  const lastKey = parseCursor(query.cursor, z.tuple([z.number(), z.string()]));
  const rows = selectChats(context)
    .where(
      and(
        whereChatReadable(user),
        or(gt(chats.lastSequence, 0), inArray(chats.organizationId, organizationIds)),
        query.filter === 'unread' ? whereUnread(side) : undefined,
        lastKey && sql`(${chats.lastMessageAt}, ${chats.id}) < (${lastKey[0]}, ${lastKey[1]})`,
      ),
    )
    .orderBy(desc(chats.lastMessageAt), desc(chats.id))
    .limit(query.limit + 1)
    .all();
  const page = createPage(rows, query.limit, ({ chat }) => [chat.lastMessageAt, chat.id]);
  return { ...page, items: page.items.map(row => serializeChat(row, side)) };
}

export function getChat(context: ServerContext, user: User, chatId: string): Chat {
  const row = selectChats(context)
    .where(and(eq(chats.id, chatId), whereChatReadable(user)))
    .get();
  if (!row) throw new ProblemError('not_found', `Chat ${chatId} does not exist`);
  return serializeChat(row, getChatSide(user));
}

/** The chat between the dispatcher's organization and user `peerId`, created if necessary. */
export function openChat(context: ServerContext, dispatcher: User, peerId: string): Chat {
  const organizationId = authorizeChatOpening(context, dispatcher, peerId);
  createMissingChats(context, peerId, [organizationId]);
  const row = selectChats(context)
    .where(and(eq(chats.userId, peerId), eq(chats.organizationId, organizationId)))
    .get();
  if (!row) throw new Error(`The chat of user ${peerId} was not stored`);
  return serializeChat(row, 'organization');
}

export function countUnreadMessages({ database }: ServerContext, user: User): number {
  const side = getChatSide(user);
  const row = database
    .select({ count: sql<number | null>`sum(${chats[`${side}UnreadCount`]})` })
    .from(chats)
    .where(and(whereChatReadable(user), whereUnread(side)))
    .get();
  return row?.count ?? 0;
}

/** The 0 is a literal, because SQLite matches the partial index by the text of its condition. */
function whereUnread(side: ChatSide) {
  return sql`${chats[`${side}UnreadCount`]} > 0`;
}

/** Gives each chat its id before the first message, so that the app can queue that one offline. */
function createMissingChats(
  context: ServerContext,
  userId: string,
  organizationIds: string[],
): void {
  const rows = organizationIds.map(organizationId => ({
    id: randomUUID(),
    userId,
    organizationId,
  }));
  if (rows.length > 0) context.database.insert(chats).values(rows).onConflictDoNothing().run();
}

function selectChats({ database }: ServerContext) {
  return database
    .select({
      chat: chats,
      userName: users.displayName,
      userRole: users.role,
      userOrganizationId: users.orgId,
      organizationName: organizations.name,
      isDefaultOrganization: organizations.isDefault,
      ownsStations: sql`exists (select 1 from ${ownedStations})`.mapWith(Boolean),
      stationCount: sql<number>`(select count(*) from ${servedStations})`,
      firstStationName: sql<
        string | null
      >`(select ${stations.name} from ${servedStations} order by ${stations.searchName} limit 1)`,
      lastSide: chatMessages.side,
      lastExcerpt: sql<string>`substr(${chatMessages.text}, 1, ${EXCERPT_LENGTH})`,
    })
    .from(chats)
    .innerJoin(users, eq(users.id, chats.userId))
    .innerJoin(organizations, eq(organizations.id, chats.organizationId))
    .leftJoin(
      chatMessages,
      and(eq(chatMessages.chatId, chats.id), eq(chatMessages.sequence, chats.lastSequence)),
    );
}

type SelectedChat = ReturnType<ReturnType<typeof selectChats>['all']>[number];

/** True when `listOrganizationIds` includes the chat's organization, without a query per row. */
function isChatOpen(row: SelectedChat): boolean {
  if (row.userRole !== 'operator') return row.userOrganizationId === row.chat.organizationId;
  return row.ownsStations ? row.stationCount > 0 : row.isDefaultOrganization;
}

function serializeChat(row: SelectedChat, side: ChatSide): Chat {
  const { chat, lastSide, lastExcerpt } = row;
  return {
    id: chat.id,
    organizationId: chat.organizationId,
    organizationName: row.organizationName,
    userId: chat.userId,
    userName: row.userName,
    userRole: row.userRole === 'operator' ? 'operator' : 'technician',
    stationCount: row.stationCount,
    firstStationName: row.firstStationName,
    isOpen: isChatOpen(row),
    unreadCount: chat[`${side}UnreadCount`],
    peerReadSequence: chat[`${getOppositeSide(side)}ReadSequence`],
    lastMessage: lastSide && {
      side: lastSide,
      excerpt: lastExcerpt,
      createdAt: toIsoTime(chat.lastMessageAt),
    },
  };
}
