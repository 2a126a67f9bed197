import { zipSync } from 'fflate';
import { SaxesParser, type SaxesTagPlain } from 'saxes';
import yauzl from 'yauzl';
import { assertWithinLimit } from './list-error';
import { MAX_COLUMN_COUNT, MAX_LINE_COUNT } from './table';

const MAX_ENTRY_COUNT = 500;
const MAX_XML_BYTES = 16 * 1024 * 1024;
const MAX_SHEET_COUNT = 20;

/** The last row of the format. Spreadsheets write empty rows with styles down to it. */
const LAST_ROW_NUMBER = 1_048_576;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type Position = { rowNumber: number; columnNumber: number };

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

/** read-excel-file allocates the whole grid up to the last value, so one distant cell exhausts memory. */
function createGridValidator(): SaxesParser {
  const parser = new SaxesParser();
  let sheetCount = 0;
  let rowNumber = 0;
  let cell: Position = { rowNumber: 0, columnNumber: 0 };

  parser.on('opentag', (tag) => {
    const name = getLocalName(tag.name);
    if (name === 'sheet') sheetCount += 1;
    if (name === 'row') rowNumber = parsePosition(tag).rowNumber;
    if (name === 'c') cell = parsePosition(tag);

    const isValue = name === 'v' || name === 'is';
    assertWithinLimit(sheetCount, MAX_SHEET_COUNT, 'sheets');
    assertWithinLimit(
      Math.max(rowNumber, cell.rowNumber),
      isValue ? MAX_LINE_COUNT : LAST_ROW_NUMBER,
      'lines',
    );
    if (isValue) assertWithinLimit(cell.columnNumber, MAX_COLUMN_COUNT, 'columns');
  });
  return parser;
}

async function readValidatedXml(stream: AsyncIterable<Buffer>): Promise<Buffer> {
  const validator = createGridValidator();
  const chunks: Buffer[] = [];
  for await (const chunk of stream) {
    validator.write(chunk.toString());
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Returns an uncompressed archive of the workbook's XML parts, or throws if they exceed a limit.
 * read-excel-file has no limits of its own, so it receives only bytes that were counted here.
 */
export async function repackWithinLimits(bytes: Buffer): Promise<Uint8Array> {
  const archive = await yauzl.fromBufferPromise(bytes);
  assertWithinLimit(archive.entryCount, MAX_ENTRY_COUNT, 'archive entries');

  const parts: Record<string, Buffer> = {};
  let xmlByteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.xml(?:\.rels)?$/.test(entry.fileName)) continue;
    // yauzl aborts an entry that inflates beyond its declared size.
    xmlByteCount += entry.uncompressedSize;
    assertWithinLimit(xmlByteCount, MAX_XML_BYTES, 'uncompressed bytes');
    parts[entry.fileName] = await readValidatedXml(await archive.openReadStreamPromise(entry));
  }
  return zipSync(parts, { level: 0 });
}
