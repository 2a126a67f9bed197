import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findNearbyPartitionPoint } from '../../src/search/collections/binary-search';
import { sortDistinct } from '../../src/search/collections/bitset';
import { getList, groupByKey } from '../../src/search/collections/packed-lists';
import { selectTop } from '../../src/search/collections/select-top';
import {
  createStringTable,
  findEqualRange,
  findPrefixRange,
} from '../../src/search/collections/string-table';

describe('findNearbyPartitionPoint', () => {
  it.each([2, 3, 4, 5, 8, 9, 11, 12])('finds the partition point %i between 2 and 12', (expectedIndex) => {
    expect(findNearbyPartitionPoint(2, 12, (index) => index < expectedIndex)).toBe(expectedIndex);
  });
});

describe('string table', () => {
  const table = createStringTable(['ab', 'ab', 'abc', 'b']);

  it('finds the strings equal to a value', () => {
    expect(findEqualRange(table, 'ab')).toEqual({ start: 0, end: 2 });
  });

  it('finds the strings with a prefix', () => {
    expect(findPrefixRange(table, 'ab')).toEqual({ start: 0, end: 3 });
  });

  it('gives an empty range for a prefix after the last string', () => {
    expect(findPrefixRange(table, 'c')).toEqual({ start: 4, end: 4 });
  });
});

describe('groupByKey', () => {
  it('keeps the order within a group', () => {
    const groups = groupByKey(Uint32Array.of(5, 2, 3, 4, 1), 2, (value) => value % 2);

    expect([...getList(groups, 1)]).toEqual([5, 3, 1]);
  });
});

describe('sortDistinct', () => {
  it('sorts values up to the last one below the capacity', () => {
    expect([...sortDistinct(Uint32Array.of(16, 0, 8, 7), 17)]).toEqual([0, 7, 8, 16]);
  });
});

function getLastDigit(value: number) {
  return value % 10;
}

describe('selectTop', () => {
  it('equals the beginning of a full sort', () => {
    const property = fc.property(
      fc.uniqueArray(fc.nat(1000), { size: 'medium' }),
      fc.integer({ min: 1, max: 10 }),
      (values, limit) => {
        const sortedValues = values.toSorted(
          (left, right) => getLastDigit(left) - getLastDigit(right) || left - right,
        );

        expect(selectTop(new Uint32Array(values), { limit, getSortKey: getLastDigit })).toEqual(
          sortedValues.slice(0, limit),
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
