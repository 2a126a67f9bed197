import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { assertWithinLimit } from './list-error';
import { MAX_COLUMN_COUNT, MAX_LINE_COUNT } from './table';

const MAX_SHEET_COUNT = 20;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type Position = { rowNumber: number; columnNumber: number };
type ElementOffsets = { startTagEnd: number; end: number };

function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Parses the `r` attribute: "12" on a row, "C12" on a cell. */
function parsePosition({ attributes }: SaxesTagPlain): Position {
  const reference = Object.entries(attributes).findLast(([name]) => getLocalName(name) === 'r')?.[1] ?? '';
  const [, letters, digits] = /^([A-Z]*)(\d*)$/.exec(reference) ?? [];
  if (letters === undefined) throw new Error(`Invalid cell reference: r=${reference}`);
  const letterValues = Array.from(letters, (letter) => COLUMN_LETTERS.indexOf(letter) + 1);
  return {
    rowNumber: Number(digits),
    columnNumber: letterValues.reduce((sum, value) => sum * COLUMN_LETTERS.length + value, 0),
  };
}

function isOutOfRange(tag: SaxesTagPlain): boolean {
  if (!['row', 'c'].includes(getLocalName(tag.name))) return false;
  const { rowNumber, columnNumber } = parsePosition(tag);
  return rowNumber > MAX_LINE_COUNT || columnNumber > MAX_COLUMN_COUNT;
}

function assertInRange({ rowNumber, columnNumber }: Position): void {
  assertWithinLimit(rowNumber, MAX_LINE_COUNT, 'lines');
  assertWithinLimit(columnNumber, MAX_COLUMN_COUNT, 'columns');
}

/**
 * Returns a workbook part without its rows and cells beyond the limits, or throws if one has a value.
 * Spreadsheets write empty ones up to the edge of the sheet, and read-excel-file would allocate that grid.
 */
export async function readTrimmedXml(chunks: AsyncIterable<string>): Promise<string> {
  const parser = new SaxesParser();
  const removedElements: ElementOffsets[] = [];
  let outOfRangeElement: { tag: SaxesTagPlain; startTagEnd: number } | null = null;
  let sheetCount = 0;

  parser.on('opentag', (tag) => {
    const name = getLocalName(tag.name);
    if (name === 'sheet') sheetCount += 1;
    assertWithinLimit(sheetCount, MAX_SHEET_COUNT, 'sheets');
    if (outOfRangeElement && (name === 'v' || name === 'is'))
      assertInRange(parsePosition(outOfRangeElement.tag));
    if (!outOfRangeElement && isOutOfRange(tag)) outOfRangeElement = { tag, startTagEnd: parser.position };
  });
  parser.on('closetag', (tag) => {
    if (tag !== outOfRangeElement?.tag) return;
    removedElements.push({ startTagEnd: outOfRangeElement.startTagEnd, end: parser.position });
    outOfRangeElement = null;
  });

  let xml = '';
  for await (const chunk of chunks) {
    parser.write(chunk);
    xml += chunk;
  }
  parser.close();
  return removeElements(xml, removedElements);
}

function removeElements(xml: string, elements: ElementOffsets[]): string {
  let result = '';
  let offset = 0;
  for (const { startTagEnd, end } of elements) {
    result += xml.slice(offset, xml.lastIndexOf('<', startTagEnd - 1));
    offset = end;
  }
  return result + xml.slice(offset);
}
