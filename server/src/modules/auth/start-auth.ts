import type { ServerContext } from '../../context.js';
import type { CancelTimer } from '../../time/clock.js';
import { HOUR_MS } from '../../time/durations.js';
import { deleteExpiredAttempts } from '../rate-limits/rate-limits.js';
import { deleteExpiredCodes, ensureCodeKey } from './sign-in-codes.js';
import { deleteExpiredTokens } from './tokens.js';

export function startAuth(context: ServerContext): CancelTimer {
  ensureCodeKey(context);
  return context.clock.setInterval(() => {
    deleteExpiredCodes(context);
    deleteExpiredTokens(context);
    deleteExpiredAttempts(context);
  }, HOUR_MS);
}
