import type { Scale } from './scales';

export const DOT_DIAMETER = 7;

export interface ChartPoint {
  x: number;
  /** `null` is a gap. */
  y: number | null;
  /** The band around `y`, such as a bucket's minimum and maximum or a forecast's range. */
  low?: number | null;
  high?: number | null;
}

export interface Scales {
  scaleX: Scale;
  scaleY: Scale;
}

/** The positions of bars of one width that stand on one baseline, in points. */
export interface BarGeometry {
  width: number;
  baselineY: number;
  bars: readonly { centerX: number; valueY: number }[];
}

// Keeps a zero distinguishable from a gap.
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 5;

const roundCoordinate = (value: number) => Math.round(value * 10) / 10;

const formatCoordinates = (x: number, y: number) => `${roundCoordinate(x)} ${roundCoordinate(y)}`;

/** The runs of consecutive points that satisfy `hasValue`. */
function splitAtGaps<Point extends ChartPoint>(
  points: readonly ChartPoint[],
  hasValue: (point: ChartPoint) => point is Point,
): Point[][] {
  const runs: Point[][] = [[]];
  for (const point of points) {
    if (hasValue(point)) runs[runs.length - 1]?.push(point);
    else runs.push([]);
  }
  return runs.filter(run => run.length > 0);
}

const hasY = (point: ChartPoint): point is ChartPoint & { y: number } => point.y !== null;

const hasBand = (point: ChartPoint): point is ChartPoint & { low: number; high: number } =>
  point.low != null && point.high != null;

function joinPoints<Edge extends 'y' | 'low' | 'high'>(
  points: readonly ({ x: number } & Record<Edge, number>)[],
  edge: Edge,
  { scaleX, scaleY }: Scales,
): string {
  return points.map(point => formatCoordinates(scaleX(point.x), scaleY(point[edge]))).join('L');
}

export function buildLinePath(points: readonly ChartPoint[], scales: Scales): string {
  return splitAtGaps(points, hasY)
    .filter(run => run.length > 1)
    .map(run => `M${joinPoints(run, 'y', scales)}`)
    .join('');
}

/** Marks each run too narrow to see as a line with a short segment, which round caps draw as a dot. */
export function buildDotPath(points: readonly ChartPoint[], scales: Scales): string {
  const getX = (point: ChartPoint | undefined) => scales.scaleX(point?.x ?? 0);
  return splitAtGaps(points, hasY)
    .filter(run => getX(run[run.length - 1]) - getX(run[0]) < DOT_DIAMETER)
    .map(run => `M${joinPoints(run.slice(-1), 'y', scales)}h0.1`)
    .join('');
}

/** The region between each point's `low` and `high`. */
export function buildBandPath(points: readonly ChartPoint[], scales: Scales): string {
  return splitAtGaps(points, hasBand)
    .map(run => {
      const upperEdge = joinPoints(run, 'high', scales);
      return `M${upperEdge}L${joinPoints([...run].reverse(), 'low', scales)}Z`;
    })
    .join('');
}

/** The region between the line and the value `baseline`. */
export function buildAreaPath(
  points: readonly ChartPoint[],
  baseline: number,
  scales: Scales,
): string {
  return splitAtGaps(points, hasY)
    .map(run => {
      const corners = [...run.slice(-1), ...run.slice(0, 1)].map(({ x }) => ({ x, y: baseline }));
      return `M${joinPoints([...run, ...corners], 'y', scales)}Z`;
    })
    .join('');
}

/** One path of rounded rectangles, because each SVG element is a native view. */
export function buildBarPath({ width, baselineY, bars }: BarGeometry): string {
  return bars
    .map(({ centerX, valueY }) => {
      const height = Math.max(MIN_BAR_HEIGHT, Math.abs(baselineY - valueY));
      const top = valueY > baselineY ? baselineY : baselineY - height;
      const bottom = top + height;
      const [left, right] = [centerX - width / 2, centerX + width / 2];
      const radius = Math.min(MAX_BAR_RADIUS, width / 3, height / 2);
      const buildCorner = (fromX: number, fromY: number, toX: number, toY: number) =>
        `${formatCoordinates(fromX, fromY)}A${formatCoordinates(radius, radius)} 0 0 1 ${formatCoordinates(toX, toY)}`;
      const corners = [
        buildCorner(left, top + radius, left + radius, top),
        buildCorner(right - radius, top, right, top + radius),
        buildCorner(right, bottom - radius, right - radius, bottom),
        buildCorner(left + radius, bottom, left, bottom - radius),
      ];
      return `M${corners.join('L')}Z`;
    })
    .join('');
}
