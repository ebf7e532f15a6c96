import fc from 'fast-check';
import {
  formatCompactMoney,
  formatMoney,
  formatMoneyInput,
  formatMoneyRange,
  parseMoney,
  parseWholeDollars,
  removeStaleSeparators,
} from '../money';

describe('parseMoney', () => {
  test.each([
    ['1200', 1200],
    ['1,200', 1200],
    ['$1,200.50', 1200.5],
    [' $ 1,200 ', 1200],
    ['1\u00a0200', 1200],
    ['1200 dollars', 1200],
    ['USD 45', 45],
    ['.99', 0.99],
    ['12.', 12],
    ['12k', 12_000],
    ['1.15K', 1150],
  ])('reads %p as %p', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  test.each([
    '',
    '$',
    '.',
    'k',
    '5,99',
    '1.234',
    '1.200,50',
    '12,34,567',
    '0,500',
    '-5',
    '1e3',
    '0x10',
    '100-200',
    '1,200 300',
  ])('refuses %p', text => {
    expect(parseMoney(text)).toBeNull();
  });
});

describe('properties of parseMoney', () => {
  const OPTIONS = { seed: 1, numRuns: 500 };
  const dollarsArbitrary = fc.nat(999_999_999);

  test('it reads what formatMoney writes', () => {
    const property = fc.property(dollarsArbitrary, dollars => {
      expect(parseMoney(formatMoney(dollars))).toBe(dollars);
    });

    fc.assert(property, OPTIONS);
  });

  test('cents round to the nearest dollar', () => {
    const property = fc.property(
      dollarsArbitrary,
      fc.nat(99),
      (dollars, cents) => {
        const text = `${formatMoney(dollars)}.${String(cents).padStart(2, '0')}`;
        expect(parseWholeDollars(text)).toBe(
          cents < 50 ? dollars : dollars + 1,
        );
      },
    );

    fc.assert(property, OPTIONS);
  });

  test('a decimal comma is never guessed at', () => {
    const property = fc.property(
      dollarsArbitrary,
      fc.nat(99),
      (dollars, cents) => {
        expect(parseMoney(`${dollars},${cents}`)).toBeNull();
      },
    );

    fc.assert(property, OPTIONS);
  });

  test('no text gives NaN or a negative amount', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'0159.,$ke- '),
    });
    const property = fc.property(textArbitrary, text => {
      expect(parseMoney(text) ?? 0).toBeGreaterThanOrEqual(0);
    });

    fc.assert(property, OPTIONS);
  });
});

test.each([
  [950, '$950'],
  [9400, '$9,400'],
  [456_200, '$456k'],
  [999_600, '$1M'],
  [1_254_000, '$1.25M'],
])('formatCompactMoney writes %p as %p', (amount, expected) => {
  expect(formatCompactMoney(amount)).toBe(expected);
});

test.each([
  [150, 1_200_000, '$150 – $1,200,000'],
  [150, 150, '$150'],
])('formatMoneyRange writes %p to %p as %p', (low, high, expected) => {
  expect(formatMoneyRange(low, high)).toBe(expected);
});

test.each([
  [0, '$0'],
  [null, ''],
])('formatMoneyInput writes %p as %p', (amount, expected) => {
  expect(formatMoneyInput(amount)).toBe(expected);
});

test.each([
  ['$1,200', '$1,2000', '$12000'],
  ['$1,200', '$1,20', '$120'],
])(
  'editing %s to %s removes the misplaced separator',
  (previousText, text, expected) => {
    expect(removeStaleSeparators(text, previousText)).toBe(expected);
  },
);

test.each([
  ['5,9', '5,99'],
  ['1,200', '5,99'],
])('replacing %s with %s keeps the ambiguous comma', (previousText, text) => {
  expect(removeStaleSeparators(text, previousText)).toBe('5,99');
});
