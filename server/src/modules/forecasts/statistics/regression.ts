interface RegressionRow {
  features: number[];
  target: number;
  weight: number;
}

/** The running sums of a least-squares fit: one row per feature, with the target's sum last. */
export type NormalEquations = number[][];

/** Keeps the system solvable when a feature is 0 in every row. */
const MIN_DIAGONAL = 1e-9;

export function createNormalEquations(featureCount: number): NormalEquations {
  return Array.from({ length: featureCount }, () => new Array<number>(featureCount + 1).fill(0));
}

export function addRegressionRow(
  equations: NormalEquations,
  { features, target, weight }: RegressionRow,
): NormalEquations {
  return equations.map((equation, index) =>
    equation.map((sum, column) => sum + weight * features[index]! * (features[column] ?? target)),
  );
}

/**
 * Ridge regression, without an implicit intercept.
 * `penalty` is relative to each feature's own sum of squares, so features need no scaling.
 */
export function solveRegression(equations: NormalEquations, penalty: number): number[] {
  return solveEquations(
    equations.map((equation, index) =>
      equation.with(index, equation[index]! * (1 + penalty) + MIN_DIAGONAL),
    ),
  );
}

export function fitRegression(rows: RegressionRow[], penalty: number): number[] {
  const featureCount = rows[0]?.features.length ?? 0;
  return solveRegression(
    rows.reduce(addRegressionRow, createNormalEquations(featureCount)),
    penalty,
  );
}

export function evaluateRegression(coefficients: number[], features: number[]): number {
  return features.reduce((sum, feature, index) => sum + feature * coefficients[index]!, 0);
}

/** Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting. */
function solveEquations(equations: number[][]): number[] {
  equations.forEach((pivotEquation, pivotIndex) => {
    for (const equation of equations) {
      if (equation === pivotEquation) continue;
      const factor = equation[pivotIndex]! / pivotEquation[pivotIndex]!;
      pivotEquation.forEach((value, column) => (equation[column]! -= factor * value));
    }
  });
  return equations.map((equation, index) => equation.at(-1)! / equation[index]!);
}
