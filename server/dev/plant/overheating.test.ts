import { expect, test } from 'vitest';
import { createTestStation } from '../../test/test-gateway.js';
import { startTestServer } from '../../test/test-server.js';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations.js';
import { ONLINE_DEMO_STATIONS } from '../demo/demo-stations.js';
import { simulateHistory } from '../fleet/history.js';
import { createInitialState } from './plant-model.js';
import { measurePlant } from './plant-values.js';
import { createSimulatedPlant, DEFAULT_SWITCHES } from './simulated-plant.js';

const HISTORY_MS = 14 * DAY_MS;
const RULE = { metric: 'temp', op: 'gt', threshold: 70, durationS: 0, level: 'critical' };

test.for([
  ['winter', '2026-01-10T04:00:00Z'],
  ['summer', '2026-06-01T04:00:00Z'],
])(
  'a slow overheating in %s raises the early warning before a 70 °C rule',
  { timeout: 180_000 },
  async ([, startTime], { annotate }) => {
    const server = await startTestServer({ startTime });
    const { design, site } = ONLINE_DEMO_STATIONS[0];
    const { operator, gateway, station } = await createTestStation(server, { units: design.units });
    await operator.post(`/stations/${station.id}/alarm-rules`, RULE);
    const startedAt = server.clock.now();
    const simulation = {
      design,
      river: { kind: 'synthetic', coordinates: site, catchmentAreaKm2: site.catchmentAreaKm2 },
      state: createInitialState(design, startedAt - HISTORY_MS),
      switches: DEFAULT_SWITCHES,
    };
    const createValues = state => ({ ...measurePlant(state), storage: undefined, ts: state.time });

    const history = [...simulateHistory(simulation, startedAt)];
    simulation.state = history.at(-1);
    while (history.length > 0) {
      await gateway.sendBackfill(
        history.splice(0, 250).map(state => gateway.createFrame(createValues(state))),
      );
    }
    createSimulatedPlant(simulation, server.clock).applySwitches({
      units: { u1: { overheatingCPerDay: 3 } },
    });

    const findEvent = async code =>
      (
        await operator.get(`/stations/${station.id}/events?unitId=${station.units[0].id}`)
      ).body.items.findLast(event => event.code === code);
    for (const state of simulateHistory(simulation, startedAt + 20 * DAY_MS)) {
      const isAboveLimit = state.units[0].tempC > RULE.threshold + 0.1;
      if (!isAboveLimit && state.time % (30 * MINUTE_MS) !== 0) continue;
      server.clock.advance(state.time - server.clock.now());
      await gateway.sendFrame(createValues(state));
      if (isAboveLimit) break;
    }

    const warning = await findEvent('temperature_above_normal');
    const leadDays =
      (Date.parse((await findEvent('rule_triggered')).ts) - Date.parse(warning.ts)) / DAY_MS;
    await annotate(`Lead time: ${leadDays.toFixed(1)} days`);
    expect(warning).toMatchObject({ active: true, parameters: { backfilled: false } });
    expect(Date.parse(warning.ts)).toBeGreaterThan(startedAt);
    expect(leadDays).toBeGreaterThan(0.5);
  },
);
