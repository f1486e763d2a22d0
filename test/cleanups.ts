const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` when the current test ends, in reverse order of registration. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0)) await cleanup();
}
