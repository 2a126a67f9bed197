import { describe, expect, it } from 'vitest';
import { createTestEngine } from './test-engine';

describe('notations', () => {
  it.each([
    ['0,03A', 'FI 30 mA', 'FI 300 mA'],
    ['30mA', 'FI 40/0,03', 'FI 40/0,3'],
    ['B6', 'LS 6A B 10kA', 'LS 16A B 6kA'],
    ['B16A', 'LS X201-B16', 'LS X201-C16'],
    ['FI Typ A', 'FI Typ A', 'FI Typ AC'],
    ['3x1,5', 'Leitung 3G1,5', 'Leitung 3G15'],
    ['16mm²', 'Ader 16 blau', 'Ader 16 m'],
    ['2m', 'Kanal 2000 mm', 'Kanal 200 mm'],
    ['60x40mm', 'Kanal 40x60', 'Kanal 60x60'],
    ['5x16', 'Kabel 5x16', 'Kabel 16x5'],
    ['0,5 - 4 mm²', 'Klemme bis 4qmm', 'Klemme bis 6qmm'],
    ['20-26mm', 'Schelle 20-26', 'Schelle 26-32'],
    ['Anschlussleitung', 'Anschl.leitung', 'Anschl.dose'],
    ['Kabelbinderhalter', 'Kabelb.halter', 'Kabel-Halter'],
    ['M20x1,5', 'Verschraubung M20', 'Verschraubung M25'],
    ['6er', 'Leiste 6-fach', 'Leiste 6 m'],
    ['2f', 'Rahmen 2-fach', 'Rahmen 3-fach'],
    ['100m', 'NYM-J Ri.100', 'NYM-J Tr.500'],
    ['geschirmt', 'Leitung geschirmt', 'Leitung ungeschirmt'],
    ['Art.-Nr. 221-413', 'Klemme 221-413', 'Klemme 221-412'],
    ['48210', 'Wippe 048210', 'Wippe 148210'],
  ])('%s finds "%s" but not "%s"', (query, expectedName, otherName) => {
    const { searchNames } = createTestEngine([otherName, expectedName]);

    expect(searchNames(query)).toEqual([expectedName]);
  });
});

describe('a term without matches', () => {
  it('is split at its separators', () => {
    const { searchNames } = createTestEngine(['Röhre 8W 840 T5']);

    expect(searchNames('T5-8W')).toEqual(['Röhre 8W 840 T5']);
  });

  it.each(['Typ A', '40 mA', 'B-40'])('is not split if it is a value such as %s', (query) => {
    const { searchNames } = createTestEngine(['FI Typ B 30 mA 40 A']);

    expect(searchNames(query)).toEqual([]);
  });
});

describe('prefixes', () => {
  it('completes the last term', () => {
    const { searchNames } = createTestEngine(['NYM-J 3x1,5', 'NYM-J 3x2,5']);

    expect(searchNames('nym 3x1')).toEqual(['NYM-J 3x1,5']);
  });

  it('does not complete a number before the last term', () => {
    const { searchNames } = createTestEngine(['FI 30 mA', 'FI 300 mA']);

    expect(searchNames('30 fi')).toEqual(['FI 30 mA']);
  });
});

describe('vocabulary', () => {
  it('applies a one-way rule from the general word to the specific one', () => {
    const { searchNames } = createTestEngine(['NYY-J 5x6']);

    expect(searchNames('Erdkabel')).toEqual(['NYY-J 5x6']);
  });

  it('does not apply a one-way rule backwards', () => {
    const { searchNames } = createTestEngine(['Erdkabel NYCWY']);

    expect(searchNames('NYY')).toEqual([]);
  });

  it('finds the synonyms of a plural', () => {
    const { searchNames } = createTestEngine(['Abzweigkasten']);

    expect(searchNames('Verbindungsdosen')).toEqual(['Abzweigkasten']);
  });
});

