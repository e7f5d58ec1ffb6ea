import simplify from 'simplify-js';

import { sumBy } from '@/lib/collections';
import { projectCoordinate } from '@/lib/geo';
import type { RouteLine } from '@/services/route-map';

export const MAX_DRAWN_POINT_COUNT = 1000;

const INITIAL_TOLERANCE_M = 4;
/** Simplifying below the limit leaves room for a live route to grow before the next pass. */
const TARGET_FILL_RATIO = 0.8;

export function countLinePoints(lines: RouteLine[]): number {
  return sumBy(lines, (line) => line.coordinates.length);
}

/** Returns `lines` with at most `maxPointCount` points. A line always keeps its two ends. */
export function simplifyLines(lines: RouteLine[], maxPointCount: number): RouteLine[] {
  if (countLinePoints(lines) <= maxPointCount) return lines;

  const targetCount = Math.max(maxPointCount * TARGET_FILL_RATIO, lines.length * 2);
  let simplifiedLines = lines;
  for (
    let toleranceM = INITIAL_TOLERANCE_M;
    countLinePoints(simplifiedLines) > targetCount;
    toleranceM *= 2
  ) {
    simplifiedLines = simplifiedLines.map((line) => simplifyLine(line, toleranceM));
  }
  return simplifiedLines;
}

function simplifyLine(line: RouteLine, toleranceM: number): RouteLine {
  const [origin] = line.coordinates;
  if (!origin) return line;
  const points = line.coordinates.map((coordinate) => {
    const { x, y } = projectCoordinate(coordinate, origin);
    return { x, y, coordinate };
  });
  // simplify-js returns a subset of the objects that it is given.
  const keptPoints = simplify(points, toleranceM) as typeof points;
  return { ...line, coordinates: keptPoints.map((point) => point.coordinate) };
}
