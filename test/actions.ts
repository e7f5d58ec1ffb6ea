/** What a driver does, as calls to the repositories of a test phone. */
import { findRecord } from '@/db/records';
import type { Entry } from '@/db/schema';
import type { RecordTableName } from '@/db/tables';
import { RECORD_TABLES } from '@/db/tables';
import { saveTrip, type TripInput } from '@/features/cargo/trip-repository';
import { loadDailyReport } from '@/features/daily-report/daily-report';
import { saveEntry } from '@/features/money/entry-repository';
import { createDayRouteLoader } from '@/features/route/day-route';
import { applyWorkdayEdit, type WorkdayEdit } from '@/features/workday/workday-editing';
import { finishWorkday, startWorkday } from '@/features/workday/workday-repository';
import type { LocationFix } from '@/services/location';

import { createEntry, createTripInput, TODAY } from './fixtures';
import type { TestPhone } from './test-phone';

const WORKDAY_ID = 'workday-1';

export function startDay(phone: TestPhone, id = WORKDAY_ID) {
  return phone.write((transaction) =>
    startWorkday(transaction, { id, deviceId: phone.deviceId, routeEnabled: true }),
  );
}

/** Delivers the fixes one at a time, and moves the clock along. */
export async function deliverFixes(phone: TestPhone, fixes: LocationFix[]) {
  for (const fix of fixes) {
    phone.device.setTime(Math.max(fix.recordedAt, phone.device.clock.getTime()));
    await phone.recorder.handleFixes([fix]);
  }
}

export function finishDay(phone: TestPhone, workdayId = WORKDAY_ID, endedAt?: number) {
  return phone.write((transaction) => finishWorkday(transaction, { workdayId, endedAt }));
}

export async function recordDay(phone: TestPhone, fixes: LocationFix[], id = WORKDAY_ID) {
  await startDay(phone, id);
  await deliverFixes(phone, fixes);
  await finishDay(phone, id);
}

export async function getWorkday(phone: TestPhone, id = WORKDAY_ID) {
  return (await phone.read((reader) => findRecord(reader, 'workday', id)))!;
}

/** Edits a workday, or adds one if `changes` holds a new id and both times. */
export async function editWorkday(phone: TestPhone, changes: Partial<WorkdayEdit>) {
  const id = changes.id ?? WORKDAY_ID;
  const edit = {
    ...(await getWorkday(phone, id)),
    id,
    deviceId: phone.deviceId,
    manualDistanceKm: null,
    ...changes,
  };
  return phone.write((transaction) => applyWorkdayEdit(transaction, edit));
}

export function addEntry(phone: TestPhone, fields: Partial<Entry> = {}) {
  return phone.write((transaction) => saveEntry(transaction, createEntry(fields)));
}

export function addTrip(phone: TestPhone, fields: Partial<TripInput> = {}) {
  return phone.write((transaction) => saveTrip(transaction, createTripInput(fields)));
}

export function getReport(phone: TestPhone, date = TODAY) {
  return phone.read((reader) => loadDailyReport(reader, date, createDayRouteLoader()));
}

export function listRecords(phone: Pick<TestPhone, 'read'>, tableName: RecordTableName) {
  const table = RECORD_TABLES[tableName];
  return phone.read((reader) => reader.sql.select().from(table).orderBy(table.id));
}
