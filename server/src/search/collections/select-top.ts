type Entry = { value: number; sortKey: number };

type Selection = {
  limit: number;
  getSortKey: (value: number, index: number) => number;
  /** Called only for values that would enter the result, so it may be expensive. */
  isEligible?: (value: number) => boolean;
};

/** Returns the `limit` values with the lowest sort keys, in order. Equal keys sort by value. */
export function selectTop(values: Uint32Array, { limit, getSortKey, isEligible }: Selection): number[] {
  let entries: Entry[] = [];
  let cutoff: Entry | undefined;
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] ?? 0;
    const sortKey = getSortKey(value, index);
    if (cutoff && isAfter(sortKey, value, cutoff)) continue;
    if (isEligible && !isEligible(value)) continue;

    entries.push({ value, sortKey });
    if (entries.length === 2 * limit) {
      entries = keepLowest(entries, limit);
      cutoff = entries.at(-1);
    }
  }
  return keepLowest(entries, limit).map((entry) => entry.value);
}

function keepLowest(entries: Entry[], limit: number): Entry[] {
  return entries
    .toSorted((left, right) => (isAfter(left.sortKey, left.value, right) ? 1 : -1))
    .slice(0, limit);
}

function isAfter(sortKey: number, value: number, entry: Entry): boolean {
  return sortKey === entry.sortKey ? value > entry.value : sortKey > entry.sortKey;
}
