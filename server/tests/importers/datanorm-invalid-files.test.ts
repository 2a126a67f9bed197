import { describe, expect, it } from 'vitest';
import { createImportedCatalog, openTestCatalog, readFixture } from './test-catalog';

const V4_ARTICLES = readFixture('datanorm-4/DATANORM.001');
const V5_ARTICLES = readFixture('datanorm-5/DATANORM.001');

describe('an invalid DATANORM file', () => {
  it.each([
    [
      'a price in euros',
      V4_ARTICLES.replace('10150', '101,50'),
      'line 4, field 10 (price in cents): Expected a whole',
    ],
    [
      'a semicolon in a text',
      V4_ARTICLES.replace('25 A;weiß', '25 A;weiß;matt'),
      'line 6, field 7 (price type)',
    ],
    ['a line break in a text', V4_ARTICLES.replace('Zwei ', 'Zwei\n'), 'line 4, field 1 (record type)'],
    [
      'a missing article number',
      V5_ARTICLES.replace('A;N;AE-15', 'A;N;'),
      'line 7, field 3 (article number)',
    ],
    ['a text without a line number', 'V;050;A\nT;N;T1;1;;Brummfrei', 'line 2, field 5 (text line number)'],
    ['another currency', V5_ARTICLES.replace('EUR', 'CHF'), 'line 1, currency: Expected EUR, found "CHF"'],
    ['version 3', V4_ARTICLES.replace('04EUR', '03EUR'), 'line 1, version: Expected DATANORM 4 or 5'],
    ['an overlong line', 'A;'.repeat(100_000), 'line 1: The line is longer than 10000 characters'],
  ])('is refused for %s', async (_cause, content, expectedMessage) => {
    const result = openTestCatalog().importFiles({ 'DATANORM.001': content });

    await expect(result).rejects.toThrow(`DATANORM.001, ${expectedMessage}`);
  });

  it.each([
    ['it ends inside a record', V4_ARTICLES.slice(0, V4_ARTICLES.indexOf('2850') + 2)],
    ['it has no E record', V5_ARTICLES.replace(/^E;.*\n/m, '')],
    ['its E record counts 9 records, not 8', V5_ARTICLES.replace(/^Z;.*\n/m, '')],
  ])('does not replace the range if %s', async (reason, content) => {
    const result = openTestCatalog().importFiles({ 'DATANORM.001': content }, { replace: true });

    await expect(result).rejects.toThrow(`The file looks truncated: ${reason}`);
  });

  it('replaces the range without an E record if forced', async () => {
    const files = { 'DATANORM.001': V5_ARTICLES.replace(/^E;.*\n/m, '') };

    const { report } = await createImportedCatalog(files, { replace: true, force: true });

    expect(report.addedCount).toBe(2);
  });
});
