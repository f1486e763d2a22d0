import type { PlantStorage } from './plant.js';

const CHARGE_LIMIT_PCT = 95;
const CHARGE_RESUME_PCT = 90;
const DISCHARGE_LIMIT_PCT = 15;

export function isStorageFull(socPct: number, wasFull: boolean): boolean {
  return socPct >= CHARGE_LIMIT_PCT || (wasFull && socPct > CHARGE_RESUME_PCT);
}

export function getChargeLimitKw(storage: PlantStorage | null): number {
  if (!storage?.isUsable || storage.socPct === null) return 0;
  return isStorageFull(storage.socPct, storage.isFull) ? 0 : storage.maxChargeKw;
}

function getDischargeLimitKw({ isUsable, socPct, maxDischargeKw }: PlantStorage): number {
  return isUsable && socPct !== null && socPct > DISCHARGE_LIMIT_PCT ? maxDischargeKw : 0;
}

/** The power, positive when charging, that brings the export closest to `exportLimitKw`. */
export function getStoragePowerKw(
  storage: PlantStorage | null,
  outputKw: number,
  exportLimitKw: number,
): number {
  if (!storage) return 0;
  const excessKw = outputKw - exportLimitKw;
  if (excessKw >= 0) return Math.min(excessKw, getChargeLimitKw(storage));
  return 0 - Math.min(-excessKw, getDischargeLimitKw(storage));
}
