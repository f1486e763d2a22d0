import { computeMean } from '../statistics/summary.js';

/** The least-squares line. Null when `x` does not vary. */
export function fitLine(points: { x: number; y: number }[]) {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  const varianceX = computeMean(points.map(({ x }) => (x - meanX) ** 2));
  if (!(varianceX > 1e-12)) return null;
  const slope = computeMean(points.map(({ x, y }) => (x - meanX) * (y - meanY))) / varianceX;
  return { slope, intercept: meanY - slope * meanX };
}
