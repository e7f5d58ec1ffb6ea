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
import { createDriveFixes, createEntry, NOW } from '@test/fixtures';
import { createPhonePair, syncInTurn } from '@test/test-phone';

import { deleteRecord, saveRecord } from '@/db/records';
import { updatePreferences } from '@/features/preferences/preferences-repository';
import { countRoutePoints } from '@/features/route/route-repository';
import { assignShift } from '@/features/schedule/schedule-repository';
import { findUnfinishedWorkday } from '@/features/workday/unfinished-workday';
import { deleteWorkday, loadActiveWorkdays } from '@/features/workday/workday-repository';
import { HOUR_MS, MINUTE_MS } from '@/lib/dates';

import { countOutbox, loadRejectedStates } from './outbox';
import { pullProgress, pullRecords } from './pull';
import { pushRecords } from './push';
import { exchangeChanges } from './sync-run';

const countPoints = (phone) => phone.read((reader) => countRoutePoints(reader, 'workday-1'));

async function removeWorkday(phone) {
  const workday = await getWorkday(phone);
  await phone.write((transaction) => deleteWorkday(transaction, workday));
}

describe('records', () => {
  it('lets a later deletion win over an offline edit', async () => {
    const [a, b] = await createPhonePair();
    await addEntry(a);
    await syncInTurn(a, b);
    b.device.setTime(NOW + HOUR_MS);
    await addEntry(b, { amountCents: 1 });
    a.device.setTime(NOW + HOUR_MS + 5 * MINUTE_MS);
    await a.write((transaction) => deleteRecord(transaction, 'entry', 'entry-1'));

    await pullRecords(a.syncContext);
    await syncInTurn(a, b, a);

    expect([await listRecords(a, 'entry'), await listRecords(b, 'entry')]).toEqual([[], []]);
  });

  it('delivers a record that is pushed after the other phone’s last pull', async () => {
    const [a, b] = await createPhonePair();
    await addEntry(b);
    a.device.setTime(NOW + HOUR_MS);
    await a.sync();

    await syncInTurn(b, a);

    expect(await listRecords(a, 'entry')).toEqual([createEntry()]);
  });

  it('lets a later edit win over one from a fast clock', async () => {
    const [a, b] = await createPhonePair();
    a.device.setTime(NOW + HOUR_MS);
    await addEntry(a, { amountCents: 15_000 });
    await syncInTurn(a, b);
    b.device.setTime(NOW + 10 * MINUTE_MS);
    await addEntry(b, { amountCents: 18_000 });

    await syncInTurn(b, a);

    expect([...(await listRecords(a, 'entry')), ...(await listRecords(b, 'entry'))]).toMatchObject([
      { amountCents: 18_000 },
      { amountCents: 18_000 },
    ]);
  });

  it('leaves one earning after a trip’s cost goes 150, 0, 180', async () => {
    const [a, b] = await createPhonePair();

    for (const transportCostCents of [15_000, 0, 18_000]) {
      await addTrip(a, { transportCostCents });
      await syncInTurn(a, b);
    }

    expect([await listRecords(a, 'entry'), await listRecords(b, 'entry')]).toMatchObject([
      [{ amountCents: 18_000 }],
      [{ amountCents: 18_000 }],
    ]);
  });

  it('shows a trip at its earning’s amount after conflicting edits', async () => {
    const [a, b] = await createPhonePair();
    await addTrip(a);
    await syncInTurn(a, b);
    await addTrip(a, { transportCostCents: 18_000 });
    b.device.setTime(NOW + HOUR_MS);
    await addTrip(b, { isPaid: true });

    await syncInTurn(a, b);

    expect((await getReport(b)).trips).toMatchObject([
      { isPaid: true, transportCostCents: 18_000 },
    ]);
  });

  it('keeps a record dirty that is edited during its push', async () => {
    const [a] = await createPhonePair();
    await addEntry(a);
    a.fetch.mockImplementationOnce(async (request) => {
      await addEntry(a, { amountCents: 1 });
      return a.server.fetch(request);
    });

    await pushRecords(a.syncContext);

    expect(await a.read(countOutbox)).toMatchObject({ recordCount: 1 });
  });

  it('keeps a rejected record with its reason and delivers the others', async () => {
    const [a, b] = await createPhonePair();
    await addEntry(a, { id: 'invalid', amountCents: 0 });
    await addEntry(a, { id: 'valid' });

    await syncInTurn(a, b);

    expect(await listRecords(b, 'entry')).toMatchObject([{ id: 'valid' }]);
    expect(await a.read((reader) => loadRejectedStates(reader, 9))).toMatchObject([
      { recordId: 'invalid', dirty: true, rejectionReason: 'data.amountCents: greater_than_equal' },
    ]);
  });

  it('merges the same calendar day set on two offline phones', async () => {
    const [a, b] = await createPhonePair();
    await a.write((transaction) => assignShift(transaction, { date: '2027-02-01', type: 'day' }));
    b.device.setTime(NOW + 1);
    await b.write((transaction) => assignShift(transaction, { date: '2027-02-01', type: 'night' }));

    await syncInTurn(a, b, a);

    expect(await listRecords(a, 'schedule_day')).toMatchObject([{ type: 'night' }]);
  });

  it('gives a second phone the account’s currency', async () => {
    const [a, b] = await createPhonePair();
    await a.write((transaction) =>
      updatePreferences(transaction, a.services.locale, { currency: 'KRW' }),
    );

    await syncInTurn(b, a, b);

    expect(await listRecords(b, 'preferences')).toMatchObject([{ currency: 'KRW' }]);
  });

  it('resumes an interrupted first pull from its last page', async () => {
    const [a, b] = await createPhonePair();
    await a.write(async (transaction) => {
      for (let index = 0; index < 1200; index += 1)
        await saveRecord(transaction, 'entry', createEntry({ id: `entry-${index}` }));
    });
    await a.sync();
    b.fetch.mockImplementationOnce(b.server.fetch).mockRejectedValueOnce(new Error('timeout'));
    await expect(b.sync()).rejects.toThrow('timeout');
    expect(await b.read(pullProgress.load)).toMatchObject({ isRestored: false, recordCount: 1000 });

    await b.sync();

    expect(await b.read(pullProgress.load)).toMatchObject({ isRestored: true, recordCount: 1201 });
  });
});

