import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { toIsoTime } from '../../time/iso-time.js';
import { canEditNews, whereNewsReadable } from '../auth/support-authorization.js';
import type { User } from '../auth/tables.js';
import { organizations } from '../organizations/tables.js';
import type { NewsItem } from './schemas.js';
import { newsItems, type NewsRow } from './tables.js';

export function listNews(
  context: ServerContext,
  user: User,
  { cursor, limit }: PageQuery,
): Page<NewsItem> {
  const { publishedAt, id } = newsItems;
  const lastKey = parseCursor(cursor, z.tuple([z.number(), z.string()]));
  const rows = selectNews(context)
    .where(
      and(
        whereNewsReadable(context, user),
        lastKey && sql`(${publishedAt}, ${id}) < (${lastKey[0]}, ${lastKey[1]})`,
      ),
    )
    .orderBy(desc(publishedAt), desc(id))
    .limit(limit + 1)
    .all();
  const page = createPage(rows, limit, ({ item }) => [item.publishedAt, item.id]);
  return { ...page, items: page.items.map(row => serializeNewsItem(row, user)) };
}

export function getNewsItem(context: ServerContext, user: User, newsId: string): NewsItem {
  const row = selectNews(context)
    .where(and(eq(newsItems.id, newsId), whereNewsReadable(context, user)))
    .get();
  if (!row) throw new ProblemError('not_found', `News item ${newsId} does not exist`);
  return serializeNewsItem(row, user);
}

function selectNews({ database }: ServerContext) {
  return database
    .select({ item: newsItems, organizationName: organizations.name })
    .from(newsItems)
    .innerJoin(organizations, eq(organizations.id, newsItems.organizationId));
}

function serializeNewsItem(
  { item, organizationName }: { item: NewsRow; organizationName: string },
  user: User,
): NewsItem {
  return {
    id: item.id,
    organizationId: item.organizationId,
    organizationName,
    title: item.title,
    body: item.body,
    publishedAt: toIsoTime(item.publishedAt),
    editedAt: toIsoTime(item.editedAt),
    canEdit: canEditNews(user, item),
  };
}
