import { findNearbyPartitionPoint, type IndexRange } from './binary-search';

const BEYOND_LATIN_1 = /[\u0100-\uffff]/;

/**
 * Sorted strings, with the UTF-16 code units of string i from `offsets[i]` to `offsets[i + 1]`.
 * Typed arrays are outside the JavaScript heap, which grows to a multiple of its content between collections.
 */
export type StringTable = { codeUnits: Uint8Array | Uint16Array; offsets: Uint32Array };

export function createStringTable(sortedStrings: readonly string[]): StringTable {
  const offsets = new Uint32Array(sortedStrings.length + 1);
  let offset = 0;
  for (const [index, value] of sortedStrings.entries()) {
    offset += value.length;
    offsets[index + 1] = offset;
  }
  return { codeUnits: toCodeUnits(sortedStrings.join('')), offsets };
}

export function getString(table: StringTable, index: number): string {
  const end = table.offsets[index + 1] ?? 0;
  let text = '';
  for (let offset = table.offsets[index] ?? 0; offset < end; offset += 1) {
    text += String.fromCharCode(table.codeUnits[offset] ?? 0);
  }
  return text;
}

export function getStringLength(table: StringTable, index: number): number {
  return (table.offsets[index + 1] ?? 0) - (table.offsets[index] ?? 0);
}

export function getFullRange(table: StringTable): IndexRange {
  return { start: 0, end: table.offsets.length - 1 };
}

export function findEqualRange(table: StringTable, value: string): IndexRange {
  const range = getFullRange(table);
  const start = findLowerBound(table, value, range);
  let end = start;
  while (
    end < range.end &&
    getStringLength(table, end) === value.length &&
    comparePrefix(table, end, value) === 0
  )
    end += 1;
  return { start, end };
}

/** Returns the part of `range` whose strings start with `prefix`, those equal to it included. */
export function findPrefixRange(table: StringTable, prefix: string, range = getFullRange(table)): IndexRange {
  const hasPrefix = (index: number): boolean => comparePrefix(table, index, prefix) === 0;
  const start = findLowerBound(table, prefix, range);
  return { start, end: findNearbyPartitionPoint(start, range.end, hasPrefix) };
}

/** Returns the first index whose string is not below `value`. A callback would double the cost of a lookup. */
function findLowerBound(table: StringTable, value: string, { start, end }: IndexRange): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (comparePrefix(table, middle, value) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Compares the beginning of the string at `index` with `prefix`, without copying it out of the table. */
function comparePrefix(table: StringTable, index: number, prefix: string): number {
  const offset = table.offsets[index] ?? 0;
  const length = Math.min(getStringLength(table, index), prefix.length);
  for (let position = 0; position < length; position += 1) {
    const difference = (table.codeUnits[offset + position] ?? 0) - prefix.charCodeAt(position);
    if (difference !== 0) return difference;
  }
  return length - prefix.length;
}

function toCodeUnits(text: string): StringTable['codeUnits'] {
  if (!BEYOND_LATIN_1.test(text)) return new Uint8Array(Buffer.from(text, 'latin1'));
  return new Uint16Array(text.length).map((_, index) => text.charCodeAt(index));
}
