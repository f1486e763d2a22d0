import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ProblemError } from '../../http/problem.js';
import { HOUR_MS } from '../../time/durations.js';
import { authorizeOrganization, requireRole } from '../auth/authorization.js';
import { authorizeNewsEdit } from '../auth/support-authorization.js';
import type { User } from '../auth/tables.js';
import { assertWithinLimit, type RateLimit, recordAttempt } from '../rate-limits/rate-limits.js';
import { getNewsItem } from './news-queries.js';
import type { NewsContent, NewsCreation, NewsItem } from './schemas.js';
import { newsDeliveries, newsItems, type NewsRow } from './tables.js';

/** Per organization, because every item notifies all of its readers. */
const PUBLICATION_LIMIT: RateLimit = { name: 'news_item', maxAttempts: 30, windowMs: HOUR_MS };

export function publishNews(context: ServerContext, user: User, input: NewsCreation): NewsItem {
  const { database, clock } = context;
  const { id = randomUUID(), ...content } = input;
  requireRole(user, 'dispatcher');
  const organizationId = authorizeOrganization(user);
  const storedItem = database.select().from(newsItems).where(eq(newsItems.id, id)).get();
  if (storedItem && storedItem.organizationId !== organizationId) {
    throw new ProblemError('client_id_in_use', `id ${id} belongs to another news item`);
  }
  // The first response was lost, and the author may have changed the text before retrying.
  if (storedItem) return editNews(context, user, id, content);

  assertWithinLimit(context, PUBLICATION_LIMIT, organizationId);
  runTransaction(database, () => {
    recordAttempt(context, PUBLICATION_LIMIT, organizationId);
    database
      .insert(newsItems)
      .values({ ...content, id, organizationId, authorId: user.id, publishedAt: clock.now() })
      .run();
    database.insert(newsDeliveries).values({ newsId: id, shouldNotify: true }).run();
  });
  context.domainEvents.emit('news.changed', { newsId: id });
  return getNewsItem(context, user, id);
}

export function editNews(
  context: ServerContext,
  user: User,
  newsId: string,
  content: NewsContent,
): NewsItem {
  const { title, body } = authorizeNewsEdit(context, user, newsId);
  if (content.title !== title || content.body !== body) {
    updateNewsItem(context, newsId, { ...content, editedAt: context.clock.now() });
  }
  return getNewsItem(context, user, newsId);
}

export function withdrawNews(context: ServerContext, user: User, newsId: string): void {
  authorizeNewsEdit(context, user, newsId);
  updateNewsItem(context, newsId, { withdrawnAt: context.clock.now() });
}

function updateNewsItem(context: ServerContext, newsId: string, changes: Partial<NewsRow>): void {
  const { database } = context;
  runTransaction(database, () => {
    database.update(newsItems).set(changes).where(eq(newsItems.id, newsId)).run();
    database.insert(newsDeliveries).values({ newsId, shouldNotify: false }).run();
  });
  context.domainEvents.emit('news.changed', { newsId });
}
