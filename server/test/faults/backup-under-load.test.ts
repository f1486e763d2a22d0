import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../temporary-directory.js';
import { PROCESS_TEST_TIMEOUT_MS, startServerProcess } from './server-process.js';
import { createWorkload, getExpectedKwh } from './workload.js';

test(
  'a backup taken under load opens, and the gateway resumes against its older sequence',
  async () => {
    const server = await startServerProcess();
    const { record, ...workload } = await createWorkload(server);
    const directory = createTemporaryDirectory();
    const run = workload.run();
    await workload.waitForProgress(20);

    const before = structuredClone(record);
    await server.runAdmin('backup', directory);
    await workload.waitForProgress(5);
    await server.kill('SIGKILL');
    await run;
    const deliveredCount = record.deliveredIds.length;
    await server.start(directory);

    const restoredSequence = await workload.reconnect();
    expect(restoredSequence).toBeGreaterThanOrEqual(before.ackedSequence);
    expect(restoredSequence).toBeLessThan(record.ackedSequence);
    expect(await workload.fetchTotalKwh()).toBeCloseTo(getExpectedKwh(restoredSequence), 1);
    await workload.expectCommandsStored(before.acceptedIds);

    // The gateway has deleted the frames that the original server acked; its counter spans the gap.
    await workload.sendFramesAfter(record.ackedSequence);
    expect(await workload.fetchTotalKwh()).toBeCloseTo(getExpectedKwh(record.ackedSequence), 1);
    expect(record.deliveredIds).toHaveLength(deliveredCount);
    expect((await server.anonymous.get('/health')).status).toBe(200);
  },
  PROCESS_TEST_TIMEOUT_MS,
);
