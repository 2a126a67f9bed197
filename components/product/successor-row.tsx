import type { ComponentProps, ReactNode } from 'react';

import { useSelectedBranchStock } from '@/lib/product/use-stock';

import { ProductRow } from './product-row';

/** The API embeds a successor without its stock, so this row fetches it. */
export function SuccessorRow({ product, ...rowProps }: ComponentProps<typeof ProductRow>): ReactNode {
  const stock = useSelectedBranchStock(product.articleNumber);
  return <ProductRow product={{ ...product, stock }} {...rowProps} />;
}
