import { and, between, desc, eq, lte, ne, or } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { findRecord, saveRecord } from '@/db/records';
import { cargoTrips, type Workday, workdays } from '@/db/schema';
import { getLocalDate, type IsoDate } from '@/lib/dates';

/** Returns the date that a load counts on: that of the workday it falls in, or else its own. */
export async function resolveTripDate(reader: Reader, loadAt: number): Promise<IsoDate> {
  return (await findWorkdayAt(reader, loadAt))?.date ?? getLocalDate(loadAt);
}

/** Returns the workday that contains the loading time, or else the first one on the trip's date. */
export async function resolveTripWorkdayId(
  reader: Reader,
  trip: { loadAt: number; date: IsoDate },
): Promise<string | null> {
  const containingWorkday = await findWorkdayAt(reader, trip.loadAt);
  if (containingWorkday) return containingWorkday.id;
  const [firstWorkday] = await reader.sql
    .select({ id: workdays.id })
    .from(workdays)
    .where(eq(workdays.date, trip.date))
    .orderBy(workdays.startedAt)
    .limit(1);
  return firstWorkday?.id ?? null;
}

/** Updates the links of the trips that a saved or deleted workday affects. No date changes. */
export async function relinkTrips(transaction: Transaction, workday: Workday): Promise<void> {
  const trips = await transaction.sql
    .select()
    .from(cargoTrips)
    .where(
      or(
        eq(cargoTrips.workdayId, workday.id),
        eq(cargoTrips.date, workday.date),
        between(cargoTrips.loadAt, workday.startedAt, workday.endedAt ?? transaction.currentTime),
      ),
    );
  for (const trip of trips) {
    const workdayId = await resolveTripWorkdayId(transaction, trip);
    if (workdayId !== trip.workdayId) {
      await saveRecord(transaction, 'cargo_trip', { ...trip, workdayId });
    }
  }
}

/**
 * Gives the date of a workday that has just been finished to the trips loaded during it, and to
 * their earnings. A 02:00 load may have been logged before its night shift reached that time.
 */
export async function moveTripsToWorkdayDate(
  transaction: Transaction,
  workday: Workday,
): Promise<void> {
  const { date, startedAt, endedAt } = workday;
  const trips = await transaction.sql
    .select()
    .from(cargoTrips)
    .where(
      and(between(cargoTrips.loadAt, startedAt, endedAt ?? startedAt), ne(cargoTrips.date, date)),
    );
  for (const trip of trips) {
    await saveRecord(transaction, 'cargo_trip', { ...trip, date });
    const earning =
      trip.entryId === null ? null : await findRecord(transaction, 'entry', trip.entryId);
    if (earning) await saveRecord(transaction, 'entry', { ...earning, date });
  }
}

async function findWorkdayAt(reader: Reader, time: number): Promise<Workday | null> {
  const [workday] = await reader.sql
    .select()
    .from(workdays)
    .where(lte(workdays.startedAt, time))
    .orderBy(desc(workdays.startedAt))
    .limit(1);
  return workday && time <= (workday.endedAt ?? reader.currentTime) ? workday : null;
}
