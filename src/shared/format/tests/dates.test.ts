/** @jest-environment-options {"timeZone": "America/Los_Angeles"} */
import {
  compareNewestFirst,
  formatDate,
  formatMonth,
  formatShortDate,
  getToday,
} from '../dates';

test('a date does not shift to the previous day', () => {
  expect(formatDate('2027-01-01')).toBe('Jan 1, 2027');
});

test('the first day of a month does not shift to the previous month', () => {
  expect(formatMonth('2027-01-01')).toBe('Jan 2027');
});

test('today is the local date when UTC is on the next day', () => {
  jest.setSystemTime(new Date('2027-01-02T04:00:00Z'));

  expect(getToday()).toBe('2027-01-01');
});

test('a timestamp shows its local date', () => {
  expect(formatDate('2027-01-02T04:00:00Z')).toBe('Jan 1, 2027');
});

test.each([
  ['2027-01-01', 'Jan 1'],
  ['2026-12-31', 'Dec 31, 2026'],
])('in 2027, the short form of %s is %p', (date, expected) => {
  jest.setSystemTime(new Date('2027-06-01T12:00:00Z'));

  expect(formatShortDate(date)).toBe(expected);
});

test('timestamps sort by time, whatever their precision', () => {
  const timestamps = ['2027-01-01T10:00:00Z', '2027-01-01T10:00:00.500000Z'];

  expect(timestamps.sort(compareNewestFirst)).toEqual([
    '2027-01-01T10:00:00.500000Z',
    '2027-01-01T10:00:00Z',
  ]);
});
