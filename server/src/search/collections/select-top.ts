import quickselect from 'quickselect';

type Entry = { value: number; sortKey: number };

type Selection = {
  limit: number;
  getSortKey: (value: number, index: number) => number;
  /** Called only for values that would enter the result, so it may be expensive. */
  isEligible?: (value: number, index: number) => boolean;
};

/** Returns the `limit` values with the lowest sort keys, in order. Equal keys sort by value. */
export function selectTop(values: Uint32Array, { limit, getSortKey, isEligible }: Selection): number[] {
  const entries: Entry[] = [];
  let cutoff: Entry | undefined;
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] ?? 0;
    const sortKey = getSortKey(value, index);
    if (cutoff && isAfter(sortKey, value, cutoff)) continue;
    if (isEligible && !isEligible(value, index)) continue;

    entries.push({ value, sortKey });
    if (entries.length === 2 * limit) {
      quickselect(entries, limit - 1, 0, entries.length - 1, compareEntries);
      entries.length = limit;
      cutoff = entries.at(-1);
    }
  }
  return entries
    .toSorted(compareEntries)
    .slice(0, limit)
    .map((entry) => entry.value);
}

function compareEntries(left: Entry, right: Entry): number {
  if (left.sortKey === right.sortKey) return left.value - right.value;
  return left.sortKey < right.sortKey ? -1 : 1;
}

function isAfter(sortKey: number, value: number, entry: Entry): boolean {
  return sortKey === entry.sortKey ? value > entry.value : sortKey > entry.sortKey;
}
