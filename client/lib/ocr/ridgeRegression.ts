export interface RidgeFit {
  weights: number[];
  /** The log marginal likelihood, up to a constant. It compares fits to the same `targets`. */
  logLikelihood: number;
}

export function calculateDotProduct(left: readonly number[], right: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += (left[index] ?? 0) * (right[index] ?? 0);
  return sum;
}

/** Fits `targets` as a weighted sum of `columns`. The noise and each weight have unit variance. */
export function fitRidgeRegression(columns: number[][], targets: number[]): RidgeFit {
  const projections = columns.map((column) => calculateDotProduct(column, targets));
  let equations = columns.map((column, rowIndex) => [
    ...columns.map(
      (other, columnIndex) => calculateDotProduct(column, other) + Number(rowIndex === columnIndex),
    ),
    projections[rowIndex] ?? 0,
  ]);
  // Gauss-Jordan elimination. The matrix is positive definite, so it needs no row exchanges.
  let logDeterminant = 0;
  for (const pivotIndex of columns.keys()) {
    const pivotRow = equations[pivotIndex] ?? [];
    const pivot = pivotRow[pivotIndex] ?? 1;
    logDeterminant += Math.log(pivot);
    equations = equations.map((row) => {
      const factor = row === pivotRow ? 1 - 1 / pivot : (row[pivotIndex] ?? 0) / pivot;
      return row.map((value, index) => value - factor * (pivotRow[index] ?? 0));
    });
  }
  const weights = equations.map((row) => row.at(-1) ?? 0);
  return {
    weights,
    logLikelihood: (calculateDotProduct(weights, projections) - logDeterminant) / 2,
  };
}
