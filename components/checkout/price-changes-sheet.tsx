import type { ReactNode } from 'react';

import { Button, Column, ListGroup, Row, Sheet, Text } from '@/design-system';
import type { RepricedLine } from '@/lib/cart/cart-lines';
import { useI18n } from '@/lib/i18n/i18n-context';

import { formatLinePrice } from '../cart/format-line-price';
import { ProductImage } from '../product/product-image';
import { ProductName } from '../product/product-name';

/** A new metal quotation can reprice hundreds of lines, and a sheet is not virtualized. */
const MAX_ROW_COUNT = 50;

type PriceChangesSheetProps = { isOpen: boolean; lines: RepricedLine[]; onClose: () => void };

export function PriceChangesSheet({ isOpen, lines, onClose }: PriceChangesSheetProps): ReactNode {
  const { t } = useI18n();
  const omittedCount = lines.length - MAX_ROW_COUNT;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t.checkout.priceChangesTitle}
      closeLabel={t.common.close}
      footer={<Button label={t.common.done} onPress={onClose} />}
    >
      <Text tone="secondary">{t.checkout.priceChangesMessage}</Text>
      <ListGroup>
        {lines.slice(0, MAX_ROW_COUNT).map((line) => (
          <PriceChangeRow key={line.id} line={line} />
        ))}
      </ListGroup>
      {omittedCount > 0 && <Text tone="secondary">{t.checkout.morePriceChanges(omittedCount)}</Text>}
    </Sheet>
  );
}

function PriceChangeRow({ line }: { line: RepricedLine }): ReactNode {
  const i18n = useI18n();
  return (
    <Row accessible gap="md" padding="md">
      <ProductImage imageUrl={line.imageUrl} size="small" />
      <Column flex={1} gap="xxs">
        <ProductName name={line.name} />
        <Text>
          {formatLinePrice(line, line.unit, i18n)}{' '}
          <Text variant="caption" tone="secondary">
            {i18n.t.checkout.previousPrice(formatLinePrice(line.previousPrice, line.unit, i18n))}
          </Text>
        </Text>
      </Column>
    </Row>
  );
}
