import type { Coordinate } from '@/lib/geo';

/** One GPS reading. Unknown accuracy and speed are null. */
export interface LocationFix extends Coordinate {
  recordedAt: number;
  accuracyM: number | null;
  speedMps: number | null;
}

/** Android reports unknown accuracy as 0. iOS reports unknown accuracy and speed as negative. */
export function normalizeFix({
  recordedAt,
  lat,
  lng,
  accuracyM,
  speedMps,
}: LocationFix): LocationFix {
  return {
    recordedAt: Math.round(recordedAt),
    lat,
    lng,
    accuracyM: accuracyM !== null && accuracyM > 0 ? accuracyM : null,
    speedMps: speedMps !== null && speedMps >= 0 ? speedMps : null,
  };
}

export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt. */
  requestAccess(): Promise<LocationAccess>;
  /** Starts or restarts background updates. The app must be in the foreground. */
  startUpdates(): Promise<void>;
  /** Stops updates. Does nothing if they are not running. */
  stopUpdates(): Promise<void>;
  openSettings(): Promise<void>;
}
