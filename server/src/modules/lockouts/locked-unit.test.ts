import { expect, it } from 'vitest';
import { startModeStation } from '../../../test/mode-station.js';
import { MINUTE_MS } from '../../time/durations.js';
import { getLocalTime } from '../../time/time-zones.js';

const STORAGE = { capacityKwh: 400, maxChargeKw: 100, maxDischargeKw: 100 };

// The level and the target call for both units, so every automatic mode starts the unlocked one.
it.each([
  ['manual', []],
  ['auto_level', ['u2']],
  ['coordinated', ['u2']],
  ['storage_priority', ['u2']],
])('no user, schedule or mode starts a locked unit in mode %s', async (mode, expectedUnitKeys) => {
  const { server, operator, station, unitIds, values, ...steps } = await startModeStation({
    storage: STORAGE,
  });
  values.levelM = 104.5;
  await steps.runFrames(60);
  await operator.post(`/units/${unitIds[0]}/lockouts`, {});
  expect((await steps.setMode({ mode, targetKw: 500 })).status).toBe(200);
  await operator.post(`/units/${unitIds[0]}/schedules`, {
    action: 'start',
    time: getLocalTime(server.clock.now() + MINUTE_MS, station.timeZone),
    days: [1, 2, 3, 4, 5, 6, 7],
  });

  const userResponse = await steps.sendUserCommand(0, { action: 'start' });
  const commands = await steps.runFrames(180);

  expect(userResponse.body.code).toBe('unit_locked_out');
  expect(await steps.listEvents('schedule_failed')).toMatchObject([
    { parameters: { reason: 'unit_locked_out' } },
  ]);
  const starts = commands.filter(command => command.startsWith('start'));
  expect(starts.map(command => command.split(' ')[1])).toEqual(expectedUnitKeys);
});
