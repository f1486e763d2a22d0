import type { PlantDesign } from '../plant/plant-model.js';

/** Two units pass 4.2 m³/s at rated power, and the reservoir holds 12 hours of that flow. */
export const SIMULATION_DESIGN: PlantDesign = {
  units: [1, 2].map(number => ({
    key: `u${number}`,
    name: `Unit ${number}`,
    ratedKw: 500,
    minKw: 150,
  })),
  storage: null,
  netHeadM: 28,
  reservoirAreaM2: 45_000,
  levelMin: 100,
  levelMax: 104,
};
