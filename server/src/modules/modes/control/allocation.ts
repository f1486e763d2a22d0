import { DEADBAND_FRACTION } from './plant.js';

export interface Candidate {
  id: string;
  ratedKw: number;
  minKw: number;
  isActive: boolean;
  /** Gets at least `minKw`, even when that exceeds the target. */
  mustRun: boolean;
}

/** Fills `targetKw` in the order of `candidates`. Returns the output of each unit that runs, by id. */
export function allocateOutput(targetKw: number, candidates: Candidate[]): Map<string, number> {
  const selectedUnits = selectUnits(targetKw, candidates);
  const outputsKw = new Map<string, number>();
  // Reserving every minimum first makes a unit give way to the one after it.
  let remainingKw = Math.max(0, targetKw - sumMinimumKw(selectedUnits));
  for (const { id, ratedKw, minKw } of selectedUnits) {
    const outputKw = Math.min(ratedKw, minKw + remainingKw);
    outputsKw.set(id, outputKw);
    remainingKw = Math.max(0, remainingKw - (outputKw - minKw));
  }
  return outputsKw;
}

function selectUnits(targetKw: number, candidates: Candidate[]): Candidate[] {
  let minimumKw = sumMinimumKw(candidates.filter(unit => unit.mustRun));
  let coveredKw = minimumKw;
  const selectedUnits: Candidate[] = [];
  for (const unit of candidates) {
    if (unit.mustRun) {
      coveredKw += unit.ratedKw - unit.minKw;
    } else {
      const missingKw = targetKw - coveredKw;
      const isNeeded = unit.isActive
        ? missingKw > 0
        : missingKw >= unit.ratedKw * DEADBAND_FRACTION;
      if (!isNeeded || minimumKw + unit.minKw > targetKw) continue;
      minimumKw += unit.minKw;
      coveredKw += unit.ratedKw;
    }
    selectedUnits.push(unit);
  }
  return selectedUnits;
}

function sumMinimumKw(units: Candidate[]): number {
  return units.reduce((sum, unit) => sum + unit.minKw, 0);
}
