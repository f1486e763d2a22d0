import type { TFunction } from 'i18next';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.66;

export interface Bar {
  /** Unique; names the bar in the tooltip, such as "21 Dec". */
  label: string;
  /** Shown under the bar. Omit it on most bars of a long series. */
  tickLabel?: string;
  /** `null` leaves a gap. */
  value: number | null;
  /** Draws the bar outlined. */
  incomplete?: boolean;
}

export type BarLayout = ReturnType<typeof createBarLayout>;

/** Divides the span from `left` to `right` into `barCount` equal slots. */
export function createBarLayout(barCount: number, left: number, right: number) {
  const slotWidth = (right - left) / Math.max(1, barCount);
  return {
    barWidth: Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO),
    getCenter: (index: number) => left + (index + 0.5) * slotWidth,
    getIndex: (x: number) =>
      Math.min(barCount - 1, Math.max(0, Math.floor((x - left) / slotWidth))),
  };
}

/** `21 Dec · 16.6 MWh · incomplete`. */
export function describeBar(
  t: TFunction,
  bar: Bar,
  formatValue: (value: number) => string,
): string {
  if (bar.value === null) return `${bar.label} · ${t('components.chart.noData')}`;
  const text = `${bar.label} · ${formatValue(bar.value)}`;
  return bar.incomplete ? `${text} · ${t('components.chart.incomplete')}` : text;
}
