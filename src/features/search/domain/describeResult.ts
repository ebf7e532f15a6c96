import { findById } from '../../../shared/collections';
import { formatShortDate } from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import { joinDetails } from '../../../shared/format/text';
import type { AccountRows, Row } from '../../../shared/sync';
import type { SearchResult } from './searchCache';

/** False once the user has deleted the row that `result` refers to. */
export function hasRow(result: SearchResult, rows: AccountRows): boolean {
  return findById<Row>(rows[`${result.kind}s`], result.id) !== undefined;
}

/** Returns what distinguishes results that have the same title. */
export function describeResult(
  result: SearchResult,
  rows: AccountRows,
): string {
  if (result.kind === 'expense') {
    const expense = findById(rows.expenses, result.id);
    const project = findById(rows.projects, result.projectId);
    return expense
      ? joinDetails(
          formatMoney(expense.amount),
          formatShortDate(expense.date),
          project?.title,
        )
      : '';
  }
  const row = findById<{ id: string; homeId: string }>(
    rows[`${result.kind}s`],
    result.id,
  );
  return joinDetails(
    rows.homes.length > 1 && findById(rows.homes, row?.homeId)?.nickname,
  );
}
