import type { TFunction } from 'i18next';
import type { ColorName } from '../../theme/tokens';
import type { ChartPoint } from './paths';
import { getExtent, getFiniteValues, type Interval } from './scales';

export interface Series {
  /** Unique; names the series in the legend, the tooltip and the spoken summary. */
  label: string;
  color: ColorName;
  /** Ordered by `x`. */
  points: readonly ChartPoint[];
  /** For a forecast. Start it at the last measured point so that the lines join. */
  dashed?: boolean;
  /** Tints the area under the line. */
  filled?: boolean;
  /** Draws a dot on every point, for a few daily values. */
  marksPoints?: boolean;
}

/** The value of one series at one position. */
export type Reading = Pick<Series, 'label' | 'color'> & ChartPoint;

export function listReadings(series: readonly Series[], x: number): Reading[] {
  return series.map(({ label, color, points }) => ({
    label,
    color,
    ...(points.find(point => point.x === x) ?? { x, y: null }),
  }));
}

/** The lowest and highest value of each series and of its band. */
export function listExtremes(series: readonly Series[]): number[] {
  return series.flatMap(({ points }) =>
    (['y', 'low', 'high'] as const).flatMap((edge): Interval | [] => {
      const values = getFiniteValues(points.map(point => point[edge]));
      return values.length === 0 ? [] : getExtent(values);
    }),
  );
}

/** The spoken summary of one series. */
export function describeValues(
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

/** A tooltip's lines: one for each series, or the only series' value and its band. */
export function describeReadings(
  t: TFunction,
  position: string,
  readings: readonly Reading[],
  formatValue: (value: number) => string,
): string[] {
  const lines = readings.flatMap(({ label, y, low, high }) => {
    if (y === null) return [];
    if (readings.length > 1) return [`${label} · ${formatValue(y)}`];
    const band = low == null || high == null ? [] : [formatValue(low), formatValue(high)];
    return [`${position} · ${formatValue(y)}`, ...(band[0] === band[1] ? [] : [band.join(' – ')])];
  });
  if (lines.length === 0) return [`${position} · ${t('components.chart.noData')}`];
  return readings.length > 1 ? [position, ...lines] : lines;
}
