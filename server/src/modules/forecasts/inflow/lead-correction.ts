// Turns the runoff simulations into a forecast for one lead time, by regression on what the river
// did on the issue day. It reads no flow after the issue day and no weather after the target day.
import { evaluateRegression, fitRegression } from '../statistics/regression.js';
import { computeMean, computeQuantile } from '../statistics/summary.js';
import type { CatchmentSeries } from './catchment-series.js';
import type { RunoffSimulation } from './runoff-model.js';

export interface LeadCorrection {
  leadDays: number;
  /** Predict the change in flow from the issue day to the target day. */
  changeCoefficients: number[];
  /** Predict the absolute error of that forecast. */
  errorCoefficients: number[];
}

interface ForecastInput {
  issueFlowMm: number;
  simulatedFlowMm: number;
  liquidWaterMm: number;
  changeFeatures: number[];
}

interface ForecastCase extends ForecastInput {
  observedFlowMm: number;
}

/** The target day and the two days before it. */
const RAIN_LAGS = [0, 1, 2];
const BIAS_WINDOW_DAYS = 30;
const CHANGE_PENALTY = 0.02;
const ERROR_PENALTY = 0.001;

/** Null when the issue day's flow, or any precipitation from then to the target day, is unknown. */
export function createForecastInput(
  series: CatchmentSeries,
  simulations: RunoffSimulation[],
  issueDay: number,
  leadDays: number,
): ForecastInput | null {
  const targetDay = issueDay + leadDays;
  const issueFlowMm = series.flowMm[issueDay];
  if (issueFlowMm == null || issueDay < 1 || targetDay >= series.hasPrecip.length) return null;
  if (series.hasPrecip.slice(issueDay + 1, targetDay + 1).includes(false)) return null;

  const getLiquidWaterMm = (day: number) =>
    computeMean(simulations.map(simulation => simulation.liquidWaterMm[day]!));
  const previousFlowMm = series.flowMm[issueDay - 1] ?? issueFlowMm;
  const simulationFeatures = simulations.flatMap(({ flowMm }) => [
    flowMm[targetDay]! - flowMm[issueDay]!,
    flowMm[issueDay]! - issueFlowMm - computeRecentBias(series, flowMm, issueDay),
    flowMm[issueDay - 1]! - flowMm[issueDay]!,
  ]);
  // The root of the flow stands for the catchment's wetness, which scales the response to rain.
  const rainFeatures = RAIN_LAGS.map(lag => getLiquidWaterMm(targetDay - lag)).flatMap(waterMm => [
    waterMm,
    waterMm * Math.sqrt(issueFlowMm),
  ]);
  return {
    issueFlowMm,
    simulatedFlowMm: computeMean(simulations.map(({ flowMm }) => flowMm[targetDay]!)),
    liquidWaterMm: getLiquidWaterMm(targetDay),
    changeFeatures: [
      issueFlowMm,
      previousFlowMm - issueFlowMm,
      ...simulationFeatures,
      ...rainFeatures,
    ],
  };
}

/** A simulation that drifts over months must not pull the forecast away from the observed flow. */
function computeRecentBias(
  series: CatchmentSeries,
  simulatedFlowMm: Float64Array,
  issueDay: number,
): number {
  const firstDay = Math.max(0, issueDay - BIAS_WINDOW_DAYS);
  const errors = series.flowMm
    .slice(firstDay, issueDay + 1)
    .flatMap((flowMm, index) =>
      flowMm === null ? [] : simulatedFlowMm[firstDay + index]! - flowMm,
    );
  return computeQuantile(errors, 0.5);
}

export function fitLeadCorrection(cases: ForecastCase[], leadDays: number): LeadCorrection {
  // Errors grow with the flow; unweighted, a few floods would decide every coefficient.
  const meanFlowMm = computeMean(cases.map(({ issueFlowMm }) => issueFlowMm));
  const computeWeight = (flowMm: number) => 1 / (meanFlowMm + flowMm);

  const changeRows = cases.map(
    ({ changeFeatures, observedFlowMm, issueFlowMm, simulatedFlowMm }) => ({
      features: changeFeatures,
      target: observedFlowMm - issueFlowMm,
      weight: computeWeight(Math.max(issueFlowMm, simulatedFlowMm)),
    }),
  );
  const changeCoefficients = fitRegression(changeRows, CHANGE_PENALTY);

  const errorRows = cases.map(forecastCase => {
    const flowMm = predictFlow(changeCoefficients, forecastCase);
    return {
      features: createErrorFeatures(forecastCase, flowMm),
      target: Math.abs(flowMm - forecastCase.observedFlowMm),
      weight: computeWeight(flowMm),
    };
  });
  // A negative coefficient could make the band vanish in conditions that the record lacks.
  const errorCoefficients = fitRegression(errorRows, ERROR_PENALTY).map(coefficient =>
    Math.max(0, coefficient),
  );
  return { leadDays, changeCoefficients, errorCoefficients };
}

export function applyLeadCorrection(correction: LeadCorrection, input: ForecastInput) {
  const flowMm = predictFlow(correction.changeCoefficients, input);
  return {
    flowMm,
    expectedErrorMm: evaluateRegression(
      correction.errorCoefficients,
      createErrorFeatures(input, flowMm),
    ),
  };
}

function predictFlow(changeCoefficients: number[], input: ForecastInput): number {
  return Math.max(
    0,
    input.issueFlowMm + evaluateRegression(changeCoefficients, input.changeFeatures),
  );
}

function createErrorFeatures(
  { issueFlowMm, liquidWaterMm }: ForecastInput,
  flowMm: number,
): number[] {
  return [flowMm, Math.max(0, flowMm - issueFlowMm), liquidWaterMm * Math.sqrt(flowMm)];
}
