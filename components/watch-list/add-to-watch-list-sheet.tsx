// SEAM: its owner replaces this file.
import type { ProductPreview } from '@/lib/product/product-preview';
/** Adds items to an existing or a new list. Used by Product detail, the cart and quick order. */
export function AddToWatchListSheet(_props: {
  isOpen: boolean;
  onClose: () => void;
  items: { articleNumber: string; qty: number; product?: ProductPreview }[];
}): null {
  return null;
}
