export type Interval = readonly [number, number];
export type Scale = (value: number) => number;

export interface Axis {
  domain: Interval;
  ticks: number[];
  /** The fraction digits that distinguish adjacent ticks. */
  fractionDigits: number;
}

const MAX_TICK_INTERVALS = 4;
// Absorbs the rounding error of `value / step`, so that a value on a tick adds no extra tick.
const EPSILON = 1e-9;

/** A zero-width `domain` maps to the middle of `range`. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): Scale {
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  return value =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

export function getFiniteValues(values: readonly (number | null | undefined)[]): number[] {
  return values.filter((value): value is number => Number.isFinite(value));
}

/** Returns `[0, 1]` when `values` has no finite number. */
export function getExtent(values: readonly (number | null | undefined)[]): Interval {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const value of getFiniteValues(values)) {
    minimum = Math.min(minimum, value);
    maximum = Math.max(maximum, value);
  }
  return minimum <= maximum ? [minimum, maximum] : [0, 1];
}

/** Widens the interval around its middle to `minSpan`. A non-negative interval stays so. */
export function widenInterval([minimum, maximum]: Interval, minSpan: number): Interval {
  if (maximum - minimum >= minSpan) return [minimum, maximum];
  const centredStart = (minimum + maximum - minSpan) / 2;
  const start = minimum >= 0 ? Math.max(0, centredStart) : centredStart;
  return [start, start + minSpan];
}

/** An axis that covers the interval, with ticks at multiples of 1, 2 or 5 times a power of ten. */
export function createAxis([minimum, maximum]: Interval): Axis {
  // A constant series still needs a span; rounding noise counts as constant.
  if (maximum - minimum < 1e-4) return createAxis([minimum === 0 ? 0 : minimum - 1, maximum + 1]);
  const roughStep = (maximum - minimum) / MAX_TICK_INTERVALS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= roughStep) ?? 10);
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(step) + EPSILON));
  const firstIndex = Math.floor(minimum / step + EPSILON);
  const lastIndex = Math.ceil(maximum / step - EPSILON);
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toFixed(fractionDigits)),
  );
  return { domain: getExtent(ticks), ticks, fractionDigits };
}

export function findNearest<Item>(
  items: readonly Item[],
  getDistance: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (nearest, item) =>
      nearest === undefined || getDistance(item) < getDistance(nearest) ? item : nearest,
    undefined,
  );
}
