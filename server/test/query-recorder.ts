import { vi } from 'vitest';
import type { ServerContext } from '../src/context.js';

type Statement = Record<'run' | 'get' | 'all', () => unknown> & { source: string };

/** Returns the SQL that `work` runs on either database, including statements prepared earlier. */
export async function recordQueries({ database }: ServerContext, work: () => Promise<void>) {
  const prototype = Object.getPrototypeOf(database.$client.prepare('SELECT 1')) as Statement;
  const spies = (['run', 'get', 'all'] as const).map(method => vi.spyOn(prototype, method));
  await work();
  const statements = spies.flatMap(spy => spy.mock.contexts as Statement[]);
  for (const spy of spies) spy.mockRestore();
  return statements.map(({ source }) => source);
}
