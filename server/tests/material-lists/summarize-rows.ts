import type { ListRow } from '../../src/material-lists/list-item';

export const EXPECTED_ITEMS = [
  ['048210', 120],
  ['MBN116', 5],
];

/** Returns each row's first identifier with its quantity or the quantity's problem. */
export function summarizeRows(rows: ListRow[]) {
  return rows.map(({ identifiers, quantity }) => [identifiers[0], quantity.problem ?? quantity.amount]);
}
