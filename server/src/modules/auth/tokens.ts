import { eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { DAY_MS, HOUR_MS } from '../../time/durations.js';
import { generateSecret, hashSecret } from './secrets.js';
import { tokens, type User, users } from './tables.js';

const TOKEN_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` is updated at most this often, so that a request costs no disk write. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export interface Session {
  user: User;
  tokenHash: string;
}

const getSessionQuery = definePreparedQuery(database =>
  database
    .select({ user: users, lastUsedAt: tokens.lastUsedAt })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(eq(tokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare(),
);

export function issueToken({ database, clock }: ServerContext, userId: string): string {
  const token = generateSecret();
  database
    .insert(tokens)
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: clock.now() })
    .run();
  return token;
}

/** Returns null for an unknown, revoked or expired token. */
export function authenticateToken(context: ServerContext, token: string): Session | null {
  const { database, clock } = context;
  const tokenHash = hashSecret(token);
  const row = getSessionQuery(database).get({ tokenHash });
  if (!row) return null;

  const idleMs = clock.now() - row.lastUsedAt;
  if (idleMs >= TOKEN_IDLE_TIMEOUT_MS) return null;
  if (idleMs >= LAST_USED_RESOLUTION_MS) recordTokenUse(context, tokenHash);
  return { user: row.user, tokenHash };
}

/** Never throws, so that owners can still read their stations while the disk is full. */
function recordTokenUse({ database, clock, logger }: ServerContext, tokenHash: string): void {
  try {
    database
      .update(tokens)
      .set({ lastUsedAt: clock.now() })
      .where(eq(tokens.tokenHash, tokenHash))
      .run();
  } catch (error) {
    logger.error({ err: error }, 'Recording a token use failed');
  }
}

export function signOut({ database, domainEvents }: ServerContext, session: Session): void {
  runTransaction(database, () => {
    database.delete(tokens).where(eq(tokens.tokenHash, session.tokenHash)).run();
    database.update(users).set({ pushClientId: null }).where(eq(users.id, session.user.id)).run();
  });
  domainEvents.emit('token.revoked', { tokenHash: session.tokenHash });
}

export function deleteExpiredTokens({ database, clock, domainEvents }: ServerContext): void {
  const expiredTokens = database
    .delete(tokens)
    .where(lte(tokens.lastUsedAt, clock.now() - TOKEN_IDLE_TIMEOUT_MS))
    .returning({ tokenHash: tokens.tokenHash })
    .all();
  for (const expiredToken of expiredTokens) domainEvents.emit('token.revoked', expiredToken);
}
