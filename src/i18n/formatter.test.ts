import { createTestFormatter } from '@test/fixtures';
import { Settings } from 'luxon';

import { formatDuration, formatHours, formatStopwatch } from './formatter';

it('shows times in the new zone after the phone crosses a border', () => {
  const { formatTime } = createTestFormatter();
  const time = Date.parse('2026-06-01T12:00Z');
  formatTime(time);

  Settings.defaultZone = 'Asia/Seoul';

  expect(formatTime(time)).toBe('21:00');
});

it('shows a calendar date unchanged west of UTC', () => {
  Settings.defaultZone = 'America/Toronto';
  expect(createTestFormatter().formatDate('2026-06-01', 'medium')).toBe('Jun 1, 2026');
});

it('adds the date to a time on another day', () => {
  expect(createTestFormatter().formatTime(Date.parse('2026-06-01T06:30Z'), '2026-05-31')).toBe(
    'Jun 1, 06:30',
  );
});

it('shows distances in miles', () => {
  expect(createTestFormatter('en-US', 'USD', 'mi').formatDistance(161)).toBe('100 mi');
});

it('carries rounded minutes into the hour', () => {
  expect(formatHours(7_190_000)).toBe('2 h 00');
});

it('shows a short duration in minutes', () => {
  expect(formatDuration(2_280_000)).toBe('38 min');
});

it('lets the stopwatch pass 24 hours', () => {
  expect(formatStopwatch(90_061_000)).toBe('25:01:01');
});
