import { and, between, desc, eq, getTableColumns, gte, notInArray, sql } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { deleteRecord, findRecord, saveRecord } from '@/db/records';
import {
  cargoTrips,
  entries,
  type Entry,
  type EntryKind,
  type MaintenanceRecord,
  maintenanceRecords,
} from '@/db/schema';
import { addToDate, type DateRange, getLocalDate } from '@/lib/dates';

import { PRESET_CATEGORIES } from './categories';

export interface EntryListItem extends Entry {
  /** The unloading place of the linked trip. */
  tripDestination: string | null;
}

/** Returns the entries by date, with each date's earnings first and the largest amount first. */
export function loadEntries(reader: Reader, range: DateRange): Promise<EntryListItem[]> {
  return reader.sql
    .select({ ...getTableColumns(entries), tripDestination: cargoTrips.unloadPlace })
    .from(entries)
    .leftJoin(cargoTrips, eq(cargoTrips.id, entries.cargoTripId))
    .where(between(entries.date, range.startDate, range.endDate))
    .orderBy(entries.date, entries.kind, desc(entries.amountCents), entries.id);
}

/** Returns the custom categories of the past year, most recently used first. */
export async function loadCustomCategories(reader: Reader, kind: EntryKind): Promise<string[]> {
  const rows = await reader.sql
    .select({ category: entries.category })
    .from(entries)
    .where(
      and(
        gte(entries.date, addToDate(getLocalDate(reader.currentTime), { years: -1 })),
        eq(entries.kind, kind),
        notInArray(entries.category, PRESET_CATEGORIES[kind]),
      ),
    )
    .groupBy(entries.category)
    .orderBy(desc(sql`max(${entries.date})`));
  return rows.map((row) => row.category);
}

export async function findLinkedServiceRecord(
  reader: Reader,
  entryId: string,
): Promise<MaintenanceRecord | null> {
  const [record] = await reader.sql
    .select()
    .from(maintenanceRecords)
    .where(eq(maintenanceRecords.entryId, entryId));
  return record ?? null;
}

/** Saves the entry, and copies its amount to the trip or service record that it is linked to. */
export async function saveEntry(transaction: Transaction, entry: Entry): Promise<void> {
  await saveRecord(transaction, 'entry', entry);
  await updateLinkedRecords(transaction, entry, entry.id);
}

/** Deletes the entry. A linked trip or service record stays, and keeps its cost. */
export async function deleteEntry(transaction: Transaction, entry: Entry): Promise<void> {
  await deleteRecord(transaction, 'entry', entry.id);
  await updateLinkedRecords(transaction, entry, null);
}

async function updateLinkedRecords(
  transaction: Transaction,
  { id, cargoTripId, amountCents }: Entry,
  entryId: string | null,
): Promise<void> {
  const trip =
    cargoTripId === null ? null : await findRecord(transaction, 'cargo_trip', cargoTripId);
  if (trip && (trip.transportCostCents !== amountCents || trip.entryId !== entryId)) {
    await saveRecord(transaction, 'cargo_trip', {
      ...trip,
      transportCostCents: amountCents,
      entryId,
    });
  }
  const serviceRecord = await findLinkedServiceRecord(transaction, id);
  if (serviceRecord && (serviceRecord.costCents !== amountCents || entryId === null)) {
    await saveRecord(transaction, 'maintenance_record', {
      ...serviceRecord,
      costCents: amountCents,
      entryId,
    });
  }
}
