import { computeQuantile } from '../statistics/summary.js';
import {
  type Catchment,
  type CatchmentDay,
  createCatchmentSeries,
  toFlowM3s,
} from './catchment-series.js';
import {
  applyLeadCorrection,
  createForecastInput,
  fitLeadCorrection,
  type LeadCorrection,
} from './lead-correction.js';
import {
  type CalibrationObjective,
  calibrateRunoff,
  type RunoffParameters,
  simulateRunoff,
} from './runoff-model.js';

/** Plain data, so that it can be stored as JSON and passed between threads. */
export interface InflowModel {
  catchment: Catchment;
  runoffParameters: RunoffParameters[];
  corrections: LeadCorrection[];
  /** The 99th percentile of the calibration period's daily flow. */
  floodFlowM3s: number;
}

export interface InflowForecast {
  flowM3s: number;
  lowerM3s: number;
  upperM3s: number;
  isFloodLikely: boolean;
}

/** `issueDay` is an index into the days. Null when the flow on it, or the rain after it, is unknown. */
export type ForecastInflow = (issueDay: number, leadDays: number) => InflowForecast | null;

/** The last complete day is yesterday, so today and the next six days are leads 1 to 7. */
export const LEAD_DAYS = [1, 2, 3, 4, 5, 6, 7];
/** The fewest forecast cases, after the warm-up, on which a lead time is fitted. */
const MIN_CASE_COUNT = 90;

/** One simulation follows day-to-day changes in high flows, the other the whole range of flows. */
const OBJECTIVES: CalibrationObjective[] = [
  { transformFlow: flowMm => flowMm, errorPersistence: 0.8 },
  { transformFlow: Math.sqrt, errorPersistence: 0 },
];
const MAX_WARM_UP_DAYS = 365;
const WARM_UP_FRACTION = 0.2;
/** Both are multiples of the expected absolute error. */
const BAND_HALF_WIDTH = 2;
const FLOOD_MARGIN = 0.9;

/** `days` must be consecutive, oldest first. Null when they hold too few cases, or no flow at all. */
export function calibrateInflowModel(
  days: CatchmentDay[],
  catchment: Catchment,
): InflowModel | null {
  const warmUpDayCount = Math.min(MAX_WARM_UP_DAYS, Math.ceil(days.length * WARM_UP_FRACTION));
  const flowsM3s = days.slice(warmUpDayCount).flatMap(day => day.flowM3s ?? []);
  const floodFlowM3s = computeQuantile(flowsM3s, 0.99);
  if (flowsM3s.length < MIN_CASE_COUNT || floodFlowM3s <= 0) return null;

  const series = createCatchmentSeries(days, catchment);
  const runoffParameters = OBJECTIVES.map(objective =>
    calibrateRunoff(series, warmUpDayCount, objective),
  );
  const simulations = runoffParameters.map(parameters => simulateRunoff(series, parameters));
  const issueDays = [...days.keys()].slice(warmUpDayCount);

  const corrections: LeadCorrection[] = [];
  for (const leadDays of LEAD_DAYS) {
    const cases = issueDays.flatMap(issueDay => {
      const input = createForecastInput(series, simulations, issueDay, leadDays);
      const observedFlowMm = series.flowMm[issueDay + leadDays];
      return input && observedFlowMm != null ? { ...input, observedFlowMm } : [];
    });
    if (cases.length < MIN_CASE_COUNT) return null;
    corrections.push(fitLeadCorrection(cases, leadDays));
  }
  return { catchment, runoffParameters, corrections, floodFlowM3s };
}

/** `days` must be consecutive, with the weather forecast as its last days. Begin a year early, to fill the stores. */
export function createInflowForecaster(model: InflowModel, days: CatchmentDay[]): ForecastInflow {
  const series = createCatchmentSeries(days, model.catchment);
  const simulations = model.runoffParameters.map(parameters => simulateRunoff(series, parameters));
  return (issueDay, leadDays) => {
    const correction = model.corrections.find(candidate => candidate.leadDays === leadDays);
    const input = createForecastInput(series, simulations, issueDay, leadDays);
    if (!correction || !input) return null;
    const { flowMm, expectedErrorMm } = applyLeadCorrection(correction, input);
    const flowM3s = toFlowM3s(flowMm, model.catchment);
    const expectedErrorM3s = toFlowM3s(expectedErrorMm, model.catchment);
    return {
      flowM3s,
      lowerM3s: Math.max(0, flowM3s - BAND_HALF_WIDTH * expectedErrorM3s),
      upperM3s: flowM3s + BAND_HALF_WIDTH * expectedErrorM3s,
      isFloodLikely: flowM3s + FLOOD_MARGIN * expectedErrorM3s > model.floodFlowM3s,
    };
  };
}
