import { getExtent, type Scale } from './scales';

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

type Coordinate = readonly [x: number, y: number];

/** Maps the points and splits them into runs wherever `select` returns null. */
function splitAtGaps<Item>(
  points: readonly ChartPoint[],
  select: (point: ChartPoint) => Item | null,
): Item[][] {
  const runs: Item[][] = [[]];
  for (const point of points) {
    const item = select(point);
    if (item === null) runs.push([]);
    else runs[runs.length - 1]?.push(item);
  }
  return runs.filter(run => run.length > 0);
}

function joinCoordinates(coordinates: readonly Coordinate[], { scaleX, scaleY }: Scales): string {
  return `M${coordinates.map(([x, y]) => `${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`).join('L')}`;
}

const listRuns = (points: readonly ChartPoint[]) =>
  splitAtGaps<Coordinate>(points, ({ x, y }) => (y === null ? null : [x, y]));

export function buildLinePath(points: readonly ChartPoint[], scales: Scales): string {
  return listRuns(points)
    .filter(run => run.length > 1)
    .map(run => joinCoordinates(run, scales))
    .join('');
}

/** Marks each run too narrow to see as a line with a short segment, which round caps draw as a dot. */
export function buildDotPath(points: readonly ChartPoint[], scales: Scales): string {
  return listRuns(points)
    .filter(run => {
      const [left, right] = getExtent(run.map(([x]) => scales.scaleX(x)));
      return right - left < DOT_DIAMETER;
    })
    .map(run => `${joinCoordinates(run.slice(-1), scales)}h0.1`)
    .join('');
}

/** The region between each point's `low` and `high`. */
export function buildBandPath(points: readonly ChartPoint[], scales: Scales): string {
  return splitAtGaps(points, ({ x, low, high }) =>
    low == null || high == null ? null : { x, low, high },
  )
    .map(run => {
      const upperEdge = run.map(({ x, high }): Coordinate => [x, high]);
      const lowerEdge = run.map(({ x, low }): Coordinate => [x, low]).reverse();
      return `${joinCoordinates([...upperEdge, ...lowerEdge], scales)}Z`;
    })
    .join('');
}

/** The region between the line and the value `baseline`. */
export function buildAreaPath(
  points: readonly ChartPoint[],
  baseline: number,
  scales: Scales,
): string {
  return buildBandPath(
    points.map(point => ({ ...point, low: baseline, high: point.y })),
    scales,
  );
}
