const CURRENCY_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});

export function formatMoney(amount: number): string {
  return CURRENCY_FORMAT.format(amount);
}

/** Formats 456_200 as `$456k` and 1_254_000 as `$1.25M`. */
export function formatCompactMoney(amount: number): string {
  const thousands = Math.round(amount / 1000);
  if (thousands >= 1000) {
    return `$${Math.round(amount / 10_000) / 100}M`;
  }
  return thousands >= 10 ? `$${thousands}k` : formatMoney(amount);
}

export function formatMoneyRange(low: number, high: number): string {
  return low === high
    ? formatMoney(low)
    : `${formatMoney(low)} – ${formatMoney(high)}`;
}

const CURRENCY_AFFIXES = /^(?:US\s*\$|USD|\$)\s*|\s*(?:USD|dollars?|\$)$/gi;
const DOLLARS_AND_CENTS =
  /^(?:\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?:\s\d{3})+))(?:\.\d{0,2})?$/;
const THOUSANDS_SUFFIX = /\s*k$/i;

/**
 * Returns the unrounded dollars in text such as `1200`, `$1,200.50` or `12k`.
 * Returns null for anything else, including the ambiguous `5,99` and `1.234`.
 */
export function parseMoney(text: string): number | null {
  const quantity = text.trim().replace(CURRENCY_AFFIXES, '');
  const digits = quantity.replace(THOUSANDS_SUFFIX, '');
  if (!/\d/.test(digits) || !DOLLARS_AND_CENTS.test(digits)) {
    return null;
  }
  const amount = Number(digits.replace(/[,\s]/g, ''));
  return THOUSANDS_SUFFIX.test(quantity) ? Math.round(amount * 1000) : amount;
}

/** Returns the whole dollars that are stored for `text`, or null. */
export function parseWholeDollars(text: string): number | null {
  const amount = parseMoney(text);
  return amount === null ? null : Math.round(amount);
}

/** Returns the initial text of a money field. */
export function formatMoneyInput(amount: number | null | undefined): string {
  return typeof amount === 'number' ? formatMoney(amount) : '';
}

function isDigitInserted(shorter: string, longer: string): boolean {
  return [...longer.matchAll(/\d/g)].some(
    ({ index }) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

/**
 * Removes the thousands separators that one typed or deleted digit has
 * misplaced: `$1,200` followed by `0` gives `$12000`, not `$1,2000`.
 */
export function removeStaleSeparators(
  text: string,
  previousText: string,
): string {
  const isDigitEdit =
    isDigitInserted(previousText, text) || isDigitInserted(text, previousText);
  const hasBecomeInvalid =
    parseMoney(previousText) !== null && parseMoney(text) === null;
  return isDigitEdit && hasBecomeInvalid ? text.replaceAll(',', '') : text;
}
