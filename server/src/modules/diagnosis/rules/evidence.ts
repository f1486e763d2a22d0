// Evidence that several rules cite. Each function returns null without the readings for it.
import type { Command } from '../../commands/schemas.js';
import type { Change, Facts, UnitFacts } from '../facts.js';
import type { Evidence } from '../schemas.js';

/** `unit` completes the names of the values, such as `fromM` and `toM`. */
export function describeChange(
  code: Evidence['code'],
  unit: 'C' | 'M' | 'Pct' | 'Kw' | 'M3s',
  change: Change | null,
): Evidence | null {
  if (!change) return null;
  const { from, to, durationMs } = change;
  return { code, values: { [`from${unit}`]: from, [`to${unit}`]: to, durationMs } };
}

export function describeTemperature(
  code: 'above_normal' | 'near_normal',
  unit: UnitFacts | undefined,
): Evidence | null {
  if (unit?.tempC == null || unit.normalTempC === null) return null;
  const { tempC, normalTempC } = unit;
  return { code, values: { tempC, normalTempC } };
}

export function describeLoad(unit: UnitFacts | undefined): Evidence | null {
  return unit?.loadPct == null ? null : { code: 'load', values: { loadPct: unit.loadPct } };
}

export function describeWaterUse({ name, waterUseChangePct }: UnitFacts): Evidence | null {
  if (waterUseChangePct === null) return null;
  return { code: 'water_use', values: { unitName: name, changePct: waterUseChangePct } };
}

export function describeStationOutput({ output, station }: Facts): Evidence | null {
  if (!output) return null;
  return { code: 'station_output', values: { outputKw: output.to, ratedKw: station.ratedKw } };
}

export function describeLevelChange({ level }: Facts): Evidence | null {
  return describeChange('level_change', 'M', level);
}

export function describeCommand({ units, ts }: Facts, command: Command): Evidence {
  const unitName = units.find(({ id }) => id === command.unitId)?.name ?? '';
  const durationMs = ts - Date.parse(command.createdAt);
  return { code: 'command', values: { action: command.action, unitName, durationMs } };
}
