import { createProject } from '../../../../test/factories';
import {
  getProjectFormValues,
  listCategoryOptions,
  parseProjectForm,
  type ProjectFormValues,
  projectSchema,
} from '../domain/projectForm';

function submitForm(values: Partial<ProjectFormValues>) {
  return parseProjectForm(
    projectSchema.validateSync({
      ...getProjectFormValues(createProject()),
      ...values,
    }),
  );
}

test.each([
  [{ title: ' ' }, 'Give this project a title.'],
  [{ estLow: '5,000', estHigh: '3,000' }, "High can't be less than low."],
  [{ estLow: '5,99' }, 'Enter dollars like 1,200 or 5.99.'],
  [{ estHigh: '1,000,000,000' }, 'Enter at most $999,999,999.'],
])('%j is refused with %p', (values, message) => {
  expect(() => submitForm(values)).toThrow(message);
});

test('equal ends of the estimate are accepted', () => {
  expect(submitForm({ estLow: '$500', estHigh: '500' })).toMatchObject({
    estLow: 500,
    estHigh: 500,
  });
});

test('the hidden fields of a project that is not Complete are ignored', () => {
  const fields = submitForm({
    status: 'planned',
    completedAt: '2020-01-01',
    finalCost: 'a lot',
  });

  expect(fields.completedAt).toBeNull();
});

test('a stored category that is not in the list stays selectable', () => {
  expect(listCategoryOptions('Sauna')).toContainEqual({
    value: 'Sauna',
    label: 'Sauna',
  });
});
