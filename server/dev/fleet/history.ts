import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time/durations.js';
import { dispatchPlant } from '../plant/dispatch.js';
import { stepPlant } from '../plant/physics.js';
import type { PlantState } from '../plant/plant-model.js';
import { createEnvironmentSource } from '../plant/river.js';
import type { Simulation } from '../plant/simulated-plant.js';

/** The longest interval between frames that leaves a day complete. */
const HISTORY_STEP_MS = 5 * MINUTE_MS;
const DISPATCH_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Yields the plant's state at each 5-minute boundary from its current time through `endTime`.
 * Over a period shorter than an hour, such as a restart, the units hold their outputs.
 */
export function* simulateHistory(
  { design, river, state: initialState }: Simulation,
  endTime: number,
): Generator<PlantState> {
  const getEnvironment = createEnvironmentSource(river);
  const solarOffsetMs = river.kind === 'synthetic' ? (river.coordinates.lon / 360) * DAY_MS : 0;
  const isDispatched = endTime - initialState.time > HOUR_MS;
  let state = initialState;
  const firstTime = Math.ceil(state.time / HISTORY_STEP_MS) * HISTORY_STEP_MS;
  for (let time = firstTime; time <= endTime; time += HISTORY_STEP_MS) {
    const environment = getEnvironment((state.time + time) / 2);
    if (isDispatched && state.time % DISPATCH_INTERVAL_MS === 0) {
      state = dispatchPlant(design, state, environment.inflowM3s, solarOffsetMs);
    }
    state = stepPlant(design, state, environment, time);
    yield state;
  }
}
