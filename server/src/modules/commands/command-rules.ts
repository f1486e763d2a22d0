import { ProblemError } from '../../http/problem.js';
import { SECOND_MS } from '../../time/durations.js';
import type { LiveStorage, LiveUnit } from '../live/live-station.js';
import { OFFLINE_AFTER_MS } from '../live/live-values.js';
import type { StorageSystemRow, UnitRow } from '../stations/tables.js';
import type { CommandRow, UNIT_ACTIONS } from './tables.js';

export type UnitAction = (typeof UNIT_ACTIONS)[number];

/** From creation. The gateway refuses the command after the same time. */
export const ACK_TIMEOUT_MS = 30 * SECOND_MS;
/** From the ack. */
const RESULT_TIMEOUT_MS = 300 * SECOND_MS;

/** Absorbs the rounding of a percentage that was computed from exactly `minKw`. */
const OUTPUT_TOLERANCE_KW = 1e-6;

export function getTimeoutAt({
  createdAt,
  ackedAt,
}: Pick<CommandRow, 'createdAt' | 'ackedAt'>): number {
  return ackedAt === null ? createdAt + ACK_TIMEOUT_MS : ackedAt + RESULT_TIMEOUT_MS;
}

export function assertUnitAccepts(
  unit: UnitRow,
  liveUnit: LiveUnit | undefined,
  action: UnitAction,
): void {
  const values = { unitId: unit.id, unitName: unit.name };
  if (!liveUnit || liveUnit.state === 'offline') {
    throw new ProblemError('unit_offline', `Unit ${unit.id} is offline`, values);
  }
  // The server never withholds a Stop from a unit that it can reach.
  if (action === 'stop') return;
  if (liveUnit.controlMode === 'local') {
    throw new ProblemError(
      'unit_in_local_control',
      `Unit ${unit.id} has controlMode "local"`,
      values,
    );
  }
  if (liveUnit.state === 'fault') {
    throw new ProblemError('unit_in_fault', `Unit ${unit.id} is in fault`, values);
  }
  if (action === 'set_output' && liveUnit.state !== 'running') {
    throw new ProblemError(
      'unit_not_running',
      `set_output needs state "running", but unit ${unit.id} is "${liveUnit.state}"`,
      { ...values, state: liveUnit.state },
    );
  }
}

/** The output that the command asks for. Without `valuePct` it is the last one, else rated power. */
export function resolveOutputPct(unit: UnitRow, valuePct: number | null | undefined): number {
  const minPct = (unit.minKw * 100) / unit.ratedKw;
  // The gateway may have raised minKw since the last output, which must not block every Start.
  if (valuePct == null) return Math.max(unit.lastOutputPct ?? 100, minPct);
  if (!(valuePct >= 0 && valuePct <= 100)) {
    throw new ProblemError('validation_failed', `valuePct ${valuePct} is not between 0 and 100`);
  }
  if ((valuePct * unit.ratedKw) / 100 < unit.minKw - OUTPUT_TOLERANCE_KW) {
    throw new ProblemError(
      'output_below_minimum',
      `valuePct ${valuePct} of ${unit.ratedKw} kW is below the unit's minKw of ${unit.minKw}`,
      { minKw: unit.minKw, minPct: Math.ceil(minPct) },
    );
  }
  return valuePct;
}

export function assertStorageAccepts(
  storage: StorageSystemRow | undefined,
  liveStorage: LiveStorage | null,
  powerKw: number,
  now: number,
): void {
  const isOnline = now - (liveStorage?.updatedAt ?? 0) < OFFLINE_AFTER_MS;
  if (!storage || !isOnline || (liveStorage?.state === 'fault' && powerKw !== 0)) {
    throw new ProblemError('storage_unavailable', 'The storage is absent, offline or in fault');
  }
  const { maxChargeKw, maxDischargeKw } = storage;
  if (!(powerKw >= -maxDischargeKw && powerKw <= maxChargeKw)) {
    throw new ProblemError(
      'validation_failed',
      `powerKw ${powerKw} is not between -${maxDischargeKw} and ${maxChargeKw}`,
    );
  }
}
