import seedrandom from 'seedrandom';

import { SECOND_MS } from '@/lib/dates';
import { type Coordinate, getLngScale, METERS_PER_DEGREE } from '@/lib/geo';
import type { LocationFix } from '@/services/location';

export const DEPOT: Coordinate = { lat: 41.62, lng: -88.08 };

const TURN_ANGLES = [-1.2, -0.7, -0.3, 0, 0.3, 0.7, 1.2, 1.9];
const DRIFT_M = 3;

export interface DriveLeg {
  startTime: number;
  durationSeconds: number;
  /** 0 is a parked vehicle, whose fixes only drift. */
  speedMps: number;
  intervalSeconds?: number;
}

/** Returns the fixes of the next leg. Each leg continues where the previous one ended. */
export type DriveSimulator = (leg: DriveLeg) => LocationFix[];

/** Simulates a vehicle on gently curving roads with occasional junctions. */
export function createDriveSimulator(seed: string, origin: Coordinate = DEPOT): DriveSimulator {
  const random = seedrandom(seed);
  const mainHeading = 0.7 + random() * 0.5;
  let { lat, lng } = origin;
  let heading = mainHeading;
  let curvature = 0;
  let distanceToJunctionM = 600;
  let totalDistanceM = 0;

  function moveVehicle(distanceM: number): void {
    totalDistanceM += distanceM;
    distanceToJunctionM -= distanceM;
    if (distanceToJunctionM <= 0) {
      // Roads get longer away from the depot, so that short and long drives both show turns.
      distanceToJunctionM = (0.4 + random()) * Math.min(14_000, 400 + totalDistanceM / 5);
      heading = mainHeading + (TURN_ANGLES[Math.floor(random() * TURN_ANGLES.length)] ?? 0);
      curvature = (random() - 0.5) / distanceToJunctionM;
    }
    heading += curvature * distanceM;
    lat += (Math.cos(heading) * distanceM) / METERS_PER_DEGREE;
    lng += (Math.sin(heading) * distanceM) / METERS_PER_DEGREE / getLngScale(lat);
  }

  const getDrift = (): number => ((random() - 0.5) * DRIFT_M) / METERS_PER_DEGREE;

  return ({ startTime, durationSeconds, speedMps, intervalSeconds = 1 }) =>
    Array.from({ length: Math.floor(durationSeconds / intervalSeconds) }, (_, index) => {
      moveVehicle(speedMps * intervalSeconds);
      return {
        recordedAt: startTime + (index + 1) * intervalSeconds * SECOND_MS,
        lat: lat + getDrift(),
        lng: lng + getDrift(),
        accuracyM: 4 + Math.round(random() * 60) / 10,
        speedMps,
      };
    });
}
