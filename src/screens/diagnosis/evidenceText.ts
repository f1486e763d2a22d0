import type { Schemas } from '../../api/types';
import { findUnitAction } from '../../events/eventDescription';
import { formatMetricValue } from '../../events/metrics';
import { formatNumber, formatQuantity } from '../../format/quantities';
import { formatDuration } from '../../format/times';
import { i18n } from '../../i18n/i18n';

const MAX_COUNT_PER_CODE = 2;

/** By the end of a value's name. */
const FORMATTERS: [RegExp, (value: number) => string][] = [
  [/^excessC$/, value => formatDifference(value, '°C')],
  [/C$/, value => formatQuantity('temperature', value)],
  [/Kw$/, value => formatQuantity('power', value)],
  [/Pct$/, value => formatQuantity('percent', value)],
  [/M3s$/, value => formatMetricValue('flow', value)],
  [/Mm$/, value => formatQuantity('rain', value)],
  [/Ms$/, formatDuration],
  [/M$/, value => formatQuantity('level', value)],
];

/** `+6 °C`, `-2 °C` or `0 °C`. */
export function formatDifference(value: number, unit: string): string {
  return `${Math.round(value) > 0 ? '+' : ''}${formatNumber(value)} ${unit}`;
}

function formatValue(name: string, value: string | number): string {
  if (typeof value === 'number') {
    return (FORMATTERS.find(([pattern]) => pattern.test(name))?.[1] ?? formatNumber)(value);
  }
  const action = name === 'action' && findUnitAction(value);
  return action ? i18n.t(`events.lateResult.actions.${action}`) : value;
}

export function formatEvidence({ code, values }: Schemas['DiagnosisEvidence']): string {
  const texts = Object.entries(values).map(
    ([name, value]) => [name, formatValue(name, value)] as const,
  );
  return i18n.t(`diagnosis.evidence.${code}`, { replace: Object.fromEntries(texts) });
}

/** The server sends an item for every sister unit, and a few of one code make the point. */
export function listEvidenceTexts(evidence: readonly Schemas['DiagnosisEvidence'][]): string[] {
  const shownEvidence = evidence.filter(
    item => evidence.filter(({ code }) => code === item.code).indexOf(item) < MAX_COUNT_PER_CODE,
  );
  return [...new Set(shownEvidence.map(formatEvidence))];
}
