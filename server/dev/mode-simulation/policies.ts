import { trackCommand } from '../../src/modules/modes/control/command-tracking.js';
import { createController } from '../../src/modules/modes/control/controller-state.js';
import {
  type LiveValues,
  observeFrame,
  stepController,
} from '../../src/modules/modes/control/controller.js';
import type { PlannedCommand } from '../../src/modules/modes/control/planner.js';
import { resolveLevelSettings } from '../../src/modules/stations/level-settings.js';
import type { PlantDesign, PlantState } from '../plant/plant-model.js';
import { measurePlant } from '../plant/plant-values.js';
import type { ControlPolicy } from './closed-loop.js';

/** The production controller in mode `auto_level`. Each command is done by the next frame. */
export function createAutoLevelPolicy(design: PlantDesign): ControlPolicy {
  const levels = resolveLevelSettings({ ...design, levelSettings: null });
  const controller = createController({
    settings: { mode: 'auto_level', targetKw: 0, levelMin: design.levelMin, ...levels },
    units: design.units.map(({ key, ratedKw, minKw }) => ({
      id: key,
      ratedKw,
      minKw: minKw ?? 0,
      exclusionReason: null,
    })),
    storage: null,
  });
  let openCommands: PlannedCommand[] = [];

  return state => {
    for (const command of openCommands) {
      const result = { origin: 'mode', status: 'done', failureCode: null } as const;
      const defaults = { unitId: null, valuePct: null, powerKw: null };
      trackCommand(controller, { ...defaults, ...command, ...result }, state.time);
    }
    const live = toLiveValues(state);
    observeFrame(controller, live, state.time);
    openCommands = stepController(controller, live, state.time).plan.commands;
    return openCommands;
  };
}

/** A float switch: every unit at rated power from the default start level down to the stop level. */
export function createOnOffPolicy(design: PlantDesign): ControlPolicy {
  const { startLevelM, stopLevelM } = resolveLevelSettings({ ...design, levelSettings: null });
  return ({ levelM, units }) =>
    units.flatMap(({ state, declaration: { key: unitId } }): PlannedCommand[] => {
      if (state === 'stopped' && levelM >= startLevelM) {
        return [{ action: 'start', unitId, valuePct: 100 }];
      }
      const shouldStop = state === 'running' && levelM <= stopLevelM;
      return shouldStop ? [{ action: 'stop', unitId, supersede: false }] : [];
    });
}

function toLiveValues(state: PlantState): LiveValues {
  const { units, levelM } = measurePlant(state);
  return {
    units: units.map(({ key, state: unitState, controlMode, kw, flowM3s, tempC }) => ({
      id: key,
      key,
      state: unitState ?? 'offline',
      controlMode,
      kw,
      flowM3s,
      tempC,
      updatedAt: state.time,
    })),
    storage: null,
    levelM,
    levelUpdatedAt: state.time,
  };
}
