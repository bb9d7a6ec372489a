import { calculateSum } from '@shared/statistics';
import { calculateDotProduct, fitRidgeRegression } from './ridgeRegression';
import type { Point } from './rotation';

/** The values of `x` at which a row can change its slope. */
const KNOTS = [-0.375, -0.25, -0.125, 0, 0.125, 0.25, 0.375];

/** The standard deviation of a row's slope. */
const SLOPE_DEVIATION = 0.1;

/** That of the change of slope at a knot: on a flat, a slightly curled and a bent page. */
const BEND_DEVIATIONS = [0, 0.015, 0.05];

/** How much better a more flexible model must fit. A needless bend misplaces distant columns. */
const MIN_LOG_LIKELIHOOD_GAIN = 2;

/** A word's center, measured from the center of the text in units of the text's width. */
export interface WarpSample extends Point {
  /** The current estimate of `y` on the straightened page. */
  rowY: number;
}

/** Returns how far below its straight position `rowY` a row lies at `x`. */
export type Warp = (x: number, rowY: number) => number;

/** Slopes and bends also change linearly down the page, as they do under perspective. */
function createFeatures(x: number, rowY: number, bendDeviation: number): number[] {
  const features = [SLOPE_DEVIATION * x, 2 * SLOPE_DEVIATION * x * rowY];
  if (bendDeviation === 0) return features;
  features.push(bendDeviation * x * rowY ** 2);
  for (const knot of KNOTS) {
    const bend = (bendDeviation * (Math.abs(x - knot) - Math.abs(knot))) / 2;
    features.push(bend, bend * rowY);
  }
  return features;
}

function calculateMean(values: number[]): number {
  return calculateSum(values, (value) => value) / values.length;
}

/**
 * Returns the smooth warp that best makes each of `chains` horizontal. `noise` is the standard
 * deviation of a word's center from its row.
 */
export function fitWarp(chains: WarpSample[][], noise: number): Warp {
  // Subtracting a chain's mean removes its unknown vertical position from the regression.
  function standardizeValues(values: number[]): number[] {
    const mean = calculateMean(values);
    return values.map((value) => (value - mean) / noise);
  }

  function createColumns(bendDeviation: number): number[][] {
    const featuresByChain = chains.map((chain) => {
      const chainY = calculateMean(chain.map(({ rowY }) => rowY));
      return chain.map(({ x }) => createFeatures(x, chainY, bendDeviation));
    });
    return createFeatures(0, 0, bendDeviation).map((_, featureIndex) =>
      featuresByChain.flatMap((chainFeatures) =>
        standardizeValues(chainFeatures.map((features) => features[featureIndex] ?? 0)),
      ),
    );
  }

  const targets = chains.flatMap((chain) => standardizeValues(chain.map(({ y }) => y)));
  const { bendDeviation, weights } = BEND_DEVIATIONS.map((deviation) => ({
    bendDeviation: deviation,
    ...fitRidgeRegression(createColumns(deviation), targets),
  })).reduce((best, fit) =>
    fit.logLikelihood > best.logLikelihood + MIN_LOG_LIKELIHOOD_GAIN ? fit : best,
  );
  return (x, rowY) => calculateDotProduct(createFeatures(x, rowY, bendDeviation), weights);
}

/** Returns the straight position of the row through `point`, by fixed-point iteration. */
export function findRowY(warp: Warp, { x, y }: Point): number {
  return y - warp(x, y - warp(x, y - warp(x, y)));
}
