import { computeMean } from './summary.js';

interface Vertex {
  position: number[];
  cost: number;
}

/** Nelder and Mead's (1965) simplex search, with unit initial steps. It is deterministic. */
export function findMinimum(
  computeCost: (position: number[]) => number,
  initialPosition: number[],
  iterationCount: number,
): number[] {
  const createVertex = (position: number[]): Vertex => ({ position, cost: computeCost(position) });
  let simplex = sortByCost([
    createVertex(initialPosition),
    ...initialPosition.map((value, axis) => createVertex(initialPosition.with(axis, value + 1))),
  ]);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    simplex = sortByCost(improveSimplex(simplex, createVertex));
  }
  return simplex[0]!.position;
}

function improveSimplex(simplex: Vertex[], createVertex: (position: number[]) => Vertex): Vertex[] {
  const best = simplex[0]!;
  const worst = simplex.at(-1)!;
  const others = simplex.slice(0, -1);
  const centroid = best.position.map((_, axis) =>
    computeMean(others.map(vertex => vertex.position[axis]!)),
  );
  const moveWorst = (fraction: number) =>
    createVertex(interpolate(centroid, worst.position, fraction));

  const reflected = moveWorst(-1);
  if (reflected.cost < best.cost) {
    const expanded = moveWorst(-2);
    return [...others, expanded.cost < reflected.cost ? expanded : reflected];
  }
  if (reflected.cost < others.at(-1)!.cost) return [...others, reflected];
  const contracted = moveWorst(0.5);
  if (contracted.cost < worst.cost) return [...others, contracted];
  return simplex.map(vertex => createVertex(interpolate(best.position, vertex.position, 0.5)));
}

function interpolate(from: number[], to: number[], fraction: number): number[] {
  return from.map((value, axis) => value + fraction * (to[axis]! - value));
}

function sortByCost(simplex: Vertex[]): Vertex[] {
  return simplex.toSorted((first, second) => first.cost - second.cost);
}
