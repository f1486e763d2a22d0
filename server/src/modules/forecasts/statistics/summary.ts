export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Interpolates linearly between ranks; `fraction` is 0 to 1. */
export function computeQuantile(values: number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const rank = fraction * (sortedValues.length - 1);
  const lower = sortedValues[Math.floor(rank)] ?? NaN;
  const upper = sortedValues[Math.ceil(rank)] ?? NaN;
  return lower + (upper - lower) * (rank % 1);
}

/** Nash-Sutcliffe efficiency: 1 is perfect, and 0 is no better than the mean. Null when the observations do not vary. */
export function computeNse(pairs: { predicted: number; observed: number }[]): number | null {
  const mean = computeMean(pairs.map(pair => pair.observed));
  const variance = computeMean(pairs.map(pair => (pair.observed - mean) ** 2));
  if (!(variance > 0)) return null;
  return 1 - computeMean(pairs.map(pair => (pair.predicted - pair.observed) ** 2)) / variance;
}
