import { diagnoseUnknownCode, type BarcodeError, type UnknownCodeReason } from '@/domain/barcode';

import type { ProductPreview } from '../product/product-preview';

type LookupResult =
  | { outcome: 'found'; code: string; product: ProductPreview }
  | { outcome: 'ambiguous'; code: string }
  | { outcome: UnknownCodeReason; code: string };

export type AddedResult = {
  outcome: 'added';
  code: string;
  product: ProductPreview;
  /** The quantity of the cart line before the addition, or 0 if the line is new. */
  previousQty: number;
  isCapped: boolean;
};

/** A scan whose pack is in the cart, or is stored until its code resolves. */
export type Capture = AddedResult | { outcome: 'pending'; code: string };

export type ScanFailure =
  | { outcome: BarcodeError | 'notFound' | 'cartFull' | 'queueFull'; code?: string }
  | { outcome: 'notOrderable'; code: string; product: ProductPreview }
  | { outcome: 'requestFailed'; code: string; error: unknown };

export type ScanResult = LookupResult | Capture | ScanFailure;

export function classifyProducts(code: string, products: ProductPreview[]): LookupResult {
  const [product] = products;
  if (!product) return { outcome: diagnoseUnknownCode(code), code };
  return products.length === 1 ? { outcome: 'found', code, product } : { outcome: 'ambiguous', code };
}
