/** @jest-environment-options {"timeZone": "Pacific/Auckland"} */
import { formatDate, formatIsoDate, getToday } from '../dates';

test('a date does not shift to the next day', () => {
  expect(formatDate('2026-12-31')).toBe('Dec 31, 2026');
});

test('a date picked at local midnight keeps its day', () => {
  expect(formatIsoDate(new Date(2027, 0, 1))).toBe('2027-01-01');
});

test('today is the local date when UTC is on the previous day', () => {
  jest.setSystemTime(new Date('2027-01-01T20:00:00Z'));

  expect(getToday()).toBe('2027-01-02');
});
