import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openGatewayStore } from '../../gateway/store/gateway-store.js';
import { DAY_MS } from '../../src/time/durations.js';
import { TEST_DESIGN } from '../../test/gateway-harness.js';
import { createTemporaryDirectory } from '../../test/temporary-directory.js';
import { createInitialState } from '../plant/plant-model.js';
import { measurePlant } from '../plant/plant-values.js';
import { prependHistory, runInitialHistory } from './history-frames.js';

test('serves the history from any sequence, followed by the buffered frames', () => {
  const store = openGatewayStore(join(createTemporaryDirectory(), 'gateway.sqlite'));
  onTestFinished(store.close);
  const simulation = {
    design: TEST_DESIGN,
    river: { kind: 'synthetic', coordinates: { lat: 28, lon: 120 }, catchmentAreaKm2: 100 },
    state: createInitialState(TEST_DESIGN, 0),
  };
  const frames = prependHistory(store.frames, simulation, runInitialHistory(simulation, DAY_MS));
  const finalValues = measurePlant(simulation.state);
  expect(frames.append(DAY_MS + 5000, finalValues)).toBe(290);

  const historyFrames = frames.listAfter(0, 500);
  expect(JSON.parse(historyFrames.at(-1).valuesJson)).toEqual(finalValues);
  expect(frames.listAfter(100, 2)).toEqual(historyFrames.slice(100, 102));
  frames.deleteThrough(289);
  expect(frames.listAfter(289, 500)).toMatchObject([{ sequence: 290, ts: DAY_MS + 5000 }]);
});