describe('fields', () => {
  it('matches terms in name, manufacturer, part number and attribute values', () => {
    const { search } = createTestEngine([
      { name: 'Wippe', manufacturer: 'Lumora', manufacturerPartNo: 'LU-536', attributes: { Farbe: 'grau' } },
    ]);

    expect(search('lumora wippe lu536 grau').productIds).toEqual([1]);
  });
});

describe('identifiers', () => {
  it('ranks article number, EAN and part number before a match in the name', () => {
    const { search } = createTestEngine([
      'Adapter 10000004',
      { manufacturerPartNo: '1000-0004' },
      { eans: ['10000004'] },
      { articleNumber: '10000004' },
    ]);

    expect(search('10000004').productIds).toEqual([4, 3, 2, 1]);
  });

  it.each(['7-2200-14/35-K', '722001435K', '7 2200 14 35 k'])(
    'ranks the part number typed as %s first',
    (query) => {
      const { search } = createTestEngine([
        'Deckel für 7-2200-14/35-K',
        { manufacturerPartNo: '7-2200-14/35-KL' },
        { manufacturerPartNo: '7-2200-14/35-K' },
      ]);

      expect(search(query).productIds[0]).toBe(3);
    },
  );

  it.each(['036000291452', '0036000291452', '00036000291452', '0 036000 291452'])(
    'finds an EAN typed as %s',
    (query) => {
      const { search } = createTestEngine(['Dose', { eans: ['0036000291452'] }]);

      expect(search(query).productIds).toEqual([2]);
    },
  );

  it('finds an article number among other terms', () => {
    const { search } = createTestEngine(['Dose', 'Dose']);

    expect(search('10000002 dose').productIds).toEqual([2]);
  });

  it('applies filters to an exact match', () => {
    const { search } = createTestEngine([{ manufacturer: 'Norkab' }]);

    expect(search('10000001', { filters: { manufacturers: ['Lumora'] } }).totalCount).toBe(0);
  });

  it.each([
    ['RK 2,5', [1]],
    ['RK 25', [2]],
    ['rk15', [3]],
    ['RK 15', []],
  ])('resolves the part number %s to the ids %j', (partNumber, expectedIds) => {
    const { engine } = createTestEngine(
      ['RK 2.5', 'RK 25', 'RK 1.5'].map((manufacturerPartNo) => ({ manufacturerPartNo })),
    );

    expect(engine.findIdsByPartNumber(partNumber)).toEqual(expectedIds);
  });

  it.each([
    ['10000001', 1],
    ['4006381333931', 1],
    ['100000', 0],
    ['XY-100', 0],
    ['Altgerät', 0],
  ])('counts a discontinued product for %s as %i', (query, expectedCount) => {
    const { search } = createTestEngine([
      { name: 'Altgerät', eans: ['4006381333931'], manufacturerPartNo: 'XY-100', isDiscontinued: true },
    ]);

    expect(search(query).totalCount).toBe(expectedCount);
  });
});

describe('a query that names a category', () => {
  const products = [
    { name: 'Downlight', categoryId: 4, manufacturer: 'Lumora' },
    { name: 'Strahler', categoryId: 4, manufacturer: 'Norkab' },
    { name: 'Zange' },
  ];

  it('lists the category if no product matches', () => {
    const { searchNames } = createTestEngine(products);

    expect(searchNames('licht')).toEqual(['Downlight', 'Strahler']);
  });

  it('lists the category within the filters', () => {
    const { searchNames } = createTestEngine(products);

    expect(searchNames('licht', { filters: { manufacturers: ['Norkab'] } })).toEqual(['Strahler']);
  });

  it('lists only the matching products if there are any', () => {
    const { searchNames } = createTestEngine([...products, 'Lichtschranke']);

    expect(searchNames('licht')).toEqual(['Lichtschranke']);
  });

  it('finds nothing if the name lacks one of the terms', () => {
    const { searchNames } = createTestEngine(products);

    expect(searchNames('licht grün')).toEqual([]);
  });
});
