// SEAM: its owner replaces this file.
/** Mounted once in the tab layout: tells the user on any tab how a reconciled order went. */
export function OrderOutcomeDialog(): null {
  return null;
}
