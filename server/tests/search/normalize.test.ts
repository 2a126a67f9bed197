import { describe, expect, it } from 'vitest';
import { locateTokens, normalizePartNumber, tokenize } from '../../src/search/normalize';

describe('tokenize', () => {
  it.each([
    [['Schütz', 'SCHUETZ', 'Schu\u0308tz'], 'schuetz'],
    [['weiß', 'WEISS'], 'weiss'],
    [['1,5', '1.5', '1,50'], '1.5'],
    [['3x1,5', '3 × 1,5', '3*1.5', '3X1,5'], '3 x 1.5'],
    [['2,5mm²', '2,5 mm2', '2.5qmm', '2,5 mmq', '2,5²'], '2.5 qmm'],
    [['4p', '4pol.', '4-polig', '4 pole'], '4 p'],
    [['16A', '16 A', '16 Ampere'], '16 a'],
    [['4000K', '4.000 K'], '4000 k'],
    [['19"', '19 Zoll'], '19 zoll'],
    [['10µF', '10 uF'], '10 uf'],
    [['Ø68mm', '68 mm'], '68 mm'],
  ])('reads each of %j as "%s"', (spellings, expected) => {
    const normalForms = new Set(spellings.map((spelling) => tokenize(spelling).join(' ')));

    expect([...normalForms]).toEqual([expected]);
  });

  it('keeps leading zeros', () => {
    expect(tokenize('048210')).toEqual(['048210']);
  });

  it('reads the dots of a part number as separators', () => {
    expect(tokenize('12.34.5.024')).toEqual(['12', '34', '5', '024']);
  });

  it('reads the comma after an IP rating as a separator', () => {
    expect(tokenize('IP44,16A')).toEqual(['ip', '44', '16', 'a']);
  });
});

describe('locateTokens', () => {
  it('gives offsets into the text as it was typed', () => {
    expect(locateTokens('Tür 1,50')).toEqual([
      { token: 'tuer', start: 0, end: 3 },
      { token: '1.5', start: 4, end: 8 },
    ]);
  });
});

describe('normalizePartNumber', () => {
  it('drops case and separators', () => {
    expect(normalizePartNumber('7-2200-14/35-K')).toBe('722001435k');
  });

  it('keeps a decimal point', () => {
    expect(normalizePartNumber('RK 2,5')).toBe('rk2.5');
  });
});
