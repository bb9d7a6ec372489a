const ANGLE_STEP_RADIANS = 0.008;

export interface Point {
  x: number;
  y: number;
}

/** Returns `point` in a coordinate system whose x axis has the direction `angleRadians`. */
export function rotatePoint({ x, y }: Point, angleRadians: number): Point {
  const sine = Math.sin(angleRadians);
  const cosine = Math.cos(angleRadians);
  return { x: x * cosine + y * sine, y: y * cosine - x * sine };
}

/** Counts the pairs of `offsets` within `tolerance`, weighted by how close they are. */
function scoreAlignment(offsets: number[], tolerance: number): number {
  const sortedOffsets = Float64Array.from(offsets).sort();
  let score = 0;
  let windowStart = 0;
  let windowSum = 0;
  sortedOffsets.forEach((offset, index) => {
    while ((sortedOffsets[windowStart] ?? offset) < offset - tolerance) {
      windowSum -= sortedOffsets[windowStart++] ?? 0;
    }
    score += (index - windowStart) * (tolerance - offset) + windowSum;
    windowSum += offset;
  });
  return score;
}

/** Returns the direction, in radians, in which `points` best form rows of thickness `tolerance`. */
export function estimateRowAngle(
  points: readonly Point[],
  tolerance: number,
  maxAngleRadians: number,
): number {
  // 0 comes first, then ever larger angles of both signs, so that a tie favors no rotation.
  const angles = Array.from(
    { length: 2 * Math.round(maxAngleRadians / ANGLE_STEP_RADIANS) + 1 },
    (_, index) => Math.ceil(index / 2) * ANGLE_STEP_RADIANS * (-1) ** index,
  );
  const scores = angles.map((angle) =>
    scoreAlignment(
      points.map((point) => rotatePoint(point, angle).y),
      tolerance,
    ),
  );
  return angles[scores.indexOf(Math.max(...scores))] ?? 0;
}
