import {
  addEntry,
  addTrip,
  deliverFixes,
  editWorkday,
  finishDay,
  getReport,
  getWorkday,
  listRecords,
  recordDay,
  startDay,
} from '@test/actions';
import { createDriveFixes, createFixes, NOW, TODAY } from '@test/fixtures';
import { createTestPhone } from '@test/test-phone';
import { Settings } from 'luxon';

import { countRoutePoints } from '@/features/route/route-repository';
import { loadTotals } from '@/features/totals/totals-repository';
import { getPeriodRange, HOUR_MS, MINUTE_MS } from '@/lib/dates';

import { findUnfinishedWorkday, suggestEndTimes } from './unfinished-workday';
import { deleteWorkday, getCurrentWorkDate } from './workday-repository';

async function workShift(phone, start, end, id?) {
  phone.device.setTime(Date.parse(start));
  await startDay(phone, id);
  phone.device.setTime(Date.parse(end));
  await finishDay(phone, id);
}

describe('Start and Finish', () => {
  it('starts one workday on a double tap', async () => {
    const phone = await createTestPhone();
    await Promise.all([startDay(phone, 'first'), startDay(phone, 'second')]);
    expect(await listRecords(phone, 'workday')).toMatchObject([{ id: 'first' }]);
  });

  it('keeps a night shift and its 02:00 load on the date of its start', async () => {
    Settings.defaultZone = 'Asia/Seoul';
    const phone = await createTestPhone();
    await workShift(phone, '2026-05-31T22:00+09:00', '2026-06-01T06:30+09:00');

    await addTrip(phone, { loadAt: Date.parse('2026-06-01T02:00+09:00') });

    expect((await getReport(phone, '2026-05-31')).totals).toMatchObject({
      workingTimeMs: 8.5 * HOUR_MS,
      tripCount: 1,
      incomeCents: 15_000,
    });
  });

  it('dates an early start by the local date', async () => {
    Settings.defaultZone = 'Asia/Seoul';
    const phone = await createTestPhone();
    phone.device.setTime(Date.parse('2026-06-01T05:00+09:00'));
    expect((await startDay(phone)).date).toBe('2026-06-01');
  });

  it('counts real hours across a daylight-saving change', async () => {
    Settings.defaultZone = 'Europe/Berlin';
    const phone = await createTestPhone();
    await workShift(phone, '2026-03-28T22:00+01:00', '2026-03-29T06:00+02:00');
    expect((await getReport(phone, '2026-03-28')).totals.workingTimeMs).toBe(7 * HOUR_MS);
  });

  it('keeps the work date after midnight while the shift is active', async () => {
    const phone = await createTestPhone();
    await startDay(phone);
    phone.device.setTime(NOW + 18 * HOUR_MS);
    expect(await phone.read(getCurrentWorkDate)).toBe(TODAY);
  });

  it('adds up a split shift without its break', async () => {
    const phone = await createTestPhone();
    await workShift(phone, '2027-01-14T05:00Z', '2027-01-14T09:00Z', 'morning');
    await workShift(phone, '2027-01-14T15:00Z', '2027-01-14T18:00Z', 'evening');
    expect((await getReport(phone)).totals).toMatchObject({
      workingTimeMs: 7 * HOUR_MS,
      workedDayCount: 1,
    });
  });

  it('never ends before its start when the clock is set back', async () => {
    const phone = await createTestPhone();
    await workShift(phone, '2027-01-14T08:00Z', '2027-01-14T07:00Z');
    expect((await getWorkday(phone)).endedAt).toBe(NOW);
  });
});

