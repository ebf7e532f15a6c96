import { type InferType, object, string, type StringSchema } from 'yup';
import { LIMITS } from '../../../shared/api/limits';
import type { Home, Schemas } from '../../../shared/api/types';
import {
  formatMoneyInput,
  parseWholeDollars,
} from '../../../shared/format/money';
import {
  createTextRule,
  pastDateRule,
  positiveMoneyRule,
} from '../../../shared/forms/rules';

/** Reads `1840`, `1,840` and `1,840 sq ft`. Returns null for anything else. */
function parseInteger(text: string): number | null {
  const digits = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\s*(?:sq\.?\s*ft\.?|sf))?$/i.exec(
    text,
  )?.[1];
  return digits === undefined ? null : Number(digits.replaceAll(',', ''));
}

function createIntegerRule(
  minimum: number,
  maximum: number,
  message: string,
): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .test('range', message, text => {
      const value = parseInteger(text);
      return (
        text === '' || (value !== null && value >= minimum && value <= maximum)
      );
    });
}

export const homeSchema = object({
  nickname: createTextRule(LIMITS.nicknameLength).required(
    'Give this home a nickname.',
  ),
  addressText: createTextRule(LIMITS.shortTextLength),
  yearBuilt: createIntegerRule(
    LIMITS.minYearBuilt,
    new Date().getFullYear() + 1,
    'Enter a year like 1978.',
  ),
  sqft: createIntegerRule(1, LIMITS.squareFeet, 'Enter a size like 1,840.'),
  purchasePrice: positiveMoneyRule,
  purchaseDate: pastDateRule,
});

export type HomeFormValues = InferType<typeof homeSchema>;

export function getHomeFormValues(home: Home | undefined): HomeFormValues {
  return {
    nickname: home?.nickname ?? '',
    addressText: home?.addressText ?? '',
    yearBuilt: home?.yearBuilt?.toString() ?? '',
    sqft: home?.sqft?.toString() ?? '',
    purchasePrice: formatMoneyInput(home?.purchasePrice),
    purchaseDate: home?.purchaseDate ?? '',
  };
}

export function parseHomeForm(values: HomeFormValues): Schemas['HomeCreate'] {
  return {
    nickname: values.nickname,
    addressText: values.addressText || null,
    yearBuilt: parseInteger(values.yearBuilt),
    sqft: parseInteger(values.sqft),
    purchasePrice: parseWholeDollars(values.purchasePrice),
    purchaseDate: values.purchaseDate || null,
  };
}
