import { Settings } from 'luxon';

import { addToDate, getLocalDate, getWeekRange, listDates } from './dates';

it.each([
  ['2025-08-31', 6, '2026-02-28'],
  ['2023-08-31', 6, '2024-02-29'],
  ['2024-02-29', 12, '2025-02-28'],
])('adds months to %s without overflowing the month', (date, months, expectedDate) => {
  expect(addToDate(date, { months })).toBe(expectedDate);
});

it('dates an instant in the phone’s zone', () => {
  Settings.defaultZone = 'Asia/Seoul';
  expect(getLocalDate(Date.parse('2026-05-31T20:00Z'))).toBe('2026-06-01');
});

it('lists each date once across a daylight-saving change', () => {
  Settings.defaultZone = 'Europe/Berlin';
  expect(listDates({ startDate: '2026-03-28', endDate: '2026-03-30' })).toEqual([
    '2026-03-28',
    '2026-03-29',
    '2026-03-30',
  ]);
});

it.each([
  [1, '2027-01-04'],
  [6, '2027-01-09'],
  [7, '2027-01-10'],
])('starts the week on ISO weekday %d', (firstWeekday, startDate) => {
  expect(getWeekRange('2027-01-10', firstWeekday).startDate).toBe(startDate);
});
