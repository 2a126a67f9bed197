import { describe, expect, it } from 'vitest';
import { getProductIndex } from '../../src/search/indexing/text-index';
import {
  findIgnoringSeparators,
  findPhrase,
  findPhraseNotFollowedBy,
} from '../../src/search/query/find-phrases';
import { createTestIndex } from './test-engine';

function toProductIndexes(occurrenceLists: Uint32Array[]) {
  return occurrenceLists
    .flatMap((occurrences) => Array.from(occurrences, getProductIndex))
    .toSorted((left, right) => left - right);
}

describe('findPhrase', () => {
  it('requires the tokens to be adjacent and in order', () => {
    const { text } = createTestIndex(['30 mA', '30 A 300 mA', 'mA 30']);

    expect(toProductIndexes(findPhrase(text, ['30', 'ma']).whole)).toEqual([0]);
  });

  it('compares every token of a long phrase', () => {
    const { text } = createTestIndex(['4x2x0,8', '4x2x0,6']);

    expect(toProductIndexes(findPhrase(text, ['4', 'x', '2', 'x', '0.6']).whole)).toEqual([1]);
  });

  it('lists separately where the last token continues', () => {
    const { text } = createTestIndex(['3x1', '3x1,5', '3x2,5']);

    expect(toProductIndexes(findPhrase(text, ['3', 'x', '1']).continued)).toEqual([1]);
  });

  it('does not match across two fields or two products', () => {
    const { text } = createTestIndex([{ name: 'Kabel 16', manufacturer: 'A' }, 'Kabel 16', 'A']);

    expect(toProductIndexes(findPhrase(text, ['16', 'a']).whole)).toEqual([]);
  });
});

describe('findIgnoringSeparators', () => {
  it('finds every punctuation of the text that starts and ends at a token', () => {
    const { text } = createTestIndex(['221413', '221-413', '22 14 13', '1221-413', '221-4130']);

    expect(toProductIndexes(findIgnoringSeparators(text, '221413').whole)).toEqual([0, 1, 2]);
  });
});

describe('findPhraseNotFollowedBy', () => {
  it('finds a number only where it has no unit', () => {
    const { text } = createTestIndex(['16 A', '16 blau', '16 mm', 'Ader 16', '16 weiß']);

    expect(toProductIndexes(findPhraseNotFollowedBy(text, ['16'], text.unitTokenIds))).toEqual([1, 3, 4]);
  });

  it('finds a long phrase only where it has no unit', () => {
    const { text } = createTestIndex(['4x2x0,6 mm', '4x2x0,6 grau', '4x2x0,8']);

    const occurrenceLists = findPhraseNotFollowedBy(text, ['4', 'x', '2', 'x', '0.6'], text.unitTokenIds);

    expect(toProductIndexes(occurrenceLists)).toEqual([1]);
  });
});
