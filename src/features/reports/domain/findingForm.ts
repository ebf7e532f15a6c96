import { type InferType, object, string } from 'yup';
import { LIMITS } from '../../../shared/api/limits';
import type { Finding, Priority, Trade } from '../../../shared/api/types';
import {
  formatMoneyInput,
  parseWholeDollars,
} from '../../../shared/format/money';
import {
  createRangeTest,
  createTextRule,
  moneyRule,
} from '../../../shared/forms/rules';

export const findingSchema = object({
  title: createTextRule(LIMITS.titleLength).required(
    'Give this finding a title.',
  ),
  priority: string<Priority>().required(),
  trade: string<Trade>().required(),
  location: createTextRule(LIMITS.shortTextLength),
  costLow: moneyRule.required('Enter an amount.'),
  costHigh: moneyRule
    .required('Enter an amount.')
    .test(createRangeTest('costLow')),
  explanation: createTextRule(LIMITS.longTextLength),
});

export type FindingFormValues = InferType<typeof findingSchema>;

export function getFindingFormValues(
  finding: Finding | undefined,
): FindingFormValues {
  return {
    title: finding?.title ?? '',
    priority: finding?.priority ?? 'moderate',
    trade: finding?.trade ?? 'Handyman',
    location: finding?.location ?? '',
    costLow: formatMoneyInput(finding?.costLow),
    costHigh: formatMoneyInput(finding?.costHigh),
    explanation: finding?.explanation ?? '',
  };
}

export function parseFindingForm(
  values: FindingFormValues,
): Pick<Finding, keyof FindingFormValues> {
  return {
    ...values,
    location: values.location || null,
    costLow: parseWholeDollars(values.costLow) ?? 0,
    costHigh: parseWholeDollars(values.costHigh) ?? 0,
  };
}
