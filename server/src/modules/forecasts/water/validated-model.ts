import type { Catchment, CatchmentDay } from '../inflow/catchment-series.js';
import { scoreLead } from '../inflow/forecast-skill.js';
import {
  calibrateInflowModel,
  createInflowForecaster,
  type InflowModel,
  LEAD_DAYS,
} from '../inflow/inflow-model.js';
import { computeQuantile } from '../statistics/summary.js';

export interface ValidatedLead {
  leadDays: number;
  beatsPersistence: boolean;
  /** The band around persistence, as multiples of the issue day's flow. */
  persistenceLowerRatio: number;
  persistenceUpperRatio: number;
}

export interface ValidatedModel {
  model: InflowModel;
  leads: ValidatedLead[];
}

export interface DailyInflow {
  date: string;
  flowM3s: number;
  lowerM3s: number;
  upperM3s: number;
  isFloodLikely: boolean;
  method: 'model' | 'persistence';
}

/** Leaves the model its fewest cases after the warm-up and the held-back days. */
export const MIN_USABLE_DAY_COUNT = 180;
const HELD_BACK_FRACTION = 0.25;

export function isUsableDay({ flowM3s, precipMm }: CatchmentDay): boolean {
  return flowM3s !== null && precipMm !== null;
}

/**
 * Scores a model on the last quarter of the usable days, which it has not seen, and then calibrates
 * on all of them. Null when it beats persistence at no lead time.
 */
export function calibrateValidatedModel(
  days: CatchmentDay[],
  catchment: Catchment,
): ValidatedModel | null {
  const usableIndexes = days.flatMap((day, index) => (isUsableDay(day) ? index : []));
  const firstTestDay = usableIndexes[Math.floor(usableIndexes.length * (1 - HELD_BACK_FRACTION))];
  const trialModel = calibrateInflowModel(days.slice(0, firstTestDay ?? 0), catchment);
  if (!trialModel || firstTestDay === undefined) return null;

  const forecastInflow = createInflowForecaster(trialModel, days);
  const leads = LEAD_DAYS.map(leadDays => {
    const { nse, persistenceNse } = scoreLead(days, firstTestDay, forecastInflow, leadDays);
    const beatsPersistence = nse !== null && persistenceNse !== null && nse > persistenceNse;
    return { leadDays, beatsPersistence, ...computePersistenceBand(days, leadDays) };
  });
  if (!leads.some(lead => lead.beatsPersistence)) return null;
  return { model: calibrateInflowModel(days, catchment) ?? trialModel, leads };
}

function computePersistenceBand(days: CatchmentDay[], leadDays: number) {
  const ratios = days.flatMap(({ flowM3s }, index) => {
    const targetFlowM3s = days[index + leadDays]?.flowM3s;
    return flowM3s && targetFlowM3s != null ? targetFlowM3s / flowM3s : [];
  });
  return {
    persistenceLowerRatio: Math.min(1, computeQuantile([1, ...ratios], 0.05)),
    persistenceUpperRatio: Math.max(1, computeQuantile([1, ...ratios], 0.95)),
  };
}

/** Forecasts the days after the last one with a flow, up to the first whose rain is unknown. */
export function forecastDailyInflow(
  { model, leads }: ValidatedModel,
  days: CatchmentDay[],
): DailyInflow[] {
  const issueDay = days.findLastIndex(day => day.flowM3s !== null);
  const flowM3s = days[issueDay]?.flowM3s;
  if (flowM3s == null) return [];
  const forecastInflow = createInflowForecaster(model, days);
  return leads.flatMap((lead): DailyInflow | [] => {
    const date = days[issueDay + lead.leadDays]?.date;
    const forecast = forecastInflow(issueDay, lead.leadDays);
    if (!date || !forecast) return [];
    if (lead.beatsPersistence) return { date, ...forecast, method: 'model' };
    return {
      date,
      flowM3s,
      lowerM3s: flowM3s * lead.persistenceLowerRatio,
      upperM3s: flowM3s * lead.persistenceUpperRatio,
      isFloodLikely: false,
      method: 'persistence',
    };
  });
}
