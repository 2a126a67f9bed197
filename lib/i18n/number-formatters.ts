import type { Dictionary } from './dictionaries';

export const CENTS_PER_EURO = 100;
const HIDDEN_AMOUNT = '•••';

export type NumberFormatters = {
  formatNumber: (value: number) => string;
  /** "€68.40", or a mask while prices are hidden. */
  formatMoney: (cents: number) => string;
  /** Ignores "Hide prices". Only the checkout's final total uses it. */
  formatUnmaskedMoney: (cents: number) => string;
  formatUnit: (unit: string) => string;
  /** "1,850 m" */
  formatQuantity: (qty: number, unit: string) => string;
  /** "/ 100 m" or "/ pc" */
  formatPriceUnit: (priceUnit: number, unit: string) => string;
};

export function createNumberFormatters(t: Dictionary, arePricesHidden: boolean): NumberFormatters {
  const numberFormat = new Intl.NumberFormat(t.common.locale);
  const moneyFormat = new Intl.NumberFormat(t.common.locale, { style: 'currency', currency: 'EUR' });

  function formatUnmaskedMoney(cents: number): string {
    return moneyFormat.format(cents / CENTS_PER_EURO);
  }

  function formatUnit(unit: string): string {
    return unit === 'pc' ? t.common.pieceUnit : unit;
  }

  function formatQuantity(qty: number, unit: string): string {
    return `${numberFormat.format(qty)}\u00A0${formatUnit(unit)}`;
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatMoney: (cents) => (arePricesHidden ? HIDDEN_AMOUNT : formatUnmaskedMoney(cents)),
    formatUnmaskedMoney,
    formatUnit,
    formatQuantity,
    formatPriceUnit: (priceUnit, unit) =>
      `/\u00A0${priceUnit === 1 ? formatUnit(unit) : formatQuantity(priceUnit, unit)}`,
  };
}
