import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { deleteRecord, findRecord, saveRecord } from '@/db/records';
import {
  entries,
  type Entry,
  type MaintenanceItem,
  maintenanceItems,
  type MaintenanceRecord,
  maintenanceRecords,
} from '@/db/schema';
import { getEndOfLocalDate, type IsoDate } from '@/lib/dates';

import { listMissingRecommendedItems } from './recommended-items';

/** An expense's id is this prefix and its record's id, so that two phones create the same entry. */
const EXPENSE_ID_PREFIX = 'service-';

export interface ServiceRecordInput extends Omit<MaintenanceRecord, 'entryId' | 'odometerReadAt'> {
  booksExpense: boolean;
}

export function loadItems(reader: Reader): Promise<MaintenanceItem[]> {
  return reader.sql.select().from(maintenanceItems).orderBy(maintenanceItems.name);
}

/** Returns the newest first. While a record's expense exists, its amount is the record's cost. */
export function loadServiceRecords(
  reader: Reader,
  itemId: string,
  limit = -1,
): Promise<MaintenanceRecord[]> {
  return reader.sql
    .select({
      ...getTableColumns(maintenanceRecords),
      costCents: sql<number>`coalesce(${entries.amountCents}, ${maintenanceRecords.costCents})`,
    })
    .from(maintenanceRecords)
    .leftJoin(entries, eq(entries.id, maintenanceRecords.entryId))
    .where(eq(maintenanceRecords.itemId, itemId))
    .orderBy(desc(maintenanceRecords.date), desc(maintenanceRecords.odometerReadAt))
    .limit(limit);
}

export function findServiceExpense(reader: Reader, recordId: string): Promise<Entry | null> {
  return findRecord(reader, 'entry', EXPENSE_ID_PREFIX + recordId);
}

export async function addRecommendedItems(transaction: Transaction): Promise<void> {
  for (const item of listMissingRecommendedItems(await loadItems(transaction))) {
    await saveRecord(transaction, 'maintenance_item', item);
  }
}

/** Deletes the item and its history. Booked expenses stay. */
export async function deleteItem(transaction: Transaction, itemId: string): Promise<void> {
  for (const record of await loadServiceRecords(transaction, itemId)) {
    await deleteRecord(transaction, 'maintenance_record', record.id);
  }
  await deleteRecord(transaction, 'maintenance_item', itemId);
}

/** A record of today is read now, and a back-dated one at the end of its date. */
export async function getOdometerReadTime(
  reader: Reader,
  { id, date }: { id: string; date: IsoDate },
): Promise<number> {
  const savedRecord = await findRecord(reader, 'maintenance_record', id);
  if (savedRecord?.date === date) return savedRecord.odometerReadAt;
  return Math.min(getEndOfLocalDate(date), reader.currentTime);
}

/** Saves the record, and creates, updates or removes its expense. */
export async function saveServiceRecord(
  transaction: Transaction,
  { booksExpense, ...record }: ServiceRecordInput,
): Promise<void> {
  const savedExpense = await findServiceExpense(transaction, record.id);
  const entryId = booksExpense && record.costCents > 0 ? EXPENSE_ID_PREFIX + record.id : null;
  if (entryId !== null) {
    const item = await findRecord(transaction, 'maintenance_item', record.itemId);
    await saveRecord(transaction, 'entry', {
      id: entryId,
      kind: 'expense',
      category: 'repairs',
      paymentMethod: 'card',
      memo: item?.name ?? null,
      cargoTripId: null,
      ...savedExpense,
      date: record.date,
      amountCents: record.costCents,
    });
  } else if (savedExpense) {
    await deleteRecord(transaction, 'entry', savedExpense.id);
  }
  const odometerReadAt = await getOdometerReadTime(transaction, record);
  await saveRecord(transaction, 'maintenance_record', { ...record, odometerReadAt, entryId });
}

export async function deleteServiceRecord(
  transaction: Transaction,
  recordId: string,
  { keepsExpense }: { keepsExpense: boolean },
): Promise<void> {
  const expense = await findServiceExpense(transaction, recordId);
  if (expense && !keepsExpense) await deleteRecord(transaction, 'entry', expense.id);
  await deleteRecord(transaction, 'maintenance_record', recordId);
}
