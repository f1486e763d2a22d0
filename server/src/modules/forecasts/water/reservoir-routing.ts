import { HOUR_MS, SECOND_MS } from '../../../time/durations.js';
import type { ModeSettings } from '../../modes/control/plant.js';
import type { Weir } from './plant-hydraulics.js';

export interface RoutedPlant {
  settings: ModeSettings;
  levelMax: number;
  reservoirAreaM2: number;
  waterM3PerKwh: number;
  /** Without one, whatever would lift the level above `levelMax` is spilled. */
  weir: Weir | null;
  /** The rated power of the units that the mode may use. */
  availableKw: number;
  /** The present output of the other units, and in mode `manual` of all. It is assumed to stay. */
  fixedKw: number;
}

export interface InflowStep {
  durationMs: number;
  inflowM3s: number;
}

interface RoutedStep {
  /** At the end of the step. */
  levelM: number;
  kwh: number;
  spillM3: number;
}

const BISECTION_COUNT = 32;

/** Passes the inflow through the reservoir, which the units draw from as their mode directs. */
export function routeInflow(
  plant: RoutedPlant,
  startLevelM: number,
  steps: InflowStep[],
): RoutedStep[] {
  let levelM = startLevelM;
  return steps.map(step => {
    const result = routeStep(plant, levelM, step);
    levelM = result.levelM;
    return result;
  });
}

/** Implicit Euler, which is stable however small the reservoir is against its flow. */
function routeStep(plant: RoutedPlant, startLevelM: number, step: InflowStep): RoutedStep {
  const { reservoirAreaM2, waterM3PerKwh, weir, levelMax } = plant;
  const durationS = step.durationMs / SECOND_MS;
  const inflowM3 = step.inflowM3s * durationS;
  const getOutflowM3 = (levelM: number) => inflowM3 - (levelM - startLevelM) * reservoirAreaM2;
  const getDemandM3 = (levelM: number) =>
    (getOutputKw(plant, levelM) * waterM3PerKwh * step.durationMs) / HOUR_MS;

  let lowerM = Math.min(startLevelM, plant.settings.levelMin, weir?.crestLevelM ?? Infinity);
  let upperM = startLevelM + inflowM3 / reservoirAreaM2;
  if (!weir) upperM = Math.min(upperM, Math.max(levelMax, startLevelM));
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const levelM = (lowerM + upperM) / 2;
    const releasedM3 = getDemandM3(levelM) + getSpillM3s(weir, levelM) * durationS;
    if (releasedM3 > getOutflowM3(levelM)) upperM = levelM;
    else lowerM = levelM;
  }
  // At a level where the units stop, they take what flows in and not their whole demand.
  const outflowM3 = Math.max(0, getOutflowM3(upperM));
  const weirM3 = getSpillM3s(weir, upperM) * durationS;
  const turbineM3 = Math.min(getDemandM3(upperM), Math.max(0, outflowM3 - weirM3));
  return { levelM: upperM, kwh: turbineM3 / waterM3PerKwh, spillM3: outflowM3 - turbineM3 };
}

function getSpillM3s(weir: Weir | null, levelM: number): number {
  return weir ? weir.coefficient * Math.max(0, levelM - weir.crestLevelM) ** 1.5 : 0;
}

/** The modes' output averaged over an hour: without start levels, minimum loads and the storage. */
function getOutputKw({ settings, availableKw, fixedKw }: RoutedPlant, levelM: number): number {
  const { mode, targetKw, levelMin, stopLevelM, fullLevelM } = settings;
  if (levelM <= levelMin) return 0;
  const fraction = Math.min(1, Math.max(0, (levelM - stopLevelM) / (fullLevelM - stopLevelM)));
  const remainingTargetKw = Math.max(0, targetKw - fixedKw);
  switch (mode) {
    case 'manual':
      return fixedKw;
    case 'coordinated':
      return fixedKw + Math.min(availableKw, remainingTargetKw);
    case 'auto_level':
      return fixedKw + fraction * availableKw;
    case 'storage_priority':
      return fixedKw + Math.min(fraction * availableKw, remainingTargetKw);
  }
}
