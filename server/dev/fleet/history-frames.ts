import type { BufferedFrame } from '../../gateway/store/frame-buffer.js';
import type { GatewayStore } from '../../gateway/store/gateway-store.js';
import type { PlantState } from '../plant/plant-model.js';
import { measurePlant } from '../plant/plant-values.js';
import type { Simulation } from '../plant/simulated-plant.js';
import { simulateHistory } from './history.js';

/** The simulation is deterministic, so these values define every frame of a plant's history. */
export interface InitialHistory {
  startState: PlantState;
  endTime: number;
  frameCount: number;
}

/** Advances `simulation` to `endTime`. */
export function runInitialHistory(simulation: Simulation, endTime: number): InitialHistory {
  const history = { startState: simulation.state, endTime, frameCount: 0 };
  for (const state of simulateHistory(simulation, endTime)) {
    simulation.state = state;
    history.frameCount++;
  }
  return history;
}

/**
 * Presents the history as sequences 1 to `frameCount` of a gateway's buffer, generated as the
 * backfill reads them. Writing a year of frames to the buffer first would delay the start.
 */
export function prependHistory(
  frames: GatewayStore['frames'],
  simulation: Simulation,
  { startState, endTime, frameCount }: InitialHistory,
): GatewayStore['frames'] {
  const createIterator = () => simulateHistory({ ...simulation, state: startState }, endTime);
  let iterator = createIterator();
  let iteratorSequence = 0;

  function listHistoryFrames(afterSequence: number, limit: number): BufferedFrame[] {
    if (iteratorSequence > afterSequence) {
      iterator = createIterator();
      iteratorSequence = 0;
    }
    const historyFrames: BufferedFrame[] = [];
    while (historyFrames.length < limit) {
      const next = iterator.next();
      if (next.done) break;
      if (++iteratorSequence <= afterSequence) continue;
      const valuesJson = JSON.stringify(measurePlant(next.value));
      historyFrames.push({ sequence: iteratorSequence, ts: next.value.time, valuesJson });
    }
    return historyFrames;
  }

  return {
    ...frames,
    append: (ts, values) => frames.append(ts, values) + frameCount,
    getLastSequence: () => frames.getLastSequence() + frameCount,
    deleteThrough: sequence => frames.deleteThrough(sequence - frameCount),
    markRejected: (first, last) => frames.markRejected(first - frameCount, last - frameCount),
    shiftTimes: (sequence, correctionMs) => frames.shiftTimes(sequence - frameCount, correctionMs),
    listAfter(sequence, limit) {
      if (sequence < frameCount) return listHistoryFrames(sequence, limit);
      return frames
        .listAfter(sequence - frameCount, limit)
        .map(frame => ({ ...frame, sequence: frame.sequence + frameCount }));
    },
  };
}
