import type { Schemas, Station, Unit } from '../../api/types';
import type { IconName } from '../../components/Icon';
import { sumReadings } from '../../format/sumReadings';
import type { Tone } from '../../theme/tokens';

const LOW_CHARGE_PCT = 10;
const BATTERY_ICONS = [
  'battery-empty',
  'battery-quarter',
  'battery-half',
  'battery-three-quarters',
  'battery-full',
] as const;

export function getBatteryIcon(socPct: number | null): IconName {
  return BATTERY_ICONS[Math.round((socPct ?? 0) / 25)] ?? 'battery-full';
}

export function getStorageTone({ state, socPct }: Schemas['StorageSystem'], isLive: boolean): Tone {
  if (!isLive || state === null) return 'neutral';
  if (state === 'fault') return 'critical';
  return socPct !== null && socPct < LOW_CHARGE_PCT ? 'warning' : 'storage';
}

/** The units' output minus what charges the storage. Negative when the storage draws from the grid. */
export function getGridPowerKw({ totalKw, storage }: Station): number | null {
  if (totalKw === null || !storage) return totalKw;
  return storage.powerKw === null ? null : totalKw - storage.powerKw;
}

export function getTotalFlowM3s({ units }: Station): number | null {
  return sumReadings(units.filter(unit => unit.state !== 'offline').map(unit => unit.flowM3s));
}

export function isPassingWater({ state, flowM3s, kw }: Unit): boolean {
  return state !== 'offline' && (flowM3s ?? kw ?? 0) > 0;
}

export function isGenerating({ state, kw }: Unit): boolean {
  return state !== 'offline' && (kw ?? 0) > 0;
}

/** 0 at `levelMin` and 1 at `levelMax`; beyond a limit it leaves that range. */
export function getLevelFraction({ levelM, levelMin, levelMax }: Station): number | null {
  return levelM === null ? null : (levelM - levelMin) / (levelMax - levelMin);
}
