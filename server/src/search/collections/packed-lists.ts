import type { IndexRange } from './binary-search';

/** Many integer lists in two arrays: list i runs from `offsets[i]` to `offsets[i + 1]` in `values`. */
export type PackedLists = { offsets: Uint32Array; values: Uint32Array };

const EMPTY_LIST = new Uint32Array();

export class PackedListsBuilder {
  private readonly offsets = [0];
  private readonly values: number[] = [];

  addList(list: readonly number[]): void {
    for (const value of list) this.values.push(value);
    this.offsets.push(this.values.length);
  }

  build(): PackedLists {
    return { offsets: new Uint32Array(this.offsets), values: new Uint32Array(this.values) };
  }
}

export function getListCount(lists: PackedLists): number {
  return lists.offsets.length - 1;
}

export function getList(lists: PackedLists, index: number): Uint32Array {
  return lists.values.subarray(lists.offsets[index], lists.offsets[index + 1]);
}

/** Returns the lists of `range` as one list, without copying. */
export function getAdjacentLists(lists: PackedLists, range: IndexRange): Uint32Array {
  if (range.start === range.end) return EMPTY_LIST;
  return lists.values.subarray(lists.offsets[range.start], lists.offsets[range.end]);
}

/** Stable counting sort: list k of the result holds the values with key k, in their original order. */
export function groupByKey(
  values: Uint32Array,
  keyCount: number,
  getKey: (value: number) => number,
): PackedLists {
  const keys = values.map(getKey);
  const offsets = calculateOffsets(keys, keyCount);
  const writeOffsets = offsets.slice();
  const groupedValues = new Uint32Array(values.length);
  for (let index = 0; index < keys.length; index += 1) {
    const key = keys[index] ?? 0;
    const offset = writeOffsets[key] ?? 0;
    groupedValues[offset] = values[index] ?? 0;
    writeOffsets[key] = offset + 1;
  }
  return { offsets, values: groupedValues };
}

function calculateOffsets(keys: Uint32Array, keyCount: number): Uint32Array {
  const counts = new Uint32Array(keyCount);
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;

  const offsets = new Uint32Array(keyCount + 1);
  for (const [key, count] of counts.entries()) offsets[key + 1] = (offsets[key] ?? 0) + count;
  return offsets;
}
