import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { LONG_STATION_NAME, LONG_UNIT_NAME } from '../longNames';
import { openSchedules } from '../scheduleSteps';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

defineScene('schedules', async ({ backend, operator, openPhone, t, capture, captureStates }) => {
  const plant = { units: [{ name: 'Unit 1', running: true }, { name: 'Unit 2' }] };
  const station = await backend.createStation(operator, { plant });
  const addSchedule = (unitIndex, schedule) =>
    operator.api.post(`/units/${station.units[unitIndex].id}/schedules`, schedule);
  const page = await openPhone({ account: operator });
  const pressButton = key => getButton(page, t(key)).last().click();
  await captureStates(page, 'empty', {
    path: /schedules$/,
    open: () => openSchedules(page, station.name, t('shortcuts.schedules')),
  });

  const nextMinute = new Date(Date.now() + 75_000).toLocaleTimeString('en-GB', {
    timeZone: station.timeZone,
    timeStyle: 'short',
  });
  await addSchedule(1, { action: 'set_output', valuePct: 60, time: nextMinute, days: EVERY_DAY });
  await addSchedule(0, { action: 'start', time: '06:00', days: [1, 2, 3, 4, 5] });
  await addSchedule(0, { action: 'stop', time: '23:30', days: [1, 3, 6], enabled: false });

  await pressButton('schedules.add');
  await page.getByRole('radio', { name: t('unit.actions.set_output') }).click();
  await pressButton('common.save');
  await page.getByRole('alert').last().waitFor();
  await capture(page, 'conflict', { largeText: true });
  await getButton(page, `${t('schedules.form.time')}, 06:00`).click();
  await capture(page, 'time-picker');
  await pressButton('common.close');
  await pressButton('common.back');
  await pressButton('common.discard.confirm');

  const failure = t('schedules.failures.unit_not_running.summary');
  await page.getByText(failure).last().waitFor({ timeout: 90_000 });
  await capture(page, 'list', { largeText: true });

  await page.getByRole('button', { name: '23:30' }).click();
  await capture(page, 'edit');
  await pressButton('schedules.delete.action');
  await capture(page, 'delete');
});

defineScene('schedules in a mode', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, {
    plant: { units: [{ name: LONG_UNIT_NAME }] },
    settings: { name: LONG_STATION_NAME },
  });
  const schedule = { action: 'stop', time: '22:00', days: [1, 2, 4, 5, 6, 7] };
  await operator.api.post(`/units/${station.units[0].id}/schedules`, schedule);
  await operator.api.put(`/stations/${station.id}/mode`, { mode: 'auto_level' });
  const page = await openPhone({ account: operator });
  await openSchedules(page, station.name, t('shortcuts.schedules'));
  await page.getByText(t('schedules.inMode')).waitFor();
  await capture(page, 'long-names', { largeText: true });
});
