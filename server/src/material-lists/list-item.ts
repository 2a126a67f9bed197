import type { Quantity } from './quantity';

/** A shorter code is a rating such as B16, or a number from the customer's own system. */
const MIN_CODE_LENGTH = 5;

/** What one row asks for. */
export type ListItem = {
  /** Each may be an article number, an EAN or a part number. The most reliable one comes first. */
  identifiers: string[];
  /** From a column of manufacturer part numbers, so it is never read as an article number. */
  partNumber?: string;
  manufacturer?: string;
  description: string;
  quantity: Quantity;
};

export type CellParser = (cells: string[]) => ListItem;

export type ListRow = ListItem & { rowNumber: number; rawText: string };

/** Tells whether `text` is specific enough that an equal part number is no coincidence. */
export function isDistinctiveCode(text: string): boolean {
  return text.length >= MIN_CODE_LENGTH && /\d/.test(text);
}

export function isSingleCode(text: string): boolean {
  return isDistinctiveCode(text) && !text.includes(' ');
}
