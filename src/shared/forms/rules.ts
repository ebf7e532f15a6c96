import { string, type StringSchema, type TestConfig } from 'yup';
import { ERROR_MESSAGES } from '../api/errorMessages';
import { LIMITS } from '../api/limits';
import { getToday } from '../format/dates';
import { formatMoney, parseWholeDollars } from '../format/money';
import { formatNumber } from '../format/text';

type TextRule = StringSchema<string>;

export function createTextRule(maxLength: number): TextRule {
  return string()
    .defined()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

/** Allows an empty value, unless `required` is added. */
export const moneyRule: TextRule = string()
  .defined()
  .trim()
  .test(
    'sign',
    "An amount can't be negative.",
    text => !/^\$?\s*[-−]/.test(text),
  )
  .test(
    'format',
    'Enter dollars like 1,200 or 5.99.',
    text => text === '' || parseWholeDollars(text) !== null,
  )
  .test(
    'maximum',
    `Enter at most ${formatMoney(LIMITS.dollars)}.`,
    text => (parseWholeDollars(text) ?? 0) <= LIMITS.dollars,
  );

export const positiveMoneyRule: TextRule = moneyRule.test(
  'positive',
  'Enter at least $1.',
  text => parseWholeDollars(text) !== 0,
);

/** Tests the high end of a range against the sibling field `lowField`. */
export function createRangeTest(lowField: string): TestConfig<string> {
  return {
    name: 'range',
    message: ERROR_MESSAGES.invalid_range,
    test(highText, context) {
      const low = parseWholeDollars(context.parent[lowField]);
      const high = parseWholeDollars(highText);
      return low === null || high === null || low <= high;
    },
  };
}

export const pastDateRule: TextRule = string()
  .defined()
  .test(
    'past',
    'Choose a date between 1900 and today.',
    date => date === '' || (date >= LIMITS.earliestDate && date <= getToday()),
  );
