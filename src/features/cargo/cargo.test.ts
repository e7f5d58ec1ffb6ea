import {
  addEntry,
  addTrip,
  editWorkday,
  finishDay,
  getReport,
  listRecords,
  recordDay,
  startDay,
} from '@test/actions';
import { createDriveFixes, NOW, TODAY } from '@test/fixtures';
import { createTestPhone } from '@test/test-phone';
import { Settings } from 'luxon';

import { deleteEntry } from '@/features/money/entry-repository';
import { DAY_MS, HOUR_MS } from '@/lib/dates';

import { loadTripFormData } from './trip-form-data';
import { loadOwedCents, loadTripPage } from './trip-queries';
import { deleteTrip } from './trip-repository';

async function createPhoneWithTrip(fields = {}) {
  const phone = await createTestPhone();
  await addTrip(phone, fields);
  return phone;
}

const getEarning = async (phone) => (await listRecords(phone, 'entry'))[0];
const getTrip = async (phone) => (await listRecords(phone, 'cargo_trip'))[0];
const loadPage = (phone, filter = {}, cursor = null) =>
  phone.read((reader) =>
    loadTripPage(reader, { searchText: '', isUnpaidOnly: false, ...filter }, cursor),
  );

describe('the linked earning', () => {
  it('counts as income while the trip is unpaid', async () => {
    expect((await getReport(await createPhoneWithTrip())).totals.incomeCents).toBe(15_000);
  });

  it('moves with the loading date', async () => {
    const phone = await createPhoneWithTrip();
    await addTrip(phone, { loadAt: NOW - DAY_MS });
    expect(await listRecords(phone, 'entry')).toMatchObject([{ date: '2027-01-13' }]);
  });

  it('is removed by a cost of zero', async () => {
    const phone = await createPhoneWithTrip();
    await addTrip(phone, { transportCostCents: 0 });
    expect(await listRecords(phone, 'entry')).toEqual([]);
  });

  it('updates the trip when its amount is edited', async () => {
    const phone = await createPhoneWithTrip();
    await addEntry(phone, { ...(await getEarning(phone)), amountCents: 18_000 });
    expect((await getTrip(phone)).transportCostCents).toBe(18_000);
  });

  it('is not restored by marking the trip paid', async () => {
    const phone = await createPhoneWithTrip();
    const earning = await getEarning(phone);
    await phone.write((transaction) => deleteEntry(transaction, earning));

    await addTrip(phone, { isPaid: true });

    expect(await getReport(phone)).toMatchObject({
      entries: [],
      trips: [{ isPaid: true, transportCostCents: 15_000 }],
    });
  });

  it.each([
    [false, []],
    [true, [{ cargoTripId: null, memo: 'Harbour → Depot' }]],
  ])('follows keepsEarning %s when the trip is deleted', async (keepsEarning, expectedEntries) => {
    const phone = await createPhoneWithTrip();
    await phone.write((transaction) => deleteTrip(transaction, 'load-1', { keepsEarning }));
    expect(await listRecords(phone, 'entry')).toMatchObject(expectedEntries);
  });
});

describe('the workday link', () => {
  it('is made when the workday starts after the trip was saved', async () => {
    const phone = await createPhoneWithTrip({ loadAt: NOW + HOUR_MS });
    await startDay(phone);
    expect((await getTrip(phone)).workdayId).toBe('workday-1');
  });

  it('goes to the part of a split shift that contains the load', async () => {
    const phone = await createPhoneWithTrip({ loadAt: NOW + 5 * HOUR_MS });
    await recordDay(phone, [], 'morning');
    phone.device.setTime(NOW + 4 * HOUR_MS);
    await startDay(phone, 'afternoon');

    await finishDay(phone, 'afternoon', NOW + 6 * HOUR_MS);

    expect((await getTrip(phone)).workdayId).toBe('afternoon');
  });

  it('moves a load logged ahead of a night shift, and its earning, to that shift’s date', async () => {
    const phone = await createPhoneWithTrip({ loadAt: NOW + 18 * HOUR_MS });
    await startDay(phone);

    await finishDay(phone, undefined, NOW + 20 * HOUR_MS);

    expect((await getReport(phone)).totals).toMatchObject({ tripCount: 1, incomeCents: 15_000 });
  });

  it('changes no date when a finished workday is extended over the load', async () => {
    const phone = await createPhoneWithTrip({ loadAt: NOW + 18 * HOUR_MS });
    await recordDay(phone, []);
    phone.device.setTime(NOW + DAY_MS);

    await editWorkday(phone, { endedAt: NOW + 20 * HOUR_MS });

    expect(await getTrip(phone)).toMatchObject({ workdayId: 'workday-1', date: '2027-01-15' });
  });

  it('keeps the date when the trip is saved again in another time zone', async () => {
    const phone = await createPhoneWithTrip();
    Settings.defaultZone = 'Pacific/Honolulu';
    await addTrip(phone, { isPaid: true });
    expect((await getTrip(phone)).date).toBe(TODAY);
  });

  it('gives the loaded share of the distance', async () => {
    const phone = await createPhoneWithTrip({ loadAt: NOW + 30_000, unloadAt: NOW + 90_000 });
    await recordDay(phone, createDriveFixes(11));
    expect((await getReport(phone)).loadedShare).toBeCloseTo(0.4, 6);
  });
});

describe('the log', () => {
  it('pages through trips with equal times without loss or repetition', async () => {
    const phone = await createTestPhone();
    for (let index = 0; index < 35; index += 1) await addTrip(phone, { id: `load-${index}` });

    const firstPage = await loadPage(phone);
    const secondPage = await loadPage(phone, {}, firstPage.at(-1));

    expect(secondPage).toHaveLength(5);
    expect(new Set([...firstPage, ...secondPage].map((trip) => trip.id)).size).toBe(35);
  });

  it.each([
    [' MÜNCHEN ', 1],
    ['ооо pallets', 1],
    ['[a]', 1],
    ['50%', 1],
    ['*', 0],
    ["' or 1=1 --", 0],
    ['münchen timber', 0],
  ])('finds %j in %d trips', async (searchText, expectedCount) => {
    const phone = await createPhoneWithTrip({ loadPlace: 'München [A]', client: 'ООО 50%' });
    expect(await loadPage(phone, { searchText })).toHaveLength(expectedCount);
  });

  it('totals only what is still owed', async () => {
    const phone = await createPhoneWithTrip();
    await addTrip(phone, { id: 'paid', isPaid: true });
    expect(await phone.read(loadOwedCents)).toBe(15_000);
  });

  it('repeats a trip as a new, unpaid one that loads now', async () => {
    const phone = await createPhoneWithTrip({ loadAt: NOW - DAY_MS, isPaid: true });
    const { initialTrip } = await phone.read((reader) =>
      loadTripFormData(reader, { repeatedTripId: 'load-1' }, 'new'),
    );
    expect(initialTrip).toMatchObject({
      id: 'new',
      loadPlace: 'Harbour',
      loadAt: NOW,
      unloadAt: NOW + HOUR_MS,
      isPaid: false,
    });
  });
});
