import { and, count, desc, eq, gt, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { ProblemCode } from '../../http/problem-codes.js';
import { ProblemError } from '../../http/problem.js';
import { SECOND_MS } from '../../time/durations.js';
import { rateLimitAttempts } from './tables.js';

/** A sliding-window limit. Attempts are stored, so a restart does not reset it. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
  /** Defaults to `rate_limited`. */
  problemCode?: ProblemCode;
}

/** Throws a problem with `retryAfterS` when `key` has no attempt left. */
export function assertWithinLimit(context: ServerContext, limit: RateLimit, key: string): void {
  const blockedUntil = findBlockedUntil(context, limit, key);
  if (blockedUntil === undefined) return;
  throw new ProblemError(
    limit.problemCode ?? 'rate_limited',
    `Limit ${limit.name} allows ${limit.maxAttempts} attempts in ${limit.windowMs / SECOND_MS} s`,
    { retryAfterS: Math.ceil((blockedUntil - context.clock.now()) / SECOND_MS) },
  );
}

/** The time of the next allowed attempt, or undefined when `key` has one left. */
export function findBlockedUntil(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): number | undefined {
  return context.database
    .select({ expiresAt: rateLimitAttempts.expiresAt })
    .from(rateLimitAttempts)
    .where(whereInWindow(context, limit, key))
    .orderBy(desc(rateLimitAttempts.expiresAt))
    .limit(1)
    .offset(limit.maxAttempts - 1)
    .get()?.expiresAt;
}

export function countAttempts(context: ServerContext, limit: RateLimit, key: string): number {
  const query = context.database.select({ value: count() }).from(rateLimitAttempts);
  return query.where(whereInWindow(context, limit, key)).get()?.value ?? 0;
}

function whereInWindow({ clock }: ServerContext, limit: RateLimit, key: string) {
  return and(
    eq(rateLimitAttempts.limitName, limit.name),
    eq(rateLimitAttempts.key, key),
    gt(rateLimitAttempts.expiresAt, clock.now()),
  );
}

/** Record a failed attempt outside any transaction that the failure rolls back. */
export function recordAttempt(context: ServerContext, limit: RateLimit, key: string): void {
  context.database
    .insert(rateLimitAttempts)
    .values({ limitName: limit.name, key, expiresAt: context.clock.now() + limit.windowMs })
    .run();
}

export function deleteExpiredAttempts({ database, clock }: ServerContext): void {
  database.delete(rateLimitAttempts).where(lte(rateLimitAttempts.expiresAt, clock.now())).run();
}
