import { addEntry, editWorkday, listRecords } from '@test/actions';
import { createTestFormatter, NOW, TODAY } from '@test/fixtures';
import { createTestPhone } from '@test/test-phone';

import { deleteRecord } from '@/db/records';
import { DAY_MS, getEndOfLocalDate, HOUR_MS } from '@/lib/dates';
import { convertUnitToKm } from '@/lib/units';

import { computeDueStatus } from './due-status';
import { describeDuePoints } from './due-text';
import { loadMaintenanceOverview } from './maintenance-overview';
import { addRecommendedItems, deleteItem, saveServiceRecord } from './maintenance-repository';
import { estimateOdometer, findReadingConflict, updateVehicle } from './odometer';

const OIL = 'recommended-engine-oil';

async function createVehicle(odometerKm, odometerReadAt = NOW - HOUR_MS) {
  const phone = await createTestPhone();
  await phone.write(addRecommendedItems);
  await phone.write((transaction) => updateVehicle(transaction, { odometerKm, odometerReadAt }));
  return phone;
}

function addRecord(phone, fields) {
  const record = {
    id: 'record-1',
    itemId: OIL,
    date: TODAY,
    odometerKm: 0,
    costCents: 0,
    memo: null,
    booksExpense: true,
    ...fields,
  };
  return phone.write((transaction) => saveServiceRecord(transaction, record));
}

function addDrive(phone, daysAgo, manualDistanceKm) {
  const startedAt = NOW - daysAgo * DAY_MS;
  return editWorkday(phone, {
    id: `workday-${daysAgo}`,
    startedAt,
    endedAt: startedAt + HOUR_MS,
    manualDistanceKm,
  });
}

const getOilStatus = async (phone) =>
  (await phone.read(loadMaintenanceOverview)).itemStatuses.find(({ item }) => item.id === OIL)
    .dueStatus;

describe('due status', () => {
  it('follows the latest service, not the last one entered', async () => {
    const phone = await createVehicle(83_500, Date.parse('2026-05-01T08:00Z'));
    phone.device.setTime(Date.parse('2026-05-01T09:00Z'));

    await addRecord(phone, { id: 'april', date: '2026-04-10', odometerKm: 82_000 });
    await addRecord(phone, { id: 'october', date: '2025-10-02', odometerKm: 72_500 });

    expect(await getOilStatus(phone)).toMatchObject({
      dueDate: '2027-04-10',
      dueOdometerKm: 92_000,
      leadingLimit: { remaining: 8500 },
    });
  });

  it('recovers when a mistyped reading is corrected', async () => {
    const phone = await createVehicle(142_000);
    await addRecord(phone, { date: '2027-01-05', odometerKm: 140_000 });
    await addRecord(phone, { id: 'tires', itemId: 'recommended-tires', odometerKm: 1_423_500 });

    await addRecord(phone, { id: 'tires', itemId: 'recommended-tires', odometerKm: 142_350 });

    expect(await getOilStatus(phone)).toMatchObject({
      dueOdometerKm: 150_000,
      leadingLimit: { urgency: 'ok' },
    });
  });

  it('shows the due distance in miles without rounding drift', () => {
    const odometerKm = convertUnitToKm(86_420, 'mi');
    const item = { intervalKm: convertUnitToKm(5000, 'mi'), intervalMonths: null };
    const status = computeDueStatus(
      item,
      { date: TODAY, odometerKm },
      { today: TODAY, odometerKm, dailyDistanceKm: 0 },
    );
    expect(describeDuePoints(status, createTestFormatter('en-US', 'USD', 'mi'))).toBe('91,420 mi');
  });

  it.each([
    ['2026-06-01', 5000, 300, { kind: 'distance', urgency: 'ok' }],
    ['2026-06-01', 5000, 10, { kind: 'date', urgency: 'ok' }],
    ['2026-06-01', 9100, 10, { kind: 'distance', urgency: 'dueSoon' }],
    ['2026-12-14', 5000, 10, { kind: 'date', urgency: 'dueSoon' }],
    ['2026-06-01', 10_420, 0, { kind: 'distance', urgency: 'overdue', remaining: -420 }],
    ['2027-01-02', 5000, 300, { kind: 'date', urgency: 'overdue', remaining: -1 }],
  ])(
    'on %s at %d km and %d km a day is %j',
    (today, odometerKm, dailyDistanceKm, expectedLimit) => {
      const item = { intervalKm: 10_000, intervalMonths: 12 };
      const status = computeDueStatus(
        item,
        { date: '2026-01-01', odometerKm: 0 },
        { today, odometerKm, dailyDistanceKm },
      );
      expect(status.leadingLimit).toMatchObject(expectedLimit);
    },
  );

  it('lists overdue items first and items without history last', async () => {
    const phone = await createVehicle(50_000);
    await addRecord(phone, { date: '2027-01-01', odometerKm: 49_000 });
    await addRecord(phone, {
      id: 'tires',
      itemId: 'recommended-tires',
      date: '2025-01-01',
      odometerKm: 5000,
    });

    const { itemStatuses } = await phone.read(loadMaintenanceOverview);

    expect(itemStatuses.map(({ item }) => item.name)).toEqual([
      'Tires',
      'Engine oil',
      'Brake pads',
      'Coolant',
    ]);
  });
});

