import { describe, expect, it } from 'vitest';
import { createTestEngine } from './test-engine';

const { search } = createTestEngine([
  'Steckdose 16 A',
  'Aderendhülse',
  'Kabel NHXH',
  'FI 300 mA',
  'Automat XBN116',
  'Schutz',
]);

describe('typo correction', () => {
  it.each([
    ['stekdose 16A', 'steckdose 16A'],
    ['ateckdose', 'steckdose'],
    ['kaebl', 'kabel'],
    ['aderenthülze', 'aderendhülse'],
  ])('corrects "%s" to "%s"', (query, expectedQuery) => {
    expect(search(query).correctedQuery).toBe(expectedQuery);
  });

  it.each([
    ['a rating', 'FI 30mA'],
    ['a part number', 'XBN117'],
    ['a cable type', 'NHXM'],
    ['a word of the trade vocabulary', 'Schütz'],
  ])('does not correct %s', (_kind, query) => {
    expect(search(query)).toMatchObject({ totalCount: 0, correctedQuery: null });
  });

  it('does not correct a word that is still being typed', () => {
    expect(search('steckdos')).toMatchObject({ totalCount: 1, correctedQuery: null });
  });

  it('also finds the usual spelling when the catalog has the same typo', () => {
    const engine = createTestEngine(['Bewegunsmelder', ...Array<string>(20).fill('Bewegungsmelder')]);

    expect(engine.search('bewegunsmelder').totalCount).toBe(21);
  });
});