describe('routes', () => {
  async function createPairWithRoute() {
    const [a, b] = await createPhonePair();
    await recordDay(a, createDriveFixes(11));
    await a.sync();
    return [a, b];
  }

  it('shows the distance before the route has arrived', async () => {
    const [, b] = await createPairWithRoute();
    await exchangeChanges(b.syncContext);
    expect(await getReport(b)).toMatchObject({
      pendingWorkdayIds: ['workday-1'],
      totals: { distanceKm: expect.closeTo(1.112, 3) },
    });
  });

  it('gives a second phone the same report', async () => {
    const [a, b] = await createPairWithRoute();
    await b.sync();
    expect(await getReport(b)).toEqual(await getReport(a));
  });

  it('asks for a typed distance when times change without the whole route', async () => {
    const [, b] = await createPairWithRoute();
    await exchangeChanges(b.syncContext);
    b.device.setTime(NOW + HOUR_MS);
    expect(await editWorkday(b, { endedAt: NOW + MINUTE_MS })).toEqual({
      reason: 'routeIncomplete',
    });
  });

  it('deletes the points of a workday that was deleted elsewhere', async () => {
    const [a, b] = await createPairWithRoute();
    await b.sync();
    await removeWorkday(b);

    await syncInTurn(b, a);

    expect(await countPoints(a)).toBe(0);
  });

  it('uploads the route again when a later edit restores a deleted workday', async () => {
    const [a, b] = await createPairWithRoute();
    await b.sync();
    await removeWorkday(b);
    await b.sync();
    a.device.setTime(NOW + HOUR_MS);
    await editWorkday(a, { manualDistanceKm: 5 });

    await syncInTurn(a, b);

    expect(await countPoints(b)).toBe(11);
  });

  it('does not record into another phone’s workday', async () => {
    const [a, b] = await createPhonePair();
    await startDay(a);
    await syncInTurn(a, b);

    await deliverFixes(b, createDriveFixes(3));

    expect(await countPoints(b)).toBe(0);
  });

  it('adds the recording phone’s unsynced points to a workday finished elsewhere', async () => {
    const [a, b] = await createPhonePair();
    await startDay(a);
    await syncInTurn(a, b);
    await deliverFixes(a, createDriveFixes(11));
    b.device.setTime(NOW + HOUR_MS);
    await finishDay(b);

    await syncInTurn(b, a, a, b);

    expect(await getWorkday(b)).toMatchObject({
      state: 'finished',
      routePointCount: 11,
      distanceKm: expect.closeTo(1.112, 3),
    });
  });

  it('asks to finish the older of two active workdays', async () => {
    const [a, b] = await createPhonePair();
    await startDay(a, 'older');
    b.device.setTime(NOW + HOUR_MS);
    await startDay(b, 'newer');

    await syncInTurn(a, b);

    const unfinishedWorkday = findUnfinishedWorkday(
      await b.read(loadActiveWorkdays),
      NOW + HOUR_MS,
    );
    expect(unfinishedWorkday).toMatchObject({
      workday: { id: 'older' },
      latestEndTime: NOW + HOUR_MS,
    });
  });
});
