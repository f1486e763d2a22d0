export const UNIT_STATES = [
  'stopped',
  'starting',
  'running',
  'stopping',
  'fault',
  'offline',
] as const;
export const CONTROL_MODES = ['remote', 'local'] as const;
export const STORAGE_STATES = ['idle', 'charging', 'discharging', 'fault'] as const;

export type UnitState = (typeof UNIT_STATES)[number];
export type ControlMode = (typeof CONTROL_MODES)[number];
export type StorageState = (typeof STORAGE_STATES)[number];

/** An offline unit keeps its last measurements. */
export interface LiveUnit {
  id: string;
  key: string;
  state: UnitState;
  controlMode: ControlMode | null;
  kw: number | null;
  flowM3s: number | null;
  tempC: number | null;
  /** When the server last received a value of this unit. */
  updatedAt: number | null;
}

export interface LiveStorage {
  state: StorageState | null;
  socPct: number | null;
  powerKw: number | null;
  updatedAt: number | null;
}

/** Each frame updates this object in place: read it, and copy whatever must outlive the call. */
export interface LiveStation {
  id: string;
  online: boolean;
  lastSeenAt: number | null;
  /** The sum over the units that are not offline; null when none of them reports power. */
  totalKw: number | null;
  levelM: number | null;
  /** When `levelM` was last not null. */
  levelUpdatedAt: number | null;
  spillM3s: number | null;
  rainTotalMm: number | null;
  units: LiveUnit[];
  /** Null until the gateway has reported storage values. */
  storage: LiveStorage | null;
}
