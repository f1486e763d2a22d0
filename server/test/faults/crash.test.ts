import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROCESS_TEST_TIMEOUT_MS, startServerProcess } from './server-process.js';
import { createWorkload, getExpectedKwh } from './workload.js';

const KILL_POINTS = fc.sample(
  fc.record({ roundCount: fc.integer({ min: 1, max: 12 }), delayMs: fc.nat(30) }),
  { seed: 6, numRuns: 5, unbiased: true },
);

test(
  'after each SIGKILL, acked frames and accepted commands remain, and no command repeats',
  async () => {
    const server = await startServerProcess();
    const workloads = [await createWorkload(server), await createWorkload(server)];

    for (const { roundCount, delayMs } of KILL_POINTS) {
      const runs = Promise.all(workloads.map(workload => workload.run()));
      await Promise.all(workloads.map(workload => workload.waitForProgress(roundCount)));
      await sleep(delayMs);
      await server.kill('SIGKILL');
      await runs;
      await server.start();

      for (const { record, ...workload } of workloads) {
        const lastSequence = await workload.reconnect();
        expect(lastSequence).toBeGreaterThanOrEqual(record.ackedSequence);
        expect(await workload.fetchTotalKwh()).toBeCloseTo(getExpectedKwh(lastSequence), 1);
        await workload.expectCommandsStored(record.acceptedIds.splice(0));

        // A phone repeats the requests that it has no answer for.
        for (const id of record.requestedIds.splice(0).slice(-3)) await workload.requestCommand(id);
        await workload.flush();
        expect(record.deliveredIds).toEqual([...new Set(record.deliveredIds)]);
      }
    }
    expect(workloads[0].record.deliveredIds.length).toBeGreaterThanOrEqual(KILL_POINTS.length);
  },
  PROCESS_TEST_TIMEOUT_MS,
);