describe('editing', () => {
  async function recordMorning() {
    const phone = await createTestPhone();
    await recordDay(
      phone,
      createFixes([
        [0, 37.5],
        [3600, 38],
        [7200, 38],
        [9000, 38.1],
      ]),
    );
    return phone;
  }
  const loadMonthTotals = (phone) =>
    phone.read((reader) => loadTotals(reader, getPeriodRange(TODAY, 'month')));

  it('recomputes the month’s time and distance for an earlier end', async () => {
    const phone = await recordMorning();

    await editWorkday(phone, { endedAt: NOW + HOUR_MS });

    expect(await loadMonthTotals(phone)).toMatchObject({
      workingTimeMs: HOUR_MS,
      distanceKm: expect.closeTo(55.6, 1),
    });
  });

  it('restores the distance when the end is moved back', async () => {
    const phone = await recordMorning();
    await editWorkday(phone, { endedAt: NOW + HOUR_MS });

    await editWorkday(phone, { endedAt: NOW + 150 * MINUTE_MS });

    expect((await getWorkday(phone)).distanceKm).toBeCloseTo(66.7, 1);
  });

  it('keeps a typed distance while recording continues', async () => {
    const phone = await createTestPhone();
    await startDay(phone);
    await editWorkday(phone, { manualDistanceKm: 80 });

    await deliverFixes(phone, createDriveFixes(11));

    expect(await getWorkday(phone)).toMatchObject({
      distanceKm: 80,
      gpsDistanceKm: expect.closeTo(1.112, 3),
    });
  });

  it('returns to the GPS distance when the typed one is cleared', async () => {
    const phone = await recordMorning();
    await editWorkday(phone, { manualDistanceKm: 80 });

    await editWorkday(phone, { manualDistanceKm: null });

    expect(await getWorkday(phone)).toMatchObject({
      distanceSource: 'gps',
      distanceKm: expect.closeTo(66.7, 1),
    });
  });

  it.each([
    ['endBeforeStart', -1, -2],
    ['overlap', -1, 1],
    ['overlap', 1, 2],
    ['endInFuture', 2.5, 3],
    ['startInFuture', 3, 4],
  ])('refuses a new workday with %s', async (reason, startHour, endHour) => {
    const phone = await recordMorning();

    const error = await editWorkday(phone, {
      id: 'new',
      startedAt: NOW + startHour * HOUR_MS,
      endedAt: NOW + endHour * HOUR_MS,
    });

    expect(error).toMatchObject({ reason });
    expect(await listRecords(phone, 'workday')).toHaveLength(1);
  });

  it('adds a past workday that ends when the next one starts', async () => {
    const phone = await recordMorning();
    await editWorkday(phone, {
      id: 'new',
      startedAt: NOW - HOUR_MS,
      endedAt: NOW,
      manualDistanceKm: 40,
    });
    expect(await getWorkday(phone, 'new')).toMatchObject({
      state: 'finished',
      date: TODAY,
      distanceKm: 40,
    });
  });

  it('deletes the points with the workday and keeps the money', async () => {
    const phone = await recordMorning();
    await addEntry(phone);
    const workday = await getWorkday(phone);

    await phone.write((transaction) => deleteWorkday(transaction, workday));

    expect(await phone.read((reader) => countRoutePoints(reader, workday.id))).toBe(0);
    expect((await getReport(phone)).totals).toMatchObject({ workedDayCount: 0, entryCount: 1 });
  });
});

describe('a forgotten workday', () => {
  it.each([
    [24 * HOUR_MS, undefined],
    [24 * HOUR_MS + 1, 'olderThanOneDay'],
  ])('after %d ms is %s', async (ageMs, reason) => {
    const workday = await startDay(await createTestPhone());
    expect(findUnfinishedWorkday([workday], NOW + ageMs)?.reason).toBe(reason);
  });

  it('is offered the last point before the app was opened, and the last movement', async () => {
    const phone = await createTestPhone();
    const workday = await startDay(phone);
    await deliverFixes(
      phone,
      createFixes([
        [0, 37.5],
        [3600, 38],
        [7200, 38],
        [90_001, 38.2],
      ]),
    );

    const endTimes = await phone.read((reader) =>
      suggestEndTimes(reader, findUnfinishedWorkday([workday], NOW + 25 * HOUR_MS)),
    );

    expect(endTimes).toEqual({ lastPointTime: NOW + 2 * HOUR_MS, lastMovementTime: NOW + HOUR_MS });
  });
});
