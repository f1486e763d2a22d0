import type { ServerContext } from '../../context.js';
import { commitProbe } from '../../database/sqlite.js';
import { SECOND_MS } from '../../time/durations.js';

/** The route is public, and a check costs two fsyncs. */
export const HEALTH_CACHE_MS = 2 * SECOND_MS;

const resultsByContext = new WeakMap<ServerContext, { expiresAt: number; isWritable: boolean }>();

export function areDatabasesWritable(context: ServerContext): boolean {
  const now = context.clock.now();
  const cachedResult = resultsByContext.get(context);
  if (cachedResult && now < cachedResult.expiresAt) return cachedResult.isWritable;
  const isWritable = probeDatabases(context);
  resultsByContext.set(context, { expiresAt: now + HEALTH_CACHE_MS, isWritable });
  return isWritable;
}

function probeDatabases({ database, telemetry, logger }: ServerContext): boolean {
  try {
    commitProbe(database.$client);
    telemetry.assertWritable();
    return true;
  } catch (error) {
    logger.error({ err: error }, 'Health check failed');
    return false;
  }
}
