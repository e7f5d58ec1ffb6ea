import { between, desc, eq, gt, lte } from 'drizzle-orm';

import type { Reader, Transaction } from '@/db/database';
import { deleteRecord, findRecord, saveRecord } from '@/db/records';
import {
  type ScheduleDay,
  scheduleDays,
  type ShiftCycle,
  shiftCycles,
  type ShiftType,
} from '@/db/schema';
import { addToDate, type DateRange, type IsoDate } from '@/lib/dates';

import { type ResolvedDay, resolveScheduleDays } from './schedule';

export const SCHEDULE_TABLES = ['shift_cycle', 'schedule_day'] as const;

export interface ShiftAssignment {
  date: IsoDate;
  /** Null returns the date to its cycle. */
  type: ShiftType | null;
}

export async function loadSchedule(reader: Reader, range: DateRange): Promise<ResolvedDay[]> {
  const firstCycle = await findLatestCycle(reader, range.startDate);
  const cycles = await reader.sql
    .select()
    .from(shiftCycles)
    .where(between(shiftCycles.id, firstCycle?.id ?? range.startDate, range.endDate));
  return resolveScheduleDays(range, cycles, await loadScheduleDays(reader, range));
}

export function loadScheduleDays(reader: Reader, range: DateRange): Promise<ScheduleDay[]> {
  return reader.sql
    .select()
    .from(scheduleDays)
    .where(between(scheduleDays.id, range.startDate, range.endDate));
}

/** Returns the cycle that covers `today`, or else the next one to start. */
export async function findCurrentCycle(reader: Reader, today: IsoDate): Promise<ShiftCycle | null> {
  const cycle = await findLatestCycle(reader, today);
  if (cycle && (cycle.endDate === null || cycle.endDate >= today)) return cycle;
  const [nextCycle] = await loadCyclesAfter(reader, today);
  return nextCycle ?? null;
}

export function loadCyclesAfter(reader: Reader, date: IsoDate): Promise<ShiftCycle[]> {
  return reader.sql
    .select()
    .from(shiftCycles)
    .where(gt(shiftCycles.id, date))
    .orderBy(shiftCycles.id);
}

export async function hasSchedule(reader: Reader): Promise<boolean> {
  const cycles = await reader.sql.select().from(shiftCycles).limit(1);
  if (cycles.length > 0) return true;
  const days = await reader.sql
    .select()
    .from(scheduleDays)
    .where(eq(scheduleDays.source, 'manual'))
    .limit(1);
  return days.length > 0;
}

/** Sets or clears a date's manual type. Returns the assignment that undoes the change. */
export async function assignShift(
  transaction: Transaction,
  { date, type }: ShiftAssignment,
): Promise<ShiftAssignment> {
  const previousDay = await findRecord(transaction, 'schedule_day', date);
  if (type !== null) {
    await saveRecord(transaction, 'schedule_day', { id: date, date, type, source: 'manual' });
  } else if (previousDay) {
    await saveRecord(transaction, 'schedule_day', { ...previousDay, source: 'auto' });
  }
  return { date, type: previousDay?.source === 'manual' ? previousDay.type : null };
}

/** Applies `pattern` from `startDate` on. Manual days and earlier dates do not change. */
export async function saveCycle(
  transaction: Transaction,
  { startDate, pattern }: Pick<ShiftCycle, 'startDate' | 'pattern'>,
): Promise<void> {
  await deleteCyclesAfter(transaction, startDate);
  await saveRecord(transaction, 'shift_cycle', {
    id: startDate,
    startDate,
    endDate: null,
    pattern,
  });
}

/** Leaves `firstEmptyDate` and every later date without a cycle. */
export async function endCycle(transaction: Transaction, firstEmptyDate: IsoDate): Promise<void> {
  const endDate = addToDate(firstEmptyDate, { days: -1 });
  await deleteCyclesAfter(transaction, endDate);
  const cycle = await findLatestCycle(transaction, endDate);
  if (cycle && (cycle.endDate === null || cycle.endDate > endDate)) {
    await saveRecord(transaction, 'shift_cycle', { ...cycle, endDate });
  }
}

async function findLatestCycle(reader: Reader, date: IsoDate): Promise<ShiftCycle | undefined> {
  const [cycle] = await reader.sql
    .select()
    .from(shiftCycles)
    .where(lte(shiftCycles.id, date))
    .orderBy(desc(shiftCycles.id))
    .limit(1);
  return cycle;
}

async function deleteCyclesAfter(transaction: Transaction, date: IsoDate): Promise<void> {
  for (const cycle of await loadCyclesAfter(transaction, date)) {
    await deleteRecord(transaction, 'shift_cycle', cycle.id);
  }
}
