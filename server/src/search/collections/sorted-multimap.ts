import { createStringTable, findEqualRange, type StringTable } from './string-table';

/** Maps strings to integers. `values[i]` belongs to the i-th key, and a key repeats for each of its values. */
export type SortedMultimap = { keys: StringTable; values: Uint32Array };

export type MultimapEntry = { key: string; value: number };

export function createSortedMultimap(entries: readonly MultimapEntry[]): SortedMultimap {
  const sortedEntries = entries.toSorted(compareKeys);
  return {
    keys: createStringTable(sortedEntries.map((entry) => entry.key)),
    values: Uint32Array.from(sortedEntries, (entry) => entry.value),
  };
}

export function findValues(multimap: SortedMultimap, key: string): Uint32Array {
  const { start, end } = findEqualRange(multimap.keys, key);
  return multimap.values.subarray(start, end);
}

function compareKeys(left: MultimapEntry, right: MultimapEntry): number {
  if (left.key === right.key) return 0;
  return left.key < right.key ? -1 : 1;
}
