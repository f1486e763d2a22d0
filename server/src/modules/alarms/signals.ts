import type { LiveStation, LiveUnit } from '../live/live-station.js';
import type { Condition } from './conditions.js';
import type { EnergyTotals } from './energy-window.js';

/** The signals that one frame cannot give. Null when unknown. */
export interface WindowTotals {
  hourlyRainMm: number | null;
  energy: EnergyTotals | null;
}

/** The condition's value in the station's latest frame; null when that frame lacks it. */
export function readSignal(
  { definition, unit }: Condition,
  station: LiveStation,
  { hourlyRainMm, energy }: WindowTotals,
): number | null {
  if (unit && !isInLatestFrame(unit, station)) return null;
  switch (definition.signal) {
    case 'temp':
      return unit && unit.tempC;
    case 'kw':
      return unit ? unit.kw : sumUnitValues(station, 'kw');
    case 'kwh':
      return (unit ? energy?.kwhByUnitId.get(unit.id) : energy?.stationKwh) ?? null;
    case 'flow':
      return unit ? unit.flowM3s : sumUnitValues(station, 'flowM3s');
    case 'level':
      return station.levelM;
    case 'soc':
      return station.storage?.socPct ?? null;
    case 'rain_mm':
      return hourlyRainMm;
    case 'fault':
      return !unit || unit.state === 'offline' ? null : Number(unit.state === 'fault');
  }
}

/** A unit that a frame leaves out keeps its older values. */
function isInLatestFrame(unit: LiveUnit, station: LiveStation): boolean {
  return unit.updatedAt === station.lastSeenAt;
}

/** As on the dashboard, an offline unit leaves the total. */
function sumUnitValues(station: LiveStation, field: 'kw' | 'flowM3s'): number | null {
  const { units } = station;
  if (!units.some(unit => isInLatestFrame(unit, station))) return null;
  let total: number | null = null;
  for (const unit of units) {
    const value = unit[field];
    if (unit.state !== 'offline' && value !== null) total = (total ?? 0) + value;
  }
  return total;
}
