/** Indexes from `start` up to, but not including, `end`. */
export type IndexRange = { start: number; end: number };

/** Returns the first index from `start` to `end` at which `isBefore` turns false, or `end`. */
export function findPartitionPoint(start: number, end: number, isBefore: (index: number) => boolean): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
