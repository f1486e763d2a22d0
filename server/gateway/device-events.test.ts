import { expect, test, vi } from 'vitest';
import { startGatewayHarness } from '../test/gateway-harness.js';

/** A full disk fails the commit, after every statement of the transaction has succeeded. */
async function tripUnitOnFullDisk(harness) {
  const { store } = harness.getProgram();
  const { runTransaction } = store;
  vi.spyOn(store, 'runTransaction').mockImplementation(work =>
    runTransaction(() => {
      work();
      throw new Error('SQLITE_FULL');
    }),
  );
  harness.plant.applySwitches({ units: { u1: { tripped: true } } });
  await harness.advanceSeconds(3);
}

test('an alarm that cannot be stored is sent once', async () => {
  const harness = await startGatewayHarness();
  harness.connect();

  await tripUnitOnFullDisk(harness);

  expect(harness.listMessages('device.event')).toMatchObject([{ unitKey: 'u1', active: true }]);
});

test('an alarm that can be neither stored nor sent is sent after the reconnect', async () => {
  const harness = await startGatewayHarness();
  await tripUnitOnFullDisk(harness);

  harness.connect();
  await harness.advanceSeconds(3);

  expect(harness.listMessages('device.event')).toMatchObject([{ unitKey: 'u1', active: true }]);
});
