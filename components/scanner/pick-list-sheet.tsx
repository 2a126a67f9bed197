import { useState, type ReactNode } from 'react';

import { ListGroup, Sheet, Text } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ProductPreview } from '@/lib/product/product-preview';
import { useBarcodeProducts } from '@/lib/scanner/use-barcode-products';

import { ListSkeleton } from '../list/list-skeleton';
import { PRODUCT_IMAGE_SIZES } from '../product/product-image';
import { ProductRow } from '../product/product-row';
import { QueryContent } from '../state/query-content';

type ChooseProduct = (code: string, product: ProductPreview) => void;

type PickListSheetProps = {
  /** A code that several products share. Null closes the sheet. */
  code: string | null;
  onChoose: ChooseProduct;
  onClose: () => void;
};

export function PickListSheet({ code, onChoose, onClose }: PickListSheetProps): ReactNode {
  const { t } = useI18n();
  // The sheet keeps its content during the closing animation.
  const [displayedCode, setDisplayedCode] = useState(code);
  if (code !== null && code !== displayedCode) setDisplayedCode(code);

  return (
    <Sheet isOpen={code !== null} onClose={onClose} title={t.scanner.pickTitle} closeLabel={t.common.close}>
      {displayedCode !== null && <PickList code={displayedCode} onChoose={onChoose} />}
    </Sheet>
  );
}

function PickList({ code, onChoose }: { code: string; onChoose: ChooseProduct }): ReactNode {
  const { t } = useI18n();
  const query = useBarcodeProducts(code);

  return (
    <>
      <Text tone="secondary">{t.scanner.pickMessage(code)}</Text>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCount={2} lineCount={4} imageSize={PRODUCT_IMAGE_SIZES.large} />}
      >
        {(products) => (
          <ListGroup>
            {products.map((product) => (
              <ProductRow
                key={product.articleNumber}
                product={product}
                addQty={null}
                onPress={() => onChoose(code, product)}
              />
            ))}
          </ListGroup>
        )}
      </QueryContent>
    </>
  );
}
