import { findPartitionPoint, type IndexRange } from './binary-search';

/** Sorted strings in one piece of text, so that the garbage collector sees one object instead of a million. */
export type StringTable = { text: string; offsets: Uint32Array };

export function createStringTable(sortedStrings: readonly string[]): StringTable {
  const offsets = new Uint32Array(sortedStrings.length + 1);
  let offset = 0;
  for (const [index, value] of sortedStrings.entries()) {
    offset += value.length;
    offsets[index + 1] = offset;
  }
  return { text: sortedStrings.join(''), offsets };
}

export function getString(table: StringTable, index: number): string {
  return table.text.slice(table.offsets[index], table.offsets[index + 1]);
}

export function getStringLength(table: StringTable, index: number): number {
  return (table.offsets[index + 1] ?? 0) - (table.offsets[index] ?? 0);
}

export function findEqualRange(table: StringTable, value: string): IndexRange {
  const start = findLowerBound(table, value);
  let end = start;
  while (end < getStringCount(table) && getString(table, end) === value) end += 1;
  return { start, end };
}

/** Returns the range of the strings that start with `prefix`, those equal to it included. */
export function findPrefixRange(table: StringTable, prefix: string): IndexRange {
  const hasPrefix = (index: number): boolean => getString(table, index).startsWith(prefix);
  const start = findLowerBound(table, prefix);
  const end = hasPrefix(start) ? findPartitionPoint(start, getStringCount(table), hasPrefix) : start;
  return { start, end };
}

function findLowerBound(table: StringTable, value: string): number {
  return findPartitionPoint(0, getStringCount(table), (index) => getString(table, index) < value);
}

function getStringCount(table: StringTable): number {
  return table.offsets.length - 1;
}
