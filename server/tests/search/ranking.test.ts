import { describe, expect, it } from 'vitest';
import { MIN_PRODUCT_SET_SIZE } from '../../src/search/results/matcher';
import { createTestEngine } from './test-engine';

describe('relevance', () => {
  it.each([
    ['a whole word above the end of a compound', 'dose', 'Dose', 'Gerätedose'],
    ['the end of a compound above its beginning', 'dose', 'Gerätedose', 'Dosendeckel'],
    ['a whole number above a longer one', 'rohr 16', 'Rohr 16', 'Rohr 160'],
    ['a product above its accessory', 'dimmer', 'Dimmer mit Drehknopf', 'Drehknopf für Dimmer'],
    ['a part number above its variant', '221-413', 'Klemme 221-413', 'Klemme 221-413/995'],
    ['a type above its variant', 'rkx 2,5', 'Klemme RKX 2,5', 'Klemme RKX 2,5 BL'],
    ['adjacent terms above scattered ones', 'luxa s', 'Luxa S Typ L', 'Luxa L Typ S'],
  ])('ranks %s', (_rule, query, betterName, worseName) => {
    const { searchNames } = createTestEngine([worseName, betterName]);

    expect(searchNames(query)).toEqual([betterName, worseName]);
  });

  it('ranks a stock item first among equal matches', () => {
    const { search } = createTestEngine([{ isStockItem: false }, { isStockItem: true }]);

    expect(search('kabel').productIds).toEqual([2, 1]);
  });
});

describe('a term that thousands of products have', () => {
  const { searchNames } = createTestEngine([
    'Drehknopf für Dimmer Luxa',
    'Dimmer mit Drehknopf Luxa',
    'Schalter Luxa',
    ...Array.from({ length: MIN_PRODUCT_SET_SIZE + 1000 }, () => 'Dimmer'),
  ]);

  it('still narrows the matches of a rare term', () => {
    expect(searchNames('schalter dimmer')).toEqual([]);
  });

  it('still ranks a product above its accessory', () => {
    expect(searchNames('luxa dimmer')).toEqual(['Dimmer mit Drehknopf Luxa', 'Drehknopf für Dimmer Luxa']);
  });
});

describe('price order', () => {
  const { searchNames } = createTestEngine([
    { name: 'Kabel auf Anfrage', listPriceCents: null },
    { name: 'Kabel je Meter', listPriceCents: 90 },
    { name: 'Kabel je 100 m', listPriceCents: 5000, priceUnit: 100 },
  ]);

  it('compares the price of a single unit', () => {
    expect(searchNames('kabel', { sort: 'priceAsc' })).toEqual([
      'Kabel je 100 m',
      'Kabel je Meter',
      'Kabel auf Anfrage',
    ]);
  });

  it('keeps products without a price last when descending', () => {
    expect(searchNames('kabel', { sort: 'priceDesc' })).toEqual([
      'Kabel je Meter',
      'Kabel je 100 m',
      'Kabel auf Anfrage',
    ]);
  });
});

describe('partial matches', () => {
  it('come in rank order with the missing terms as they were typed', () => {
    const { search } = createTestEngine(['Kanal', 'Kanal 40x60 weiß', 'Dose']);

    expect(search('Kanal 40 × 60 Grün').partialMatches).toEqual([
      { productId: 2, unmatchedTerms: ['Grün'] },
      { productId: 1, unmatchedTerms: ['40 × 60', 'Grün'] },
    ]);
  });

  it('rank a missing color above a missing product type', () => {
    const { search } = createTestEngine(['Dose grün', 'Kanal weiß']);

    expect(search('kanal grün').partialMatches.map((match) => match.productId)).toEqual([2, 1]);
  });

  it('rank a similar compound above an unrelated word', () => {
    const { search } = createTestEngine([
      'Lumora Dimmer',
      'Lumora Jalousieschalter',
      'Domatis Jalousietaster',
    ]);

    const productIds = search('lumora jalousietaster').partialMatches.map((match) => match.productId);

    expect(productIds.indexOf(2)).toBeLessThan(productIds.indexOf(1));
  });

  it('rank a name without a value above one with another value', () => {
    const { search } = createTestEngine(['FI 40A 300mA', 'FI 40A']);

    expect(search('FI 40A 30mA').partialMatches.map((match) => match.productId)).toEqual([2, 1]);
  });

  it('rank the color above the pack size', () => {
    const { search } = createTestEngine(['Binder 100 Stk', 'Binder schwarz']);

    expect(search('schwarz 100 Stk Binder').partialMatches.map((match) => match.productId)).toEqual([2, 1]);
  });

  it('fill the first page up to 30 rows', () => {
    const { search } = createTestEngine(['Kanal grün', 'Kanal grün', ...Array<string>(40).fill('Kanal')]);

    expect(search('kanal grün').partialMatches).toHaveLength(28);
  });

  it('are absent from later pages', () => {
    const { search } = createTestEngine(['Kanal']);

    expect(search('kanal grün', { page: 2 }).partialMatches).toEqual([]);
  });

  it('are found within the filters, however many better ones the filters reject', () => {
    const { search } = createTestEngine([
      ...Array<string>(3000).fill('Kanal'),
      { name: 'Kabelkanal', manufacturer: 'Norkab' },
    ]);

    const { partialMatches } = search('kanal grün', { filters: { manufacturers: ['Norkab'] } });

    expect(partialMatches).toEqual([{ productId: 3001, unmatchedTerms: ['grün'] }]);
  });
});

describe('findCandidates', () => {
  it('lists full matches before partial ones, up to the limit', () => {
    const { engine } = createTestEngine(['Kanal', 'Kanal', 'Kanal grün']);

    expect(engine.findCandidates('kanal grün', 2)).toEqual([
      { productId: 3, unmatchedTerms: [] },
      { productId: 1, unmatchedTerms: ['grün'] },
    ]);
  });
});
