import type { Reader, Transaction } from '@/db/database';
import { deleteRecord, findRecord, saveRecord } from '@/db/records';
import type { CargoTrip, Entry, PaymentMethod } from '@/db/schema';
import { resolveTripDate, resolveTripWorkdayId } from '@/features/workday/trip-links';
import type { IsoDate } from '@/lib/dates';

export const DEFAULT_PAYMENT_METHOD: PaymentMethod = 'transfer';
/** An earning's id is this prefix and its trip's id, so that two phones create the same record. */
export const EARNING_ID_PREFIX = 'trip-';

export interface TripInput extends Omit<CargoTrip, 'date' | 'workdayId' | 'entryId'> {
  paymentMethod: PaymentMethod;
}

export interface TripDetails extends CargoTrip, TripInput {
  earning: Entry | null;
}

export function isTripOwed(trip: CargoTrip): boolean {
  return !trip.isPaid && trip.transportCostCents > 0;
}

/** While the earning exists, the trip shows its amount and payment method. */
export async function findTripDetails(reader: Reader, tripId: string): Promise<TripDetails | null> {
  const trip = await findRecord(reader, 'cargo_trip', tripId);
  if (!trip) return null;
  const earning = await findRecord(reader, 'entry', trip.entryId ?? EARNING_ID_PREFIX + tripId);
  return {
    ...trip,
    earning,
    transportCostCents: earning?.amountCents ?? trip.transportCostCents,
    paymentMethod: earning?.paymentMethod ?? DEFAULT_PAYMENT_METHOD,
  };
}

/** An unchanged loading time keeps its date, whatever has happened to the zone or the workday. */
export async function getTripDate(
  reader: Reader,
  savedTrip: CargoTrip | null,
  loadAt: number,
): Promise<IsoDate> {
  return savedTrip?.loadAt === loadAt ? savedTrip.date : resolveTripDate(reader, loadAt);
}

/** Saves the trip, and creates, updates or removes its earning. */
export async function saveTrip(transaction: Transaction, input: TripInput): Promise<void> {
  const { paymentMethod, ...tripFields } = input;
  const { id, loadAt, transportCostCents } = tripFields;
  const savedTrip = await findTripDetails(transaction, id);
  const date = await getTripDate(transaction, savedTrip, loadAt);
  // Other edits leave the earning alone, so that marking a trip paid restores no deleted earning.
  const affectsEarning =
    savedTrip?.transportCostCents !== transportCostCents ||
    savedTrip.date !== date ||
    savedTrip.paymentMethod !== paymentMethod;

  let entryId = savedTrip?.earning?.id ?? null;
  if (transportCostCents === 0 && entryId !== null) {
    await deleteRecord(transaction, 'entry', entryId);
    entryId = null;
  } else if (transportCostCents > 0 && affectsEarning) {
    entryId ??= EARNING_ID_PREFIX + id;
    await saveRecord(transaction, 'entry', {
      id: entryId,
      kind: 'earning',
      category: savedTrip?.earning?.category ?? 'transport',
      memo: savedTrip?.earning?.memo ?? null,
      amountCents: transportCostCents,
      cargoTripId: id,
      date,
      paymentMethod,
    });
  }

  const workdayId = await resolveTripWorkdayId(transaction, { loadAt, date });
  await saveRecord(transaction, 'cargo_trip', { ...tripFields, date, workdayId, entryId });
}

export async function deleteTrip(
  transaction: Transaction,
  tripId: string,
  { keepsEarning }: { keepsEarning: boolean },
): Promise<void> {
  const trip = await findTripDetails(transaction, tripId);
  await deleteRecord(transaction, 'cargo_trip', tripId);
  if (!trip?.earning) return;

  if (keepsEarning) {
    // The memo preserves what the earning was for.
    const memo = trip.earning.memo ?? `${trip.loadPlace} → ${trip.unloadPlace}`;
    await saveRecord(transaction, 'entry', { ...trip.earning, cargoTripId: null, memo });
  } else {
    await deleteRecord(transaction, 'entry', trip.earning.id);
  }
}
