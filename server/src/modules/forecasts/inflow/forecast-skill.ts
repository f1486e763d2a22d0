import { computeMean, computeNse } from '../statistics/summary.js';
import type { CatchmentDay } from './catchment-series.js';
import type { ForecastInflow } from './inflow-model.js';

interface LeadSkill {
  nse: number | null;
  /** The score of repeating the issue day's flow, on the same days. */
  persistenceNse: number | null;
  /** The share of observations inside the uncertainty band. */
  bandCoverage: number;
}

interface FloodSkill {
  floodCount: number;
  detectedFloodCount: number;
  warningCount: number;
  falseWarningCount: number;
}

/** Days at most this far apart belong to one flood or warning. */
const MAX_RUN_GAP_DAYS = 3;

/** Scores the forecasts whose target is `firstTestDay` or later. */
export function scoreLead(
  days: CatchmentDay[],
  firstTestDay: number,
  forecastInflow: ForecastInflow,
  leadDays: number,
): LeadSkill {
  const cases = [...days.keys()].slice(firstTestDay).flatMap(targetDay => {
    const forecast = forecastInflow(targetDay - leadDays, leadDays);
    const observed = days[targetDay]?.flowM3s;
    const issueFlowM3s = days[targetDay - leadDays]?.flowM3s;
    return forecast && observed != null && issueFlowM3s != null
      ? { ...forecast, observed, issueFlowM3s }
      : [];
  });
  return {
    nse: computeNse(cases.map(({ flowM3s, observed }) => ({ predicted: flowM3s, observed }))),
    persistenceNse: computeNse(
      cases.map(({ issueFlowM3s, observed }) => ({ predicted: issueFlowM3s, observed })),
    ),
    bandCoverage: computeMean(
      cases.map(({ lowerM3s, upperM3s, observed }) =>
        Number(lowerM3s <= observed && observed <= upperM3s),
      ),
    ),
  };
}

/**
 * Both arguments are ascending day indexes. A flood is detected when its first day, or one of the two
 * before it, is flagged. A warning is false with no flood day from one day before it to two days after.
 */
export function scoreFloodWarnings(floodDays: number[], flaggedDays: number[]): FloodSkill {
  const floods = groupRuns(floodDays);
  const warnings = groupRuns(flaggedDays);
  return {
    floodCount: floods.length,
    detectedFloodCount: floods.filter(({ firstDay }) =>
      hasDayBetween(flaggedDays, firstDay - 2, firstDay),
    ).length,
    warningCount: warnings.length,
    falseWarningCount: warnings.filter(
      ({ firstDay, lastDay }) => !hasDayBetween(floodDays, firstDay - 1, lastDay + 2),
    ).length,
  };
}

function groupRuns(days: number[]) {
  const runs: { firstDay: number; lastDay: number }[] = [];
  for (const day of days) {
    const lastRun = runs.at(-1);
    if (lastRun && day - lastRun.lastDay <= MAX_RUN_GAP_DAYS) lastRun.lastDay = day;
    else runs.push({ firstDay: day, lastDay: day });
  }
  return runs;
}

function hasDayBetween(days: number[], firstDay: number, lastDay: number): boolean {
  return days.some(day => firstDay <= day && day <= lastDay);
}
