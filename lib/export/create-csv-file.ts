import { unparse } from 'papaparse';

import { calculateLineTotalCents } from '@/domain/money';

import type { SharedFile } from '../device/device-adapters';
import { DICTIONARIES, type Language } from '../i18n/dictionaries';
import { CENTS_PER_EURO } from '../i18n/number-formatters';

export type ExportLine = {
  articleNumber: string;
  name: string;
  qty: number;
  unit: string;
  unitPriceCents: number | null;
  priceUnit: number;
};

type CsvOptions = { title: string; lines: ExportLine[]; language: Language; hasPrices: boolean };

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The separators that Excel expects in each language. */
const CSV_FORMATS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  de: { delimiter: ';', decimalSeparator: ',' },
} satisfies Record<Language, object>;

/** Matches a cell that Excel would evaluate, except the text literals of `formatArticleNumber`. */
const FORMULA_CELL = /^(?!="[\w./-]+"$)[=+\-@\t\r]/;

/** Excel would turn 0606748 into 606748 and 12-10 into a date. It keeps `="…"` as text. */
function formatArticleNumber(articleNumber: string): string {
  return /^[\w./-]+$/.test(articleNumber) ? `="${articleNumber}"` : articleNumber;
}

function createPriceCells(
  { qty, unitPriceCents, priceUnit }: ExportLine,
  decimalSeparator: string,
): string[] {
  if (unitPriceCents === null) return ['', '', ''];
  const formatEuros = (cents: number): string =>
    (cents / CENTS_PER_EURO).toFixed(2).replace('.', decimalSeparator);
  const totalCents = calculateLineTotalCents({ qty, unitPriceCents, priceUnit });
  return [formatEuros(unitPriceCents), String(priceUnit), formatEuros(totalCents)];
}

/** Creates a file that Excel opens correctly and that quick order reads back. */
export function createCsvFile({ title, lines, language, hasPrices }: CsvOptions): SharedFile {
  const { columns, priceColumns } = DICTIONARIES[language].order.csv;
  const { delimiter, decimalSeparator } = CSV_FORMATS[language];
  const fields = hasPrices ? [...columns, ...priceColumns] : columns;
  const data = lines.map((line) => [
    formatArticleNumber(line.articleNumber),
    line.name,
    line.qty,
    line.unit,
    ...(hasPrices ? createPriceCells(line, decimalSeparator) : []),
  ]);

  return {
    name: `${title}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA_CELL }),
  };
}
