import { MAX_HEADER_LINE_NUMBER, normalizeColumnName } from '../text-files/csv-rows';
import type { TableRow } from './table';

const NUMBER_SUFFIX = '(?:nummer|number|num|nr|no|code|id)';
const UNIT_SUFFIX = '(?:in)?(?:stk|stück|pcs|m|me)?';

/** Patterns for normalized column names. Of several columns with one role, the earlier pattern wins. */
const COLUMN_NAMES = {
  identifier: [
    `(?:lief|lieferant(?:en)?|großhändler|ihre|supplier|vendor|your)?(?:art|artikel|article)${NUMBER_SUFFIX}(?:lieferant|großhändler)?|sku`,
    `(?:ean|gtin|upc|barcode)+(?:13|14|${NUMBER_SUFFIX})?`,
    `(?:lieferanten|supplier|vendor)?(?:bestell|best|order|e|material|mat|produkt|product|item|stock|katalog|catalog|catalogue|cat|part|teile)${NUMBER_SUFFIX}|code`,
  ],
  partNumber: [
    `(?:hersteller|herst|werks|manufacturers?|mfr|mfg)(?:art|artikel|teile|part)?${NUMBER_SUFFIX}|mpn|han`,
    `(?:hersteller)?(?:type?|modell?)${NUMBER_SUFFIX}?`,
  ],
  manufacturer: ['hersteller(?:name)?|fabrikat|marke|manufacturer(?:name)?|mfr|brand|make'],
  description: [
    String.raw`(?:artikel|article|produkt|product|item|material|kurz)?(?:bezeichnung|bez|beschreibung|description|desc|name|text)\d?`,
    'artikel|article|produkt|product|item|material|part|benennung|ware',
  ],
  quantity: [
    `(?:bestell|best|order|ordered|bedarfs|fehl|benötigte|req|required)(?:menge|qty|quantity)${UNIT_SUFFIX}`,
    '(?:qty|quantity)(?:ordered|toorder|required|reqd?|needed)',
    `(?:gesamt|total)?(?:menge|mge|anzahl|anz|qty|quantity|st(?:ü|ue)ckzahl)(?:gesamt)?${UNIT_SUFFIX}`,
    'st(?:ü|ue)ck|stc?k|pcs|pieces|bedarf|bestellt|bestellen|benötigt|needed|required|count|units',
    'amount',
  ],
  unit: ['(?:mengen|bestell)?einheit|einh|me|eh|unit|uo?m|unitofmeasure'],
  price: ['.*(?:preis|price|wert|betrag|summe|total|cost|netto|brutto).*|ek|vk|ep|gp'],
};

type ColumnRole = keyof typeof COLUMN_NAMES;

/** The indexes of the columns that have each role. */
export type Columns = Record<ColumnRole, number[]>;

export function findColumns(headerCells: string[]): Columns {
  const names = headerCells.map((cell) => normalizeColumnName(cell.replace(/#$/, 'no')));

  function findIndexes(role: ColumnRole): number[] {
    return COLUMN_NAMES[role].flatMap((source) => {
      const pattern = new RegExp(`^(?:${source})$`);
      return names.flatMap((name, index) => (pattern.test(name) ? index : []));
    });
  }

  return {
    identifier: findIndexes('identifier'),
    partNumber: findIndexes('partNumber'),
    manufacturer: findIndexes('manufacturer'),
    description: findIndexes('description'),
    quantity: findIndexes('quantity'),
    unit: findIndexes('unit'),
    price: findIndexes('price'),
  };
}

/** A row that has a cell such as "5" or "100m" is data, even if another of its cells reads "Stück". */
function countColumnNames(cells: string[]): { itemCount: number; otherCount: number } {
  if (cells.some((cell) => /^\d/.test(cell))) return { itemCount: 0, otherCount: 0 };
  const { identifier, partNumber, description, quantity, manufacturer, unit } = findColumns(cells);
  return {
    itemCount: identifier.length + partNumber.length + description.length,
    otherCount: quantity.length + manufacturer.length + unit.length,
  };
}

export function hasColumnName(cells: string[]): boolean {
  const { itemCount, otherCount } = countColumnNames(cells);
  return itemCount + otherCount > 0;
}

/** A header names the item's column and at least one more. */
export function isHeader(cells: string[]): boolean {
  const { itemCount, otherCount } = countColumnNames(cells);
  return itemCount > 0 && itemCount + otherCount > 1;
}

/** True for a line of free text that consists of column names. */
export function isHeaderLine(line: string): boolean {
  const words = line.split(' ');
  return isHeader(words) && words.slice(1).every((word) => hasColumnName([word]));
}

export function findHeader(rows: TableRow[]): TableRow | undefined {
  return rows.slice(0, MAX_HEADER_LINE_NUMBER).find((row) => isHeader(row.cells));
}
