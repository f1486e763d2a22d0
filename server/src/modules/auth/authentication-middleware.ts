import { createMiddleware } from 'hono/factory';
import { ProblemError } from '../../http/problem.js';
import type { HttpEnvironment } from '../../http/router.js';
import { authenticateToken } from './tokens.js';

const PUBLIC_PATHS = new Set(['/health', '/auth/request', '/auth/verify']);

/** Denies by default: a new route needs a token unless it is added to `PUBLIC_PATHS`. */
export const requireAuthentication = createMiddleware<HttpEnvironment>(async (c, next) => {
  if (PUBLIC_PATHS.has(c.req.path)) return next();

  const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const session = token === undefined ? null : authenticateToken(c.var.context, token);
  if (!session) {
    throw new ProblemError('unauthorized', 'The bearer token is missing, revoked or expired');
  }
  c.set('user', session.user);
  c.set('tokenHash', session.tokenHash);
  return next();
});
