// SEAM: its owner replaces this file.
/** Header icon button that shares lines as a CSV file. Used by orders and watch lists. */
export function ShareCsvButton(_props: {
  title: string;
  lines: {
    articleNumber: string;
    name: string;
    qty: number;
    unit: string;
    unitPriceCents: number | null;
    priceUnit: number;
  }[];
}): null {
  return null;
}
