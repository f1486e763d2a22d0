import type { EventRow } from './tables.js';

/** `kwh` is the energy of the last 24 full hours, and `rain_mm` the rainfall of the last hour. */
export const ALARM_METRICS = ['temp', 'kw', 'kwh', 'flow', 'level', 'soc', 'rain_mm'] as const;
export const ALARM_OPERATORS = ['gt', 'lt'] as const;

export type AlarmMetric = (typeof ALARM_METRICS)[number];
export type AlarmOperator = (typeof ALARM_OPERATORS)[number];

/** `backfilled` marks an excursion that was found in past readings. */
type ThresholdParameters = { value: number; threshold: number; backfilled: boolean };

/**
 * The parameters of each code that the server records. A module adds its own codes by declaration
 * merging: `declare module '../events/event-codes.js' { interface EventParametersByCode { … } }`.
 */
export interface EventParametersByCode {
  rule_triggered: ThresholdParameters & {
    ruleId: string;
    metric: AlarmMetric;
    op: AlarmOperator;
    durationS: number;
  };
  /** `threshold` is `levelMax` or `levelMin`. */
  level_near_maximum: ThresholdParameters;
  level_at_maximum: ThresholdParameters;
  level_at_minimum: ThresholdParameters;
  storage_charge_low: ThresholdParameters;
  unit_fault: { backfilled: boolean };
  /** `lastSeenAt` is ISO 8601. `fleetWide`: most stations lost their connection together. */
  station_offline: { lastSeenAt: string | null; offlineMinutes: number; fleetWide: boolean };
  gateway_clock_error: { offsetS: number };
  command_late_result: {
    commandId: string;
    action: string;
    status: 'done' | 'failed';
    resultCode: string | null;
    resultText: string | null;
  };
}

export type EventCode = keyof EventParametersByCode;

/** A built-in code with its parameters. */
export type CodedEvent = {
  [Code in EventCode]: { code: Code; parameters: EventParametersByCode[Code] };
}[EventCode];

/** A backfilled excursion is listed and never pushed. */
export function isBackfilledEvent({ parameters }: Pick<EventRow, 'parameters'>): boolean {
  return parameters.backfilled === true;
}

/** An offline alarm of a fleet-wide outage is pushed and never sent by SMS. */
export function isFleetOutageEvent({ parameters }: Pick<EventRow, 'parameters'>): boolean {
  return parameters.fleetWide === true;
}
