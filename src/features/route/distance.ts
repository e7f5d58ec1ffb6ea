import { SECOND_MS } from '@/lib/dates';
import { computeHaversineM } from '@/lib/geo';
import type { LocationFix } from '@/services/location';

const MAX_SPEED_MPS = 200 / 3.6;
const MIN_MOVING_SPEED_MPS = 0.5;
const MOVING_THRESHOLD_M = 10;
const STATIONARY_THRESHOLD_M = 30;

export interface Measurement {
  distanceM: number;
  /** The last point that added distance. Drift around it adds none. */
  anchor: LocationFix | null;
  /** The last point that was not rejected as a jump. */
  lastKeptPoint: LocationFix | null;
}

export const EMPTY_MEASUREMENT: Measurement = { distanceM: 0, anchor: null, lastKeptPoint: null };

/**
 * The distance rule, as a reducer over stored points in time order. Live and recomputed distances
 * both use it, and are therefore equal. A rejected jump returns `measurement` itself.
 */
export function measurePoint(measurement: Measurement, point: LocationFix): Measurement {
  const { distanceM, anchor, lastKeptPoint } = measurement;
  const restartedMeasurement = { distanceM: 0, anchor: point, lastKeptPoint: point };
  if (anchor === null || lastKeptPoint === null) return restartedMeasurement;

  if (isJump(lastKeptPoint, point)) {
    // Before any distance is counted, the earlier point may be the outlier, such as a cached fix.
    return distanceM === 0 ? restartedMeasurement : measurement;
  }

  const legM = computeHaversineM(anchor, point);
  return legM >= getThresholdM(anchor, point)
    ? { distanceM: distanceM + legM, anchor: point, lastKeptPoint: point }
    : { distanceM, anchor, lastKeptPoint: point };
}

function isJump(from: LocationFix, to: LocationFix): boolean {
  const elapsedSeconds = (to.recordedAt - from.recordedAt) / SECOND_MS;
  return computeHaversineM(from, to) > MAX_SPEED_MPS * elapsedSeconds;
}

function getThresholdM(anchor: LocationFix, point: LocationFix): number {
  const accuracyM = Math.max(anchor.accuracyM ?? 0, point.accuracyM ?? 0);
  const isMoving = (point.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
  return isMoving
    ? Math.max(MOVING_THRESHOLD_M, accuracyM)
    : Math.max(STATIONARY_THRESHOLD_M, 2 * accuracyM);
}
