import { addEntry, getReport } from '@test/actions';
import { createTestPhone } from '@test/test-phone';
import * as fc from 'fast-check';
import { Settings } from 'luxon';

import { SHIFT_TYPES } from '@/db/schema';
import { addToDate, getDayRange } from '@/lib/dates';

import {
  assignShift,
  endCycle,
  findCurrentCycle,
  loadSchedule,
  saveCycle,
} from './schedule-repository';

const setCycle = (phone, startDate, pattern) =>
  phone.write((transaction) => saveCycle(transaction, { startDate, pattern }));
const setDay = (phone, date, type) =>
  phone.write((transaction) => assignShift(transaction, { date, type }));

function getTypes(phone, ...dates) {
  return Promise.all(
    dates.map(
      async (date) =>
        (await phone.read((reader) => loadSchedule(reader, getDayRange(date))))[0].type,
    ),
  );
}

async function createScheduledPhone() {
  const phone = await createTestPhone();
  await setCycle(phone, '2026-03-28', ['day', 'night', 'off']);
  return phone;
}

it('counts a cycle from a start date in the past', async () => {
  const phone = await createTestPhone();
  await setCycle(phone, '2026-02-26', ['day', 'day', 'night', 'off']);
  expect(await getTypes(phone, '2026-03-04', '2026-03-05', '2026-03-06', '2027-06-01')).toEqual([
    'night',
    'off',
    'day',
    'day',
  ]);
});

it('stays in step across a daylight-saving change', async () => {
  Settings.defaultZone = 'Europe/Berlin';
  expect(await getTypes(await createScheduledPhone(), '2026-03-30')).toEqual(['off']);
});

it('keeps a shift and an earning on their date in another time zone', async () => {
  Settings.defaultZone = 'America/Toronto';
  const phone = await createTestPhone();
  await setDay(phone, '2026-06-01', 'night');
  await addEntry(phone, { date: '2026-06-01', kind: 'earning', amountCents: 20_000 });

  Settings.defaultZone = 'Asia/Seoul';

  expect(await getReport(phone, '2026-06-01')).toMatchObject({
    type: 'night',
    totals: { incomeCents: 20_000 },
  });
});

it('returns a manual day to its cycle', async () => {
  const phone = await createScheduledPhone();
  await setDay(phone, '2026-03-29', 'all');

  await setDay(phone, '2026-03-29', null);

  expect(await getTypes(phone, '2026-03-29')).toEqual(['night']);
});

it('returns the assignment that undoes a change', async () => {
  const phone = await createScheduledPhone();
  await setDay(phone, '2026-03-29', 'all');
  expect(await setDay(phone, '2026-03-29', 'off')).toEqual({ date: '2026-03-29', type: 'all' });
});

it('replaces a cycle that starts later', async () => {
  const phone = await createScheduledPhone();
  await setCycle(phone, '2026-03-01', ['all']);
  expect(await getTypes(phone, '2026-03-29')).toEqual(['all']);
});

it('ends a cycle from a date', async () => {
  const phone = await createScheduledPhone();
  await phone.write((transaction) => endCycle(transaction, '2026-03-30'));
  expect(await getTypes(phone, '2026-03-29', '2026-03-30')).toEqual(['night', null]);
});

it('opens the editor with an upcoming cycle when none is running', async () => {
  const phone = await createScheduledPhone();
  expect(await phone.read((reader) => findCurrentCycle(reader, '2026-03-01'))).toMatchObject({
    startDate: '2026-03-28',
  });
});

it('never changes a manual day or an earlier date by saving a cycle', async () => {
  const range = { startDate: '2027-01-01', endDate: '2027-03-31' };
  const dates = fc.nat(80).map((days) => addToDate(range.startDate, { days }));
  const types = fc.constantFrom(...SHIFT_TYPES);
  const cycles = fc.array(fc.tuple(dates, fc.array(types, { minLength: 1, maxLength: 28 })), {
    minLength: 1,
  });

  const property = fc.asyncProperty(
    fc.array(fc.tuple(dates, types)),
    cycles,
    async (manualDays, savedCycles) => {
      const phone = await createTestPhone();
      for (const [date, type] of manualDays) await setDay(phone, date, type);

      for (const [startDate, pattern] of savedCycles) {
        const loadProtectedDays = async () =>
          (await phone.read((reader) => loadSchedule(reader, range)))
            .filter((day) => day.isManual || day.date < startDate)
            .map((day) => [day.date, day.type]);
        const daysBefore = await loadProtectedDays();
        await setCycle(phone, startDate, pattern);
        expect(await loadProtectedDays()).toEqual(daysBefore);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
