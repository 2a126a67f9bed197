import type { UnknownCodeReason } from '@/domain/barcode';

/** A captured code whose packs are not in the cart yet. Only a `pending` one resolves by itself. */
export type UnresolvedScan = {
  code: string;
  packCount: number;
  status: 'pending' | 'ambiguous' | 'notOrderable' | 'cartFull' | UnknownCodeReason;
  /** Set when the code has exactly one product. */
  product?: { articleNumber: string; name: string };
};
