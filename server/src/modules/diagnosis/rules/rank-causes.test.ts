import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../time/durations.js';
import { rankCauses } from './rank-causes.js';

const TS = Date.parse('2026-06-01T04:00:00Z');
const formatMinutesAgo = minutes => new Date(TS - minutes * MINUTE_MS).toISOString();
const createChange = (from, to, durationMs = 6 * HOUR_MS) => ({ from, to, durationMs });

const createUnit = (id, values) => ({
  id,
  name: id,
  loadPct: 70,
  tempC: 50,
  normalTempC: 50,
  waterUseChangePct: 0,
  warmDurationMs: 0,
  temperatureStep: null,
  ...values,
});

const createEvent = (code, values = {}) => ({
  code,
  source: 'system',
  level: 'warning',
  unitId: null,
  parameters: {},
  ts: formatMinutesAgo(0),
  clearedAt: null,
  ...values,
});

const createRuleEvent = (metric, op, threshold, unitId = null) =>
  createEvent('rule_triggered', { source: 'rule', unitId, parameters: { metric, op, threshold } });

const createCommand = (action, values = {}) => ({
  action,
  unitId: 'u1',
  status: 'done',
  createdAt: formatMinutesAgo(2),
  ...values,
});

/** Everything is normal unless `changes` says otherwise. */
function listCauses(event, { unit, sister, ...changes } = {}) {
  return rankCauses({
    event,
    ts: TS,
    station: { ratedKw: 1000, levelMin: 100, levelMax: 105 },
    units: [createUnit('u1', unit), createUnit('u2', sister)],
    airTempC: 15,
    rainMm: 0,
    level: createChange(103, 103),
    charge: createChange(50, 50),
    levelStep: null,
    chargeStep: null,
    output: createChange(700, 700),
    flow: createChange(3, 3),
    bufferedSampleCount: 0,
    events: [],
    commands: [],
    ...changes,
  })?.map(({ code, confidence }) => `${confidence} ${code}`);
}

const HOT = createRuleEvent('temp', 'gt', 70, 'u1');
const TRIP = createEvent('unit_fault', { unitId: 'u1' });
const SISTER_TRIP = createEvent('unit_fault', { unitId: 'u2' });
const HIGH_LEVEL = createEvent('level_at_maximum');
const LOW_LEVEL = createEvent('level_at_minimum');
const LOW_OUTPUT = createRuleEvent('kw', 'lt', 300);
const LOW_CHARGE = createEvent('storage_charge_low');
const OFFLINE = createEvent('station_offline');
const RISING = createChange(104, 105);
const FALLING = createChange(101, 100);
const RELAY = createEvent('relay', { source: 'device', unitId: 'u1', text: 'Overcurrent' });
const OUTAGE = createEvent('station_offline', { ts: formatMinutesAgo(600) });
const FAILED_CHARGE = createCommand('set_storage_power', { unitId: null, status: 'failed' });

test.each([HOT, TRIP, HIGH_LEVEL, LOW_LEVEL, LOW_OUTPUT, LOW_CHARGE, OFFLINE])(
  'normal readings support no cause of $code',
  event => expect(listCauses(event)).toEqual([]),
);

test('an event without rules is not assessed', () => {
  expect(listCauses(createEvent('gateway_clock_error'))).toBeUndefined();
});

test.each([
  [['likely gradual_cooling_loss'], HOT, { unit: { tempC: 71, warmDurationMs: 72 * HOUR_MS } }],
  [['likely sudden_cooling_loss'], HOT, { unit: { tempC: 71 } }],
  [['likely shared_cooling'], HOT, { unit: { tempC: 71 }, sister: { tempC: 62 } }],
  [
    ['likely temperature_sensor', 'possible sudden_cooling_loss'],
    HOT,
    { unit: { tempC: 75, temperatureStep: createChange(50, 75, 5000) } },
  ],
  [
    ['likely sudden_cooling_loss', 'possible friction'],
    HOT,
    { unit: { tempC: 71, waterUseChangePct: 7 } },
  ],
  [['possible unit_cooling'], HOT, { unit: { tempC: 71, normalTempC: null } }],
  [[], HOT, { unit: { tempC: 71, normalTempC: null }, sister: { loadPct: 20 } }],
  [
    ['likely limit_too_low', 'likely high_load', 'possible hot_weather'],
    HOT,
    { unit: { tempC: 71, normalTempC: 70, loadPct: 98 }, airTempC: 33 },
  ],
  [['likely grid_disturbance', 'likely controller_report'], TRIP, { events: [RELAY, SISTER_TRIP] }],
  [[], TRIP, { events: [{ ...SISTER_TRIP, ts: formatMinutesAgo(30) }] }],
  [
    ['likely overheating', 'possible low_water'],
    TRIP,
    { unit: { tempC: 80 }, level: createChange(101, 100.3) },
  ],
  [[], TRIP, { commands: [createCommand('start', { unitId: 'u2' })] }],
  [
    ['likely heavy_rain', 'likely inflow_above_capacity'],
    HIGH_LEVEL,
    { rainMm: 60, level: RISING, output: createChange(980, 980) },
  ],
  [['likely idle_units'], HIGH_LEVEL, { level: RISING, output: createChange(0, 0) }],
  [
    ['likely level_sensor'],
    HIGH_LEVEL,
    { level: RISING, levelStep: createChange(104, 105, 5000), output: createChange(980, 980) },
  ],
  [['likely outflow_above_inflow'], LOW_LEVEL, { level: FALLING }],
  [['possible water_loss'], LOW_LEVEL, { level: FALLING, output: createChange(0, 0) }],
  [['likely unit_tripped'], LOW_OUTPUT, { events: [TRIP], flow: createChange(3, 1) }],
  [
    [],
    LOW_OUTPUT,
    { events: [{ ...TRIP, ts: formatMinutesAgo(90), clearedAt: formatMinutesAgo(60) }] },
  ],
  [['likely output_command'], LOW_OUTPUT, { commands: [createCommand('stop')] }],
  [['likely low_water'], LOW_OUTPUT, { level: FALLING }],
  [['possible intake_blocked'], LOW_OUTPUT, { flow: createChange(3, 2) }],
  [['possible efficiency_loss'], LOW_OUTPUT, { sister: { waterUseChangePct: 12 } }],
  [
    ['likely storage_discharged', 'possible no_surplus'],
    LOW_CHARGE,
    { charge: createChange(40, 9), output: createChange(50, 50) },
  ],
  [
    ['likely charge_reading'],
    LOW_CHARGE,
    { charge: createChange(40, 9), chargeStep: createChange(40, 9, 5000) },
  ],
  [['likely storage_refused'], LOW_CHARGE, { commands: [FAILED_CHARGE, FAILED_CHARGE] }],
  [['likely fleet_outage'], { ...OFFLINE, parameters: { fleetWide: true } }, {}],
  [
    ['likely link_failure', 'possible unstable_link'],
    OFFLINE,
    { bufferedSampleCount: 40, events: [OUTAGE, OUTAGE] },
  ],
  [
    ['likely site_power_loss', 'possible storm_damage'],
    OFFLINE,
    { events: [TRIP], output: createChange(700, 0), rainMm: 45 },
  ],
])('case %# ranks %j', (expected, event, changes) => {
  expect(listCauses(event, changes)).toEqual(expected);
});
