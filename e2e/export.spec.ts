import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

import type { Entry, Workday } from '@/db/schema';
import { createWorkday } from '@/features/workday/workday-repository';
import { getLocalTime, listDates } from '@/lib/dates';

import { generateHistory } from '../dev/history/generate-history';
import { generateDemoHistory } from './scenes/scene';
import { createAccount, test, TODAY } from './support/fixtures';
import type { Phone } from './support/phone';

/** Each day has 120 km, an earning of 100 and an expense of 40. */
function createUniformHistory(startDate: string, endDate: string) {
  const dates = listDates({ startDate, endDate });
  const entry = {
    category: 'other',
    paymentMethod: 'cash',
    memo: null,
    cargoTripId: null,
  } as const;
  return {
    workday: dates.map((date): Workday => ({
      ...createWorkday(date, 'device', getLocalTime(date, 8)),
      state: 'finished',
      endedAt: getLocalTime(date, 17),
      distanceKm: 120,
      distanceSource: 'manual',
    })),
    entry: dates.flatMap((date): Entry[] => [
      { ...entry, id: `in-${date}`, date, kind: 'earning', amountCents: 10_000 },
      { ...entry, id: `out-${date}`, date, kind: 'expense', amountCents: 4_000 },
    ]),
  };
}

const DAY_ROW = /\d{4} 8:00\sAM – 5:00\sPM 9 h 00 \* 120 km \$100\.00 \$40\.00 \$60\.00/g;

async function openExport(phone: Phone, range?: [string, string]) {
  await phone.tap('Settings', 'Export records');
  if (!range) return;
  await phone.setDate('From', range[0]);
  await phone.setDate('To', range[1]);
}

/** Returns the text of each page, and leaves the PDF in the test's output directory. */
async function exportPdf(phone: Phone) {
  const { fileName, bytes } = await phone.shareFile('Export PDF');
  await writeFile(test.info().outputPath(fileName), bytes);
  const { text: pages } = await extractText(new Uint8Array(bytes));
  return { fileName, bytes, pages, text: pages.join('\n') };
}

test('acceptance 10: a three-day range gives a PDF with three rows and totals', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    account: await createAccount(createUniformHistory('2027-01-04', '2027-01-09')),
  });
  await phone.updateDevice({ isOnline: false });
  await openExport(phone, ['01/05/2027', '01/07/2027']);

  const { fileName, text } = await exportPdf(phone);

  expect(fileName).toBe('Roadtally 2027-01-05 to 2027-01-07.pdf');
  expect(text.match(DAY_ROW)).toHaveLength(3);
  expect(text).toContain('Total 27 h 00 360 km $300.00 $120.00 $180.00');
});

test('prints a leap year whole, with a table header on every page', async ({ openPhone }) => {
  const phone = await openPhone({
    account: await createAccount(createUniformHistory('2024-01-01', '2024-12-31')),
  });
  await openExport(phone, ['01/01/2024', '12/31/2024']);

  const { pages, text } = await exportPdf(phone);

  expect(text.match(DAY_ROW)).toHaveLength(366);
  expect(text).toContain('43,920 km $36,600.00 $14,640.00 $21,960.00');
  expect(pages.filter((page) => !page.includes('Hours Distance Income Expenses Net'))).toEqual([]);
});

test('prints Korean, Japanese and markup characters as text', async ({ phone }) => {
  await phone.tap('Add trip');
  await phone.fillFields({
    'Loading place': '부산항',
    'Unloading place': '東京倉庫',
    Client: 'A&B <물류>',
  });
  await phone.tap('Save trip');
  await openExport(phone);

  const { text } = await exportPdf(phone);

  for (const expectedText of ['부산항', '東京倉庫', 'A&B <물류>'])
    expect(text).toContain(expectedText);
});

test('prints a busy day’s report on one page', async ({ openPhone }) => {
  const history = generateHistory({ today: TODAY, dayCount: 1, routeDayCount: 1, isHeavy: true });
  const phone = await openPhone({ account: await createAccount(history) });
  await phone.tap(/^Yesterday/);
  await expect(phone.page.getByRole('img', { name: 'Map of the route' })).toBeVisible();

  const { pages } = await exportPdf(phone);

  expect(pages).toEqual([
    expect.stringMatching(/Daily report[^]*Route[^]*Cargo trips[^]*Earnings and expenses/),
  ]);
});

test('opens a saved export on a second phone', async ({ openPhone }) => {
  const account = await createAccount(generateDemoHistory());
  const phone = await openPhone({ account });
  await openExport(phone);
  const { bytes } = await exportPdf(phone);
  await expect(phone.getText('Backed up')).toBeVisible();

  const secondPhone = await openPhone({ account });
  await openExport(secondPhone);

  expect((await secondPhone.shareFile(/Tap to download/)).bytes).toEqual(bytes);
});

test('retries a failed export', async ({ phone }) => {
  await phone.addEntry('earning', '100');
  await openExport(phone);
  await phone.updateDevice({ storage: 'full' });
  await phone.tap('Export PDF');
  await expect(phone.getText('The export did not finish')).toBeVisible();
  await phone.updateDevice({ storage: 'ok' });

  expect((await phone.shareFile('Retry')).fileName).toBe('Roadtally 2027-01-01 to 2027-01-31.pdf');
});
