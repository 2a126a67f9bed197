import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { openTestCatalog, readFixture } from './test-catalog';

const RUN_COUNT = 50;
const SYNTAX_BYTES = [...Buffer.from(';,"\'<>/&|.-0 \t\r\n\0\x1a')];
const CSV = Buffer.from(readFixture('products.csv'));

/** A refusal names its file, and also a line unless the whole file is unusable. */
const ACCEPTABLE_OUTCOME = /^imported$|^ImportError: damaged\.[^]*(, line \d+|: The (file|archive) )/;

function generateTruncations(bytes: Buffer) {
  return fc.nat(bytes.length).map((length) => bytes.subarray(0, length));
}

function generateMutations(bytes: Buffer) {
  const edits = fc.record({
    offset: fc.noBias(fc.nat(bytes.length)),
    deleteCount: fc.nat(8),
    insertedBytes: fc.array(fc.oneof(fc.constantFrom(...SYNTAX_BYTES), fc.nat(255)), { maxLength: 3 }),
  });
  return fc.array(edits, { minLength: 1, maxLength: 3 }).map((selectedEdits) => {
    const mutatedBytes = [...bytes];
    for (const { offset, deleteCount, insertedBytes } of selectedEdits) {
      mutatedBytes.splice(offset, deleteCount, ...insertedBytes);
    }
    return Buffer.from(mutatedBytes);
  });
}

describe.each([
  ['CSV', 'damaged.csv', CSV],
  [
    'DATANORM 4',
    'damaged.001',
    readFixture('datanorm-4/DATANORM.001') + readFixture('datanorm-4/DATPREIS.001'),
  ],
  ['DATANORM 5', 'damaged.001', readFixture('datanorm-5/DATANORM.001')],
  ['BMEcat 1.2', 'damaged.xml', readFixture('bmecat-1.2.xml')],
  ['BMEcat 2005', 'damaged.xml', readFixture('bmecat-2005.xml')],
  ['gzip', 'damaged.csv.gz', gzipSync(CSV)],
  ['zip', 'damaged.zip', zipSync({ 'products.csv': CSV }, { mtime: '2027-03-15T09:00' })],
])('a damaged %s file', (_format, fileName, content) => {
  it.each([
    ['truncated', generateTruncations],
    ['mutated', generateMutations],
  ])('is imported or refused with its location when %s', async (_damage, generateFiles) => {
    const catalog = openTestCatalog();

    await fc.assert(
      fc.asyncProperty(generateFiles(Buffer.from(content)), async (bytes) => {
        const outcome = await catalog
          .importFiles({ [fileName]: bytes }, { dryRun: true })
          .then(() => 'imported', String);

        expect(outcome).toMatch(ACCEPTABLE_OUTCOME);
      }),
      { seed: 1, numRuns: RUN_COUNT },
    );
  });
});
