import {
  formatRelativeDay,
  formatStopwatch,
  formatTimeSpan,
} from '../../src/utils/timeText';

test.each([
  [0, '0:00'],
  [1572.9, '26:12'],
  [3909, '1:05:09'],
])('the stopwatch shows %d s as %s', (durationS, expected) => {
  expect(formatStopwatch(durationS)).toBe(expected);
});

test.each([
  [18, '18 s'],
  [2100, '35 min'],
  [3590, '1 h 00 min'],
])('a span of %d s reads %s', (durationS, expected) => {
  expect(formatTimeSpan(durationS)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-02', 'Sat 2 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('on 8 January 2027, %s reads %s', (dayKey, expected) => {
  expect(formatRelativeDay(dayKey, '2027-01-08')).toBe(expected);
});
