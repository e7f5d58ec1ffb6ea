import { addEntry, addTrip, editWorkday, recordDay } from '@test/actions';
import { createDriveFixes, createTestFormatter, NOW, TODAY } from '@test/fixtures';
import { createTestPhone } from '@test/test-phone';
import { parse } from 'papaparse';

import { getDayRange, getPeriodRange, HOUR_MS } from '@/lib/dates';

import { createCsv, createDayPdf, createRangePdf } from './export-actions';
import { loadExportData } from './export-data';
import { findRangeError } from './export-range';
import { getPaperSize } from './pdf/document';

const createContext = (phone, locale?) => ({
  ...phone.services,
  ...phone.syncContext,
  formatter: createTestFormatter(locale),
});
const decodeText = ({ bytes }) => Buffer.from(bytes).toString('utf8');
const exportCsv = async (phone, subject, locale?) =>
  decodeText(await createCsv(createContext(phone, locale), subject, getDayRange(TODAY)));
const parseRows = (csv) => parse(csv, { header: true }).data;

it.each([
  ['2024-01-01', '2024-12-31', null],
  ['2024-02-29', '2025-02-28', null],
  ['2024-01-01', '2025-01-01', 'tooLong'],
  ['2024-01-02', '2024-01-01', 'reversed'],
])('judges the range %s to %s', (startDate, endDate, expectedError) => {
  expect(findRangeError({ startDate, endDate })).toBe(expectedError);
});

it('omits future days without records', async () => {
  const phone = await createTestPhone();
  await addEntry(phone, { date: '2027-01-20' });
  const { days } = await phone.read((reader) =>
    loadExportData(reader, getPeriodRange(TODAY, 'month')),
  );
  expect(days.slice(-2).map((day) => day.date)).toEqual([TODAY, '2027-01-20']);
});

describe('CSV', () => {
  async function createPhoneWithMemos() {
    const phone = await createTestPhone();
    await addEntry(phone, { id: 'a', amountCents: 4000, memo: '=1+1' });
    await addEntry(phone, { id: 'b', amountCents: 550, memo: 'toll, "north"' });
    return phone;
  }

  it('keeps memos as text', async () => {
    const rows = parseRows(await exportCsv(await createPhoneWithMemos(), 'entries'));
    expect(rows.map((row) => row.Memo)).toEqual(["'=1+1", 'toll, "north"']);
  });

  it('keeps a negative net as a number', async () => {
    expect(await exportCsv(await createPhoneWithMemos(), 'days')).toMatch(/,-45\.50$/);
  });

  it('uses semicolons where the decimal mark is a comma', async () => {
    expect(await exportCsv(await createPhoneWithMemos(), 'days', 'de-DE')).toMatch(
      /;45,50;-45,50$/,
    );
  });

  it('starts with the UTF-8 byte order mark', async () => {
    const { bytes } = await createCsv(
      createContext(await createPhoneWithMemos()),
      'days',
      getDayRange(TODAY),
    );
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('lists a trip with its local times and cost', async () => {
    const phone = await createTestPhone();
    await addTrip(phone, { loadPlace: '부산항' });
    expect(parseRows(await exportCsv(phone, 'trips'))).toMatchObject([
      {
        'Loading place': '부산항',
        'Loading time': '2027-01-14 08:00',
        'Transport cost (USD)': '150.00',
        Paid: 'No',
      },
    ]);
  });
});

describe('PDF', () => {
  it('escapes the driver’s text', async () => {
    const phone = await createTestPhone();
    await addTrip(phone, { client: 'A&B <script>' });
    expect(decodeText(await createRangePdf(createContext(phone), getDayRange(TODAY)))).toContain(
      'A&amp;B &lt;script&gt;',
    );
  });

  it('marks a typed distance', async () => {
    const phone = await createTestPhone();
    await editWorkday(phone, {
      id: 'typed',
      startedAt: NOW - HOUR_MS,
      endedAt: NOW,
      manualDistanceKm: 120,
    });
    expect(decodeText(await createRangePdf(createContext(phone), getDayRange(TODAY)))).toContain(
      '* 120 km',
    );
  });

  it('draws the day’s route as inline SVG', async () => {
    const phone = await createTestPhone();
    await recordDay(phone, createDriveFixes(3));
    expect(decodeText(await createDayPdf(createContext(phone), TODAY))).toMatch(
      /<svg[^]*<polyline points="350\.0,\d/,
    );
  });

  it.each([
    ['en-US', 'Letter'],
    ['fr-CA', 'Letter'],
    ['ko-KR', 'A4'],
    ['de', 'A4'],
  ])('uses the paper of %s', (locale, paperSize) => {
    expect(getPaperSize(locale)).toBe(paperSize);
  });
});
