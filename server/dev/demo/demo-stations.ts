import type { StationSite } from '../fleet/claim-plant.js';
import type { PlantDesign } from '../plant/plant-model.js';

export interface DemoStation {
  serial: string;
  site: StationSite & { catchmentAreaKm2: number };
  design: PlantDesign;
}

function declareUnits(ratingsKw: number[], minLoadFraction = 0): PlantDesign['units'] {
  return ratingsKw.map((ratedKw, index) => ({
    key: `u${index + 1}`,
    name: `Unit ${index + 1}`,
    ratedKw,
    minKw: ratedKw * minLoadFraction,
  }));
}

export const ONLINE_DEMO_STATIONS: DemoStation[] = [
  {
    serial: 'DEMO00000001',
    site: {
      name: 'Bamboo Creek',
      lat: 27.97,
      lon: 119.63,
      timeZone: 'Asia/Shanghai',
      catchmentAreaKm2: 135,
    },
    design: {
      units: declareUnits([500, 500, 320]),
      storage: { capacityKwh: 1200, maxChargeKw: 300, maxDischargeKw: 300 },
      netHeadM: 28,
      reservoirAreaM2: 62_000,
      levelMin: 100,
      levelMax: 104,
    },
  },
  {
    serial: 'DEMO00000002',
    site: {
      name: 'Dragon Gorge',
      lat: 25.43,
      lon: 98.92,
      timeZone: 'Asia/Shanghai',
      catchmentAreaKm2: 170,
    },
    design: {
      units: declareUnits([1250, 1250, 800, 800], 0.2),
      storage: null,
      netHeadM: 74,
      reservoirAreaM2: 88_000,
      levelMin: 1286,
      levelMax: 1292,
    },
  },
  {
    serial: 'DEMO00000003',
    site: {
      name: 'Mühlbach Weir',
      lat: 47.58,
      lon: 11.27,
      timeZone: 'Europe/Berlin',
      catchmentAreaKm2: 70,
    },
    design: {
      units: declareUnits([250]),
      storage: { capacityKwh: 400, maxChargeKw: 100, maxDischargeKw: 100 },
      netHeadM: 9,
      reservoirAreaM2: 30_000,
      levelMin: 771,
      levelMax: 774,
    },
  },
];

export const OFFLINE_DEMO_STATION: DemoStation = {
  serial: 'DEMO00000004',
  site: {
    name: 'Seti Khola',
    lat: 28.31,
    lon: 83.96,
    timeZone: 'Asia/Kathmandu',
    catchmentAreaKm2: 42,
  },
  design: {
    units: declareUnits([400, 400]),
    storage: null,
    netHeadM: 52,
    reservoirAreaM2: 24_000,
    levelMin: 1040,
    levelMax: 1043.5,
  },
};
