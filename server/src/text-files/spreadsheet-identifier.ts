/** Removes the wrappers that keep leading zeros in a spreadsheet: ="0123" and '0123. */
export function unwrapIdentifier(cell: string): string {
  const match = /^="(.*)"$|^'(\d+)$/.exec(cell);
  return match?.[1] ?? match?.[2] ?? cell;
}

/** Tells whether a spreadsheet has rounded a long identifier, as in 4,01235E+12. Its digits are lost. */
export function isRoundedIdentifier(cell: string): boolean {
  return /^\d([.,]\d+)?e\+\d+$/i.test(cell);
}
