import { createHome } from '../../../../test/factories';
import { describeHome } from '../domain/describeHome';
import {
  getHomeFormValues,
  type HomeFormValues,
  homeSchema,
  parseHomeForm,
} from '../domain/homeForm';

function submitForm(values: Partial<HomeFormValues>) {
  return parseHomeForm(
    homeSchema.validateSync({ ...getHomeFormValues(createHome()), ...values }),
  );
}

test('empty fields become null', () => {
  expect(submitForm({ nickname: ' Cabin ' })).toEqual({
    nickname: 'Cabin',
    addressText: null,
    yearBuilt: null,
    sqft: null,
    purchasePrice: null,
    purchaseDate: null,
  });
});

test.each(['1840', '1,840', '1,840 sq ft', '1840sf'])(
  '%p is 1840 square feet',
  sqft => {
    expect(submitForm({ sqft }).sqft).toBe(1840);
  },
);

test.each([
  [{ nickname: '  ' }, 'Give this home a nickname.'],
  [{ nickname: 'a'.repeat(61) }, 'Use at most 60 characters.'],
  [{ yearBuilt: '78' }, 'Enter a year like 1978.'],
  [{ sqft: '0' }, 'Enter a size like 1,840.'],
  [{ purchasePrice: '0' }, 'Enter at least $1.'],
  [{ purchaseDate: '2099-01-01' }, 'Choose a date between 1900 and today.'],
])('%j is refused with %p', (values, message) => {
  expect(() => submitForm(values)).toThrow(message);
});

test("a home's description omits its address", () => {
  const home = createHome({
    addressText: '1 Example Road',
    yearBuilt: 1978,
    sqft: 1840,
  });

  expect(describeHome(home)).toBe('Built 1978 · 1,840 sq ft');
});
