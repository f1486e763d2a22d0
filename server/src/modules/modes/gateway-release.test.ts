import { expect, test } from 'vitest';
import { startModeStation } from '../../../test/mode-station.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { MINUTE_MS } from '../../time/durations.js';
import { commands } from '../commands/tables.js';
import { releaseGateway } from '../gateways/provisioning.js';

test('a release records the return to manual and ends the exclusions of commands', async () => {
  const { server, setMode, runFrames, sendUserCommand, getGateway, listExclusionReasons } =
    await startModeStation();
  await setMode({ mode: 'coordinated', targetKw: 400 });
  await runFrames(10);
  await sendUserCommand(0, { action: 'stop' });
  releaseGateway(server.context, getGateway().serial);

  expect(server.context.database.select().from(commands).all().at(-1)).toMatchObject({
    action: 'set_mode',
    mode: 'manual',
    userId: null,
  });
  expect(await listExclusionReasons()).toEqual([null, null]);
});

test('a station deleted directly after its release blocks no offline alarm of another', async () => {
  const { server, listEvents } = await startModeStation();
  const { operator, station, gateway } = await createTestStation(server);
  releaseGateway(server.context, gateway.serial);
  await operator.delete(`/stations/${station.id}?name=${encodeURIComponent(station.name)}`);
  server.clock.advance(20 * MINUTE_MS);
  expect(await listEvents('station_offline')).toMatchObject([
    { level: 'critical' },
    { level: 'warning' },
  ]);
});
