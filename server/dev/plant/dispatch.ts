import { DAY_MS } from '../../src/time/durations.js';
import { clamp, getDesignFlowM3s } from './physics.js';
import { type PlantDesign, type PlantState, startUnit, stopUnit } from './plant-model.js';

const TARGET_LEVEL_FRACTION = 0.62;
const MIN_LOAD_FRACTION = 0.15;

/** How the plant is operated in generated history: follow the inflow and favour the evening peak. */
export function dispatchPlant(
  design: PlantDesign,
  state: PlantState,
  inflowM3s: number,
  utcOffsetMs: number,
): PlantState {
  const localHour = (((state.time + utcOffsetMs) % DAY_MS) / DAY_MS) * 24;
  const demand = Math.cos((2 * Math.PI * (localHour - 17)) / 24);
  const levelFraction = (state.levelM - design.levelMin) / (design.levelMax - design.levelMin);
  const loadFraction = clamp(
    (inflowM3s / getDesignFlowM3s(design)) * (1 + 0.2 * demand) +
      1.2 * (levelFraction - TARGET_LEVEL_FRACTION),
    0,
    0.97,
  );
  const targetKw = loadFraction * design.units.reduce((sum, unit) => sum + unit.ratedKw, 0);

  // The fewest units that cover the target share it in proportion to their ratings.
  let committedKw = 0;
  const committedUnits = state.units.filter(({ state: unitState, declaration }) => {
    const thresholdKw = committedKw + declaration.ratedKw * MIN_LOAD_FRACTION;
    if (unitState === 'fault' || targetKw < thresholdKw) return false;
    committedKw += declaration.ratedKw;
    return true;
  });
  const unitLoad = Math.min(0.98, targetKw / committedKw);
  const units = state.units.map(unit => {
    const { ratedKw, minKw } = unit.declaration;
    if (!committedUnits.includes(unit)) return stopUnit(unit);
    return startUnit(unit, Math.max(minKw ?? 0, ratedKw * unitLoad));
  });

  if (!design.storage || !state.storage) return { ...state, units };
  const targetSocPct = 58 - 28 * Math.sin((2 * Math.PI * (localHour - 17)) / 24);
  const setpointKw = clamp(
    ((targetSocPct - state.storage.socPct) / 100) * design.storage.capacityKwh,
    -design.storage.maxDischargeKw,
    design.storage.maxChargeKw,
  );
  return { ...state, units, storage: { ...state.storage, setpointKw } };
}
