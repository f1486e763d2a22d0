import { createEvent } from '../../test/eventFactory';
import { i18n } from '../i18n/i18n';
import { describeEvent } from './describeEvent';

afterEach(() => i18n.changeLanguage('en'));

test('describes a rule alarm with its fraction, duration and limit', () => {
  expect(describeEvent(createEvent())).toMatchObject({
    title: 'Unit 2 is running hot',
    message: '70.1 °C for 90 s, limit 70 °C',
    chart: { metric: 'temp', limit: 70 },
  });
});

test("describes an event in the app's language", async () => {
  await i18n.changeLanguage('zh');
  expect(describeEvent(createEvent({ unitName: '2号机组' })).title).toBe('2号机组温度过高');
});

test('shows the start of an outage in station time', () => {
  const parameters = { lastSeenAt: '2026-06-01T03:55:00Z', fleetWide: false };
  const event = createEvent({ code: 'station_offline', source: 'system', parameters });
  expect(describeEvent(event).message).toBe('No data since 11:55');
});

test('says how much a restore lost', () => {
  const parameters = { backupAgeS: 7200 };
  const event = createEvent({ code: 'server_restored', source: 'system', parameters });
  expect(describeEvent(event).message).toBe('Changes from the 2 h before it may be lost');
});

test.each([
  ['device', 'unit_fault'],
  ['device', 'constructor'],
  ['system', 'code_of_a_newer_server'],
])('keeps the text of a %s event with the code %s', (source, code) => {
  expect(describeEvent(createEvent({ source, code, text: 'Oil low' })).title).toBe('Oil low');
});
