import { formatDateInput, parseDateInput } from './date-input';

it.each([
  ['1/5/2027', 'en-US', '2027-01-05'],
  ['1.5.27', 'de-DE', '2027-05-01'],
  [' 2027-01-05 ', 'en-GB', '2027-01-05'],
  ['27. 1. 5.', 'ko-KR', '2027-01-05'],
  ['31/01/2027', 'en-US', null],
  ['2/29/2027', 'en-US', null],
  ['1/5/202', 'en-US', null],
  ['1/5', 'en-US', null],
])('reads %j in %s as %s', (text, locale, expectedDate) => {
  expect(parseDateInput(text, locale)).toBe(expectedDate);
});

it.each(['en-US', 'de-DE', 'ko-KR', 'ar-EG', 'th-TH'])(
  'reads back its own text in %s',
  (locale) => {
    expect(parseDateInput(formatDateInput('2027-01-05', locale), locale)).toBe('2027-01-05');
  },
);
