import type { Schemas } from '../api/api-types';
import { isOrderable, type OrderableProduct } from '../product/orderable-product';

export type Candidate = Schemas['QuickOrderCandidate'];
export type Selection = { product: Candidate; qty: number };
export type Correction = { identifier: string; quantityText: string };

export type ReviewRow = Schemas['QuickOrderRow'] & {
  /** The index in the list as resolved. Row numbers repeat across the sheets of a workbook. */
  id: number;
  /** The matched or confirmed product. */
  selection: Selection | null;
  /** The content of the row's form while it is open. */
  correction: Correction | null;
};

export const ROW_GROUPS = ['ready', 'toConfirm', 'notFound'] as const;
export type RowGroup = (typeof ROW_GROUPS)[number];

type ReadyItem = { rowId: number; product: OrderableProduct<Candidate>; qty: number };

export function createReviewRow(row: Schemas['QuickOrderRow'], id: number): ReviewRow {
  const [product] = row.candidates;
  const selection = row.status === 'matched' && product?.qty ? { product, qty: product.qty } : null;
  return { ...row, id, selection, correction: null };
}

export function getRowGroup({ selection, candidates }: ReviewRow): RowGroup {
  if (selection && isOrderable(selection.product)) return 'ready';
  return candidates.length > 0 ? 'toConfirm' : 'notFound';
}

/** Returns what the user can confirm, which is nothing while the row's quantity is invalid. */
export function listSelectionOptions({ candidates }: ReviewRow): Selection[] {
  return candidates.flatMap((product) => (product.qty === null ? [] : { product, qty: product.qty }));
}

export function listReadyItems(rows: ReviewRow[]): ReadyItem[] {
  return rows.flatMap(({ id, selection }) =>
    selection && isOrderable(selection.product)
      ? { rowId: id, product: selection.product, qty: selection.qty }
      : [],
  );
}

/** Returns one correction for each reading of an ambiguous quantity, with the row's unit. */
export function listQuantityCorrections({ identifier, quantityText, qtyOptions }: ReviewRow): Correction[] {
  const unit = /\D*$/.exec(quantityText)?.[0] ?? '';
  // Quantities are rounded up anyway, and a fraction such as 1.125 would be ambiguous again.
  const amounts = new Set(qtyOptions.map(Math.ceil));
  return Array.from(amounts, (amount) => ({ identifier, quantityText: `${amount}${unit}` }));
}
