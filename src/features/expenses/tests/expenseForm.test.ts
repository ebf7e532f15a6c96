import { createExpense } from '../../../../test/factories';
import {
  type ExpenseFormValues,
  expenseSchema,
  getExpenseFormValues,
  parseExpenseForm,
} from '../domain/expenseForm';

function submitForm(values: Partial<ExpenseFormValues>) {
  return parseExpenseForm(
    expenseSchema.validateSync({
      ...getExpenseFormValues(createExpense()),
      ...values,
    }),
  );
}

test('cents are rounded to whole dollars', () => {
  expect(submitForm({ amount: '$1,200.50' }).amount).toBe(1201);
});

test('blank text becomes null', () => {
  expect(submitForm({ vendor: ' ', description: '' })).toMatchObject({
    vendor: null,
    description: null,
  });
});

test.each([
  ['', 'Enter the amount.'],
  ['0.40', 'Enter at least $1.'],
  ['-20', 'Enter dollars like 1,200 or 5.99.'],
])('the amount %p is refused with %p', (amount, message) => {
  expect(() => submitForm({ amount })).toThrow(message);
});
