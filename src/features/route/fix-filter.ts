import { SECOND_MS } from '@/lib/dates';
import { computeHaversineM } from '@/lib/geo';
import type { LocationFix } from '@/services/location';

const MAX_ACCURACY_M = 50;
const STORE_INTERVAL_MS = 15 * SECOND_MS;
const STORE_DISTANCE_M = 30;

export function isUsableFix(fix: LocationFix): boolean {
  const hasValidCoordinate = Math.abs(fix.lat) <= 90 && Math.abs(fix.lng) <= 180;
  return hasValidCoordinate && (fix.accuracyM ?? 0) <= MAX_ACCURACY_M;
}

/** Returns, in time order, the fixes that are 15 s or 30 m from the previously stored one. */
export function selectFixesToStore(
  fixes: LocationFix[],
  lastStoredFix: LocationFix | null,
): LocationFix[] {
  const selectedFixes: LocationFix[] = [];
  for (const fix of fixes.filter(isUsableFix).sort((a, b) => a.recordedAt - b.recordedAt)) {
    const previousFix = selectedFixes.at(-1) ?? lastStoredFix;
    if (previousFix === null || isDueForStorage(fix, previousFix)) selectedFixes.push(fix);
  }
  return selectedFixes;
}

function isDueForStorage(fix: LocationFix, previousFix: LocationFix): boolean {
  const elapsedMs = fix.recordedAt - previousFix.recordedAt;
  if (elapsedMs <= 0) return false;
  return elapsedMs >= STORE_INTERVAL_MS || computeHaversineM(previousFix, fix) >= STORE_DISTANCE_M;
}
