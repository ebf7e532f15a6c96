import type { Estimate } from '../../../shared/api/types';
import { formatCompactMoney } from '../../../shared/format/money';

export function formatValueRange({
  low,
  high,
}: {
  low: number;
  high: number;
}): string {
  return low === high
    ? formatCompactMoney(low)
    : `${formatCompactMoney(low)} – ${formatCompactMoney(high)}`;
}

/** Returns null where the cap on the market factor would understate it. */
export function getChangePercent({ mid, basis }: Estimate): number | null {
  return basis.isMarketFactorCapped
    ? null
    : Math.round((mid / basis.purchasePrice - 1) * 100);
}

export function describeMarketSource({
  marketSource,
  marketState,
}: Estimate['basis']): string {
  const descriptions: Record<typeof marketSource, string> = {
    state_index: `From the FHFA House Price Index for ${marketState}, without an AI model.`,
    national_index:
      'From the national FHFA House Price Index, without an AI model.',
    national_rates:
      "From FHFA's national yearly price changes, without an AI model.",
    chat_model: "Judged by an AI model, starting from FHFA's price changes.",
    none: 'Not counted, because there is no purchase date.',
  };
  return descriptions[marketSource];
}
