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

/** Exponential search: like `findPartitionPoint`, but faster if the result is close to `start`. */
export function findNearbyPartitionPoint(
  start: number,
  end: number,
  isBefore: (index: number) => boolean,
): number {
  let low = start;
  let step = 1;
  while (low + step <= end && isBefore(low + step - 1)) {
    low += step;
    step *= 2;
  }
  return findPartitionPoint(low, Math.min(low + step - 1, end), isBefore);
}
