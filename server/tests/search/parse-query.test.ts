import { describe, expect, it } from 'vitest';
import { limitTermCount, parseQuery } from '../../src/search/query/parse-query';

describe('parseQuery', () => {
  it.each([
    ['NYM-J 3 x 1,5 mm² grau', ['NYM-J', '3 x 1,5 mm²', 'grau']],
    ['FI 4 pol. 40A/30mA Typ A', ['FI', '4 pol', '40A', '30mA', 'Typ A']],
    ['fi 40/0,03', ['fi', '40', '0,03']],
    ['Schuko-Steckdose IP 44', ['Schuko', 'Steckdose', 'IP 44']],
    ['7-2200-14/35-K', ['7-2200-14/35-K']],
    ['Klemme mit Hebel', ['Klemme', 'Hebel']],
    ['** --', []],
  ])('splits "%s" into %j', (query, expectedTerms) => {
    expect(parseQuery(query).map((term) => term.text)).toEqual(expectedTerms);
  });

  it('marks only the last term as a prefix', () => {
    expect(parseQuery('nym 3x1 grau').map((term) => term.isPrefix)).toEqual([false, false, true]);
  });

  it('keeps a stop word at the end, where it may be the beginning of a longer word', () => {
    expect(parseQuery('dose auf').map((term) => term.text)).toEqual(['dose', 'auf']);
  });
});

describe('limitTermCount', () => {
  it('joins everything from the 24th term on into one term', () => {
    const query = `${'dose '.repeat(23)}rot gelb blau`;

    const terms = limitTermCount(parseQuery(query), query);

    expect(terms.slice(23).map((term) => term.text)).toEqual(['rot gelb blau']);
  });
});
