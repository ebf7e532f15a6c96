import type { Edit } from '../../../shared/sync';
import { getEditTitle, listEditDetails } from '../domain/describeEdit';

const EDIT: Edit = {
  id: 'edit-1',
  sequence: 1,
  resource: 'expenses',
  action: 'create',
  rowId: 'expense-1',
  url: '/expenses',
  body: {},
};

test.each([
  ['Lumber', 'Add expense: Lumber'],
  [undefined, 'Add expense'],
])('the title for a row named %p is %p', (rowName, expected) => {
  expect(getEditTitle({ ...EDIT, rowName })).toBe(expected);
});

test('the details of a create omit ids and empty fields', () => {
  const body = {
    projectId: 'project-1',
    amount: 1200,
    date: '2027-03-01',
    vendor: null,
  };

  expect(listEditDetails({ ...EDIT, body })).toEqual([
    'Amount: $1,200',
    'Date: Mar 1, 2027',
  ]);
});

test('the details of an update include a cleared field', () => {
  expect(
    listEditDetails({ ...EDIT, action: 'update', body: { vendor: null } }),
  ).toEqual(['Vendor: removed']);
});
