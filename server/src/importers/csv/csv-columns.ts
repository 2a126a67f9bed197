import { type CsvHeader, normalizeColumnName } from '../../text-files/csv-rows';
import { ImportError } from '../import-error';
import { DEFAULT_UNIT } from '../merge-product';
import type { ProductFields } from '../product-record';
import {
  type CsvCell,
  parseBooleanCell,
  parseCategoryPathCell,
  parseEanCell,
  parseEuroCell,
  parseIdentifierCell,
  parseNumberCell,
  splitList,
} from './csv-cell';

type CsvField = Exclude<keyof ProductFields, 'attributes' | 'netPrice' | 'defaultCategoryPath'>;

type FieldParsers = { [Field in CsvField]: (cell: CsvCell) => ProductFields[Field] };

export type CsvColumn =
  | { kind: 'field'; name: string; isNumeric: boolean; parseCell: FieldParsers[CsvField] }
  | { kind: 'attribute' | 'unknown'; name: string };

/** An empty cell resets its field to the default. */
const FIELD_PARSERS: FieldParsers = {
  articleNumber: parseIdentifierCell,
  name: (cell) => cell.text,
  description: (cell) => cell.text,
  manufacturer: (cell) => cell.text,
  manufacturerPartNo: parseIdentifierCell,
  ean: parseEanCell,
  images: (cell) => splitList(cell.text, '|'),
  categoryPath: parseCategoryPathCell,
  unit: (cell) => cell.text || DEFAULT_UNIT,
  packSize: (cell) => parseNumberCell(cell) ?? 1,
  listPrice: parseEuroCell,
  priceUnit: (cell) => parseNumberCell(cell) ?? 1,
  discountGroup: (cell) => parseIdentifierCell(cell) || null,
  isStockItem: parseBooleanCell,
  isNew: parseBooleanCell,
  leadTimeDays: parseNumberCell,
  isDiscontinued: parseBooleanCell,
  successorArticleNumber: (cell) => parseIdentifierCell(cell) || null,
  metalCode: (cell) => cell.text || null,
  metalWeightKgPer1000Units: parseNumberCell,
  metalBasePricePer100Kg: parseEuroCell,
};

const NUMERIC_FIELDS = new Set<string>([
  'packSize',
  'listPrice',
  'priceUnit',
  'leadTimeDays',
  'metalWeightKgPer1000Units',
  'metalBasePricePer100Kg',
] satisfies CsvField[]);

const FIELD_COLUMNS = new Map<string, CsvColumn>(
  Object.entries(FIELD_PARSERS).map(([name, parseCell]) => [
    normalizeColumnName(name),
    { kind: 'field', name, isNumeric: NUMERIC_FIELDS.has(name), parseCell },
  ]),
);

function parseColumn(headerCell: string): CsvColumn {
  const attributeName = /^attribute\s*:(.+)/i.exec(headerCell.trim())?.[1];
  if (attributeName) return { kind: 'attribute', name: attributeName.trim() };
  return FIELD_COLUMNS.get(normalizeColumnName(headerCell)) ?? { kind: 'unknown', name: headerCell.trim() };
}

export function hasColumn(headerCells: string[], field: CsvField): boolean {
  return headerCells.map(normalizeColumnName).includes(normalizeColumnName(field));
}

export function parseColumns({ cells, lineNumber }: CsvHeader, fileName: string): CsvColumn[] {
  if (!hasColumn(cells, 'name')) {
    throw new ImportError('The header lacks this required column', { fileName, lineNumber, field: 'name' });
  }
  const columns = cells.map(parseColumn);
  const columnKeys = new Set<string>();
  for (const { kind, name } of columns.filter((column) => column.kind !== 'unknown')) {
    const columnKey = `${kind}:${name.toLowerCase()}`;
    if (columnKeys.has(columnKey)) {
      throw new ImportError('The header has this column twice', { fileName, lineNumber, field: name });
    }
    columnKeys.add(columnKey);
  }
  return columns;
}
