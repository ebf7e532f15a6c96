import { type InferType, mixed, object, string } from 'yup';
import { LIMITS } from '../../../shared/api/limits';
import type { Expense } from '../../../shared/api/types';
import {
  formatMoneyInput,
  parseWholeDollars,
} from '../../../shared/format/money';
import {
  createTextRule,
  pastDateRule,
  positiveMoneyRule,
} from '../../../shared/forms/rules';
import type { LocalFile } from '../../../shared/services';

export const expenseSchema = object({
  amount: positiveMoneyRule.required('Enter the amount.'),
  date: pastDateRule,
  vendor: createTextRule(LIMITS.shortTextLength),
  description: createTextRule(LIMITS.shortTextLength),
  // The receipt is one of the home's documents, or a new file.
  documentId: string().defined(),
  receiptFile: mixed<LocalFile>().nullable().defined(),
});

export type ExpenseFormValues = InferType<typeof expenseSchema>;

export function getExpenseFormValues(
  expense: Partial<Expense> & { date: string },
): ExpenseFormValues {
  return {
    amount: formatMoneyInput(expense.amount),
    date: expense.date,
    vendor: expense.vendor ?? '',
    description: expense.description ?? '',
    documentId: expense.documentId ?? '',
    receiptFile: null,
  };
}

export function parseExpenseForm(
  values: ExpenseFormValues,
): Pick<Expense, 'amount' | 'date' | 'vendor' | 'description' | 'documentId'> {
  return {
    amount: parseWholeDollars(values.amount) ?? 0,
    date: values.date,
    vendor: values.vendor || null,
    description: values.description || null,
    documentId: values.documentId || null,
  };
}
