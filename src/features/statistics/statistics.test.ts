import { addEntry, getReport } from '@test/actions';
import { createTestFormatter } from '@test/fixtures';
import { createTestPhone } from '@test/test-phone';
import * as fc from 'fast-check';

import { getSignedCents, loadMoneyMonth } from '@/features/money/money-month';
import { sumBy } from '@/lib/collections';
import { addToDate } from '@/lib/dates';

import { computeValueTicks, formatCompactNumber } from './chart-axes';
import { groupExpenseSlices, loadStatistics } from './statistics';

it('agrees to the cent with the daily reports and the month tables', async () => {
  const entries = fc.array(
    fc.record({
      date: fc.nat(365).map((days) => addToDate('2024-01-01', { days })),
      kind: fc.constantFrom('earning', 'expense'),
      category: fc.constantFrom('fuel', 'other', 'Ferry'),
      amountCents: fc.integer({ min: 1, max: 9_999_999_999 }),
    }),
    { maxLength: 40, size: 'max' },
  );

  const property = fc.asyncProperty(entries, async (savedEntries) => {
    const phone = await createTestPhone();
    for (const [index, entry] of savedEntries.entries())
      await addEntry(phone, { ...entry, id: `entry-${index}` });

    const year = await phone.read((reader) =>
      loadStatistics(reader, { unit: 'year', startDate: '2024-01-01' }),
    );
    const months = await Promise.all(
      year.buckets.map(({ startDate }) =>
        phone.read((reader) => loadMoneyMonth(reader, startDate)),
      ),
    );
    const reports = await Promise.all(
      [...new Set(savedEntries.map(({ date }) => date))].map((date) => getReport(phone, date)),
    );

    const expectedNetCents = sumBy(savedEntries, getSignedCents);
    expect(year.totals.netCents).toBe(expectedNetCents);
    expect(sumBy(reports, (report) => report.totals.netCents)).toBe(expectedNetCents);
    expect(
      sumBy(
        months.flatMap((month) => month.categoryTotals),
        getSignedCents,
      ),
    ).toBe(expectedNetCents);
    expect(year.buckets.map((bucket) => bucket.totals)).toEqual(
      months.map((month) => month.totals),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

it('nets 0.30 against 0.10 and 0.20 to exactly zero', async () => {
  const phone = await createTestPhone();
  await addEntry(phone, { id: 'a', kind: 'earning', amountCents: 30 });
  await addEntry(phone, { id: 'b', amountCents: 10 });
  await addEntry(phone, { id: 'c', amountCents: 20 });
  expect(createTestFormatter().formatMoney((await getReport(phone)).totals.netCents)).toBe('$0.00');
});

it.each([
  ['month', '2027-01-01', { startDate: '2026-12-01', endDate: '2026-12-14' }],
  ['month', '2026-12-01', { startDate: '2026-11-01', endDate: '2026-11-30' }],
  ['year', '2027-01-01', { startDate: '2026-01-01', endDate: '2026-01-14' }],
])(
  'compares the %s from %s with the matching days before',
  async (unit, startDate, expectedRange) => {
    const phone = await createTestPhone();
    expect(
      (await phone.read((reader) => loadStatistics(reader, { unit, startDate }))).previousRange,
    ).toEqual(expectedRange);
  },
);

it('groups the small expense categories', () => {
  const totals = [900, 80, 12, 8].map((amountCents, index) => ({
    kind: 'expense',
    category: `category-${index}`,
    amountCents,
  }));
  expect(groupExpenseSlices(totals)).toMatchObject([
    { amountCents: 900 },
    { amountCents: 80 },
    { category: null, amountCents: 20 },
  ]);
});

it('labels an axis in won with short round values', () => {
  const labels = computeValueTicks(13_400_000).map((value) =>
    formatCompactNumber(value, createTestFormatter()),
  );
  expect(labels).toEqual(['0', '8M', '16M']);
});
