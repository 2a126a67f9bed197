import type { Language } from '../i18n/dictionaries';
import type { I18n } from '../i18n/i18n-context';
import { CENTS_PER_EURO } from '../i18n/number-formatters';
import { parseNumber } from '../i18n/parse-number';

/** An absent bound is open. */
export type PriceRange = { minCents?: number; maxCents?: number };

export type PriceRangeInput = { minText: string; maxText: string };

export type PriceRangeError = 'invalidAmount' | 'invertedRange';

type ParsedPriceRange = { range: PriceRange; error?: never } | { range?: never; error: PriceRangeError };

/** Returns undefined for blank `text`, and null if it is not an amount. */
function parseCents(text: string, language: Language): number | null | undefined {
  if (text.trim() === '') return undefined;
  const euros = parseNumber(text, language);
  return euros === null ? null : Math.round(euros * CENTS_PER_EURO);
}

export function parsePriceRange({ minText, maxText }: PriceRangeInput, language: Language): ParsedPriceRange {
  const minCents = parseCents(minText, language);
  const maxCents = parseCents(maxText, language);
  if (minCents === null || maxCents === null) return { error: 'invalidAmount' };
  if ((minCents ?? 0) > (maxCents ?? Infinity)) return { error: 'invertedRange' };
  return { range: { minCents, maxCents } };
}

export function toPriceRangeInput(
  { minCents, maxCents }: PriceRange,
  { formatNumber }: I18n,
): PriceRangeInput {
  return {
    minText: minCents === undefined ? '' : formatNumber(minCents / CENTS_PER_EURO),
    maxText: maxCents === undefined ? '' : formatNumber(maxCents / CENTS_PER_EURO),
  };
}

export function hasPriceBound({ minCents, maxCents }: PriceRange): boolean {
  return minCents !== undefined || maxCents !== undefined;
}

export function formatPriceRange({ minCents, maxCents }: PriceRange, { t, formatMoney }: I18n): string {
  if (maxCents === undefined) return t.search.filter.fromPrice(formatMoney(minCents ?? 0));
  if (minCents === undefined) return t.search.filter.toPrice(formatMoney(maxCents));
  return `${formatMoney(minCents)} – ${formatMoney(maxCents)}`;
}
