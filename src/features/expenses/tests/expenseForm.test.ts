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
  ['-20', "An amount can't be negative."],
])('the amount %p is refused with %p', (amount, message) => {
  expect(() => submitForm({ amount })).toThrow(message);
});
