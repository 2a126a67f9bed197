import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createImportedCatalog, joinLines, openTestCatalog } from './test-catalog';

const CSV_FILE = Buffer.from(joinLines('articleNumber,name', 'A1,Box', 'A2,Lid'));

describe('a source file', () => {
  it.each([
    ['PRODUCTS.TXT', CSV_FILE],
    ['products.csv.gz', gzipSync(CSV_FILE)],
    [
      'delivery.zip',
      zipSync({ 'range/products.csv': CSV_FILE, '__MACOSX/range/._products.csv': Buffer.alloc(8) }),
    ],
  ])('is imported as %s', async (fileName, content) => {
    const { report } = await createImportedCatalog({ [fileName]: content });

    expect(report.addedCount).toBe(2);
  });

  it.each([
    ['products.xlsx', '', 'products.xlsx: Expected CSV'],
    ['truncated.csv.gz', gzipSync(CSV_FILE).subarray(0, -12), 'truncated.csv.gz: The file cannot be read'],
    [
      'truncated.zip',
      zipSync({ 'products.csv': CSV_FILE }).subarray(0, -12),
      'truncated.zip: The file cannot be read',
    ],
    [
      'notes.zip',
      zipSync({ 'readme.txt': Buffer.from('Dear customer') }),
      'The archive holds no file in CSV',
    ],
  ])('is refused as %s', async (fileName, content, expectedMessage) => {
    const result = openTestCatalog().importFiles({ [fileName]: content });

    await expect(result).rejects.toThrow(expectedMessage);
  });

  it('is refused if a zip entry does not match its checksum', async () => {
    const archive = Buffer.from(zipSync({ 'products.csv': CSV_FILE }, { level: 0 }));
    archive.write('Fox', archive.indexOf('Box'));

    const result = openTestCatalog().importFiles({ 'delivery.zip': archive });

    await expect(result).rejects.toThrow(
      'delivery.zip/products.csv: The file cannot be read: CRC-32 mismatch',
    );
  });
});
