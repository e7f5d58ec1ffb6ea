import { and, asc, desc, gt, lte, ne, sql } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { findRecord, saveRecord } from '@/db/records';
import { maintenanceRecords, type Vehicle, VEHICLE_ID, workdays } from '@/db/schema';
import { DAY_MS } from '@/lib/dates';

export const ODOMETER_TABLES = ['vehicle', 'maintenance_record', 'workday'] as const;

/** The most distance that may plausibly go unrecorded between two readings. */
const MAX_UNRECORDED_KM_PER_DAY = 1000;
const MAX_UNRECORDED_KM = 300_000;
/** Readings are typed in whole kilometres or miles. */
const ROUNDING_TOLERANCE_KM = 1;

export interface Reading {
  /** The id of the vehicle or service record that holds the reading. */
  id: string;
  odometerKm: number;
  odometerReadAt: number;
}

export interface OdometerEstimate {
  odometerKm: number;
  reading: Reading;
  /** The distance of the workdays between `reading` and the estimated time. */
  recordedKm: number;
}

export interface VehicleDetails {
  vehicle: Vehicle;
  odometer: OdometerEstimate | null;
}

export interface ReadingConflict {
  kind: 'belowEarlier' | 'aboveLater' | 'implausibleJump';
  otherReading: Reading;
}

export async function loadVehicle(reader: Reader): Promise<Vehicle> {
  const vehicle = await findRecord(reader, 'vehicle', VEHICLE_ID);
  return vehicle ?? { id: VEHICLE_ID, name: '', plate: '', odometerKm: null, odometerReadAt: null };
}

export async function loadVehicleDetails(reader: Reader): Promise<VehicleDetails> {
  return { vehicle: await loadVehicle(reader), odometer: await estimateOdometer(reader) };
}

export async function updateVehicle(
  transaction: Transaction,
  changes: Partial<Omit<Vehicle, 'id'>>,
): Promise<void> {
  await saveRecord(transaction, 'vehicle', { ...(await loadVehicle(transaction)), ...changes });
}

/**
 * Returns the latest reading up to `time` plus the workdays started since. Before the first
 * reading, it counts back from that one. Without `time`, it returns the current odometer.
 */
export async function estimateOdometer(
  reader: Reader,
  time = Number.MAX_SAFE_INTEGER,
): Promise<OdometerEstimate | null> {
  const earlierReading = await findNearestReading(reader, time, 'earlier');
  if (earlierReading) {
    const recordedKm = await sumDistanceKm(reader, earlierReading.odometerReadAt, time);
    return {
      odometerKm: earlierReading.odometerKm + recordedKm,
      reading: earlierReading,
      recordedKm,
    };
  }
  const laterReading = await findNearestReading(reader, time, 'later');
  if (!laterReading) return null;
  const recordedKm = await sumDistanceKm(reader, time, laterReading.odometerReadAt);
  const odometerKm = Math.max(0, laterReading.odometerKm - recordedKm);
  return { odometerKm, reading: laterReading, recordedKm };
}

/** Compares `reading` with its neighbours in time. A service record is not compared with itself. */
export async function findReadingConflict(
  reader: Reader,
  reading: Reading,
): Promise<ReadingConflict | null> {
  for (const direction of ['earlier', 'later'] as const) {
    const otherReading = await findNearestReading(
      reader,
      reading.odometerReadAt,
      direction,
      reading.id,
    );
    if (!otherReading) continue;

    const [first, second] =
      direction === 'earlier' ? [otherReading, reading] : [reading, otherReading];
    const increaseKm = second.odometerKm - first.odometerKm;
    if (increaseKm < -ROUNDING_TOLERANCE_KM) {
      return { kind: direction === 'earlier' ? 'belowEarlier' : 'aboveLater', otherReading };
    }
    const dayCount = Math.ceil((second.odometerReadAt - first.odometerReadAt + 1) / DAY_MS);
    const recordedKm = await sumDistanceKm(reader, first.odometerReadAt, second.odometerReadAt);
    if (
      increaseKm - recordedKm >
      Math.min(dayCount * MAX_UNRECORDED_KM_PER_DAY, MAX_UNRECORDED_KM)
    ) {
      return { kind: 'implausibleJump', otherReading };
    }
  }
  return null;
}

async function findNearestReading(
  reader: Reader,
  time: number,
  direction: 'earlier' | 'later',
  excludedRecordId = '',
): Promise<Reading | null> {
  const isEarlier = direction === 'earlier';
  const { id, odometerKm, odometerReadAt } = maintenanceRecords;
  const readings: Reading[] = await reader.sql
    .select({ id, odometerKm, odometerReadAt })
    .from(maintenanceRecords)
    .where(and((isEarlier ? lte : gt)(odometerReadAt, time), ne(id, excludedRecordId)))
    .orderBy((isEarlier ? desc : asc)(odometerReadAt))
    .limit(1);

  const vehicleReading = getVehicleReading(await loadVehicle(reader));
  if (vehicleReading && vehicleReading.odometerReadAt <= time === isEarlier) {
    readings.push(vehicleReading);
  }
  readings.sort((a, b) => a.odometerReadAt - b.odometerReadAt);
  return readings.at(isEarlier ? -1 : 0) ?? null;
}

function getVehicleReading({ id, odometerKm, odometerReadAt }: Vehicle): Reading | null {
  return odometerKm === null || odometerReadAt === null ? null : { id, odometerKm, odometerReadAt };
}

/** Sums the workdays that started after `startTime` and no later than `endTime`. */
async function sumDistanceKm(reader: Reader, startTime: number, endTime: number): Promise<number> {
  const [row] = await reader.sql
    .select({ distanceKm: sql<number>`total(${workdays.distanceKm})` })
    .from(workdays)
    .where(and(gt(workdays.startedAt, startTime), lte(workdays.startedAt, endTime)));
  return row?.distanceKm ?? 0;
}
