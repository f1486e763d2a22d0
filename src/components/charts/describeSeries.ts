import type { TFunction } from 'i18next';
import { getExtent, getFiniteValues } from './scales';

/** The spoken summary of one series. */
export function describeSeries(
  t: TFunction,
  label: string,
  values: readonly (number | null)[],
  formatValue: (value: number) => string,
): string {
  const last = getFiniteValues(values).pop();
  if (last === undefined) return t('components.chart.emptySummary', { label });
  const [minimum, maximum] = getExtent(values);
  return t('components.chart.summary', {
    label,
    minimum: formatValue(minimum),
    maximum: formatValue(maximum),
    last: formatValue(last),
  });
}
