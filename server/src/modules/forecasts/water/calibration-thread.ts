import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Catchment, CatchmentDay } from '../inflow/catchment-series.js';
import type { ValidatedModel } from './validated-model.js';

export interface CalibrationInput {
  days: CatchmentDay[];
  catchment: Catchment;
}

/** Runs `calibrateValidatedModel` off the event loop. Rejects when `signal` aborts. */
export async function calibrateInThread(
  input: CalibrationInput,
  signal: AbortSignal,
): Promise<ValidatedModel | null> {
  const worker = createWorker(input);
  try {
    const [result] = (await once(worker, 'message', { signal })) as [ValidatedModel | null];
    return result;
  } finally {
    await worker.terminate();
  }
}

function createWorker(workerData: CalibrationInput): Worker {
  const extension = extname(import.meta.url);
  const url = new URL(`calibration-worker${extension}`, import.meta.url);
  if (extension === '.js') return new Worker(url, { workerData, execArgv: [] });
  // Run from source, a thread does not inherit the TypeScript loader.
  const specifier = JSON.stringify(url.href);
  const source = `import('tsx/esm/api').then(tsx => tsx.tsImport(${specifier}, ${specifier}))`;
  return new Worker(source, { workerData, execArgv: [], eval: true });
}