describe('odometer', () => {
  async function createDrivenVehicle() {
    const phone = await createVehicle(10_000, NOW - 5 * DAY_MS);
    await addDrive(phone, 6, 50);
    await addDrive(phone, 4, 100);
    await addDrive(phone, 1, 200);
    return phone;
  }

  it.each([
    [TODAY, 10_300],
    ['2027-01-11', 10_100],
    ['2027-01-01', 9950],
  ])('is estimated for %s', async (date, odometerKm) => {
    const phone = await createDrivenVehicle();
    expect(
      await phone.read((reader) => estimateOdometer(reader, getEndOfLocalDate(date))),
    ).toMatchObject({ odometerKm });
  });

  it.each([
    [1_423_500, NOW, 'implausibleJump'],
    [141_000, NOW, 'belowEarlier'],
    [143_000, NOW - 9 * DAY_MS, 'aboveLater'],
    [14_000, NOW - 9 * DAY_MS, 'implausibleJump'],
    [142_350, NOW, undefined],
  ])('judges a reading of %d', async (odometerKm, odometerReadAt, expectedKind) => {
    const phone = await createVehicle(142_000);
    const conflict = await phone.read((reader) =>
      findReadingConflict(reader, { id: 'new', odometerKm, odometerReadAt }),
    );
    expect(conflict?.kind).toBe(expectedKind);
  });
});

describe('items and costs', () => {
  it('adds only the missing recommended items', async () => {
    const phone = await createVehicle(0);
    await phone.write((transaction) => deleteRecord(transaction, 'maintenance_item', OIL));
    await phone.write(addRecommendedItems);
    expect(await listRecords(phone, 'maintenance_item')).toHaveLength(4);
  });

  it('books the cost as an expense on the service date', async () => {
    const phone = await createVehicle(0);
    await addRecord(phone, { date: '2027-01-02', costCents: 8900 });
    expect(await listRecords(phone, 'entry')).toMatchObject([
      { kind: 'expense', date: '2027-01-02', amountCents: 8900, memo: 'Engine oil' },
    ]);
  });

  it('removes the expense when booking is switched off', async () => {
    const phone = await createVehicle(0);
    await addRecord(phone, { costCents: 8900 });
    await addRecord(phone, { costCents: 8900, booksExpense: false });
    expect(await listRecords(phone, 'entry')).toEqual([]);
  });

  it('updates the record when its expense is edited', async () => {
    const phone = await createVehicle(0);
    await addRecord(phone, { costCents: 8900 });
    await addEntry(phone, { ...(await listRecords(phone, 'entry'))[0], amountCents: 9900 });
    expect(await listRecords(phone, 'maintenance_record')).toMatchObject([{ costCents: 9900 }]);
  });

  it('keeps booked expenses when an item is deleted', async () => {
    const phone = await createVehicle(0);
    await addRecord(phone, { costCents: 8900 });
    await phone.write((transaction) => deleteItem(transaction, OIL));
    expect([
      (await listRecords(phone, 'maintenance_record')).length,
      (await listRecords(phone, 'entry')).length,
    ]).toEqual([0, 1]);
  });
});
