import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

// `parseISO` reads `2027-01-09` in the local time zone. `new Date` would read
// it as UTC, which is the previous day in the United States.

/** Returns the local calendar date as `yyyy-MM-dd`. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return formatIsoDate(new Date());
}

export function formatDate(isoText: string): string {
  return format(parseISO(isoText), 'MMM d, yyyy');
}

/** Omits the year when it is the current one. */
export function formatShortDate(isoText: string): string {
  const date = parseISO(isoText);
  return isThisYear(date) ? format(date, 'MMM d') : formatDate(isoText);
}

export function formatMonth(isoText: string): string {
  return format(parseISO(isoText), 'MMM yyyy');
}

/** Comparator that sorts ISO dates or timestamps newest first. */
export function compareNewestFirst(left: string, right: string): number {
  return Date.parse(right) - Date.parse(left);
}
