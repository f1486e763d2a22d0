import { createStation, createUnit } from '../../../test/factories';
import { describeStation, findSharedZone, formatFleetTotals } from './stationSummary';

const NOW = Date.parse('2026-06-01T04:00:00Z');
const createLiveStation = overrides =>
  createStation({ lastSeenAt: '2026-06-01T03:59:58Z', totalKw: 300, todayKwh: 1000, ...overrides });

test('totals count the energy of an offline station but not its last output', () => {
  const stations = [createLiveStation(), createLiveStation({ online: false })];
  expect(formatFleetTotals(stations, 'connected', NOW)).toBe('300 kW now · 2,000 kWh today');
});

test('totals leave out energy cached on an earlier day', () => {
  const stations = [
    createLiveStation(),
    createLiveStation({ online: false, localDate: '2026-05-31' }),
  ];
  expect(formatFleetTotals(stations, 'connected', NOW)).toBe('300 kW now · 1,000 kWh today');
});

test('totals have only the output before any energy is recorded', () => {
  expect(formatFleetTotals([createLiveStation({ todayKwh: null })], 'connected', NOW)).toBe(
    '300 kW now',
  );
});

test.each([
  [['Asia/Shanghai', 'Asia/Shanghai'], 'Asia/Shanghai'],
  [['Asia/Shanghai', 'Europe/Vienna'], undefined],
])('stations in %j share the zone %s', (timeZones, expected) => {
  const stations = timeZones.map(timeZone => createStation({ timeZone }));
  expect(findSharedZone(stations)?.timeZone).toBe(expected);
});

test('there are no totals while the phone is offline', () => {
  expect(formatFleetTotals([createLiveStation()], 'disconnected', NOW)).toBeNull();
});

test('the spoken label writes out units and names the alarm level', () => {
  const station = createLiveStation({
    worstAlarmLevel: 'critical',
    units: [createUnit(), createUnit({ state: 'fault' })],
  });
  expect(describeStation(station, 'live', NOW)).toBe(
    'Stone Creek. Alarm: Critical. Output 300 kilowatts. 1,000 kilowatt-hours today. 1 of 2 units running.',
  );
});

test('the spoken label of an offline station has its last-seen time instead of values', () => {
  expect(describeStation(createLiveStation({ online: false }), 'stationOffline', NOW)).toBe(
    'Stone Creek. Offline · last seen 11:59',
  );
});
