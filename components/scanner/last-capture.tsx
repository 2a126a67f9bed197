import type { ReactNode } from 'react';

import {
  Column,
  IconTile,
  Notice,
  Row,
  Stepper,
  Text,
  TextLink,
  useAnnouncement,
  useLayout,
} from '@/design-system';
import { calculateLineTotalCents } from '@/domain/money';
import { getProductLineId, setCartLineQuantity } from '@/lib/cart/cart-actions';
import type { CartLine } from '@/lib/cart/cart-store';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n, type I18n } from '@/lib/i18n/i18n-context';
import { useQuantityInput } from '@/lib/product/use-quantity-input';
import type { AddedResult, Capture } from '@/lib/scanner/scan-result';
import { useUserServices } from '@/lib/services/services-context';

import { ProductImage } from '../product/product-image';
import { ProductName } from '../product/product-name';

type UndoProps = { onUndo: () => void };

/** Shows the most recent quick capture: its cart line, or its code while that is pending. */
export function LastCapture({ capture, onUndo }: UndoProps & { capture: Capture }): ReactNode {
  const lineId = capture.outcome === 'added' ? getProductLineId(capture.product.articleNumber) : null;
  const line = useCart((cart) => cart.lines.find(({ id }) => id === lineId));

  if (capture.outcome === 'pending') return <PendingCode code={capture.code} onUndo={onUndo} />;
  if (!line) return null;
  // The key discards a typed quantity when the next scan changes the line.
  return (
    <AddedLine key={`${line.id}/${capture.previousQty}`} line={line} addition={capture} onUndo={onUndo} />
  );
}

function describeAddition(
  { qty, packSize, unit }: CartLine,
  previousQty: number,
  { t, formatQuantity }: I18n,
): string {
  const addedQty = qty - previousQty;
  if (addedQty <= 0) return t.scanner.inCart;
  if (packSize === 1) return t.scanner.added(formatQuantity(addedQty, unit));
  const packs = t.scanner.packCount(Math.ceil(addedQty / packSize));
  return t.scanner.added(t.scanner.packsOf(packs, formatQuantity(packSize, unit)));
}

function AddedLine({
  line,
  addition,
  onUndo,
}: UndoProps & { line: CartLine; addition: AddedResult }): ReactNode {
  const { cartStore } = useUserServices();
  const { isCompact } = useLayout();
  const i18n = useI18n();
  const { stepperProps, note } = useQuantityInput({
    product: line,
    qty: line.qty,
    onChange: (qty) => setCartLineQuantity(cartStore, line.id, qty),
  });
  const isCapped = addition.isCapped && !stepperProps.canIncrement;
  const warning = isCapped ? i18n.t.product.cartQuantityCapped : note;

  return (
    <Row align="start" gap="md">
      {!isCompact && <ProductImage imageUrl={line.imageUrl} size="medium" />}
      <Column flex={1} gap="xs">
        <CaptureHeading
          title={line.name}
          subtitle={describeAddition(line, addition.previousQty, i18n)}
          onUndo={onUndo}
        />
        <Row wrap justify="between" gap="sm">
          <Stepper {...stepperProps} />
          <Text variant="heading" flex={0}>
            {i18n.formatMoney(calculateLineTotalCents(line))}
          </Text>
        </Row>
        {warning !== null && <Notice tone="warning" variant="plain" message={warning} />}
      </Column>
    </Row>
  );
}

function PendingCode({ code, onUndo }: UndoProps & { code: string }): ReactNode {
  const { t } = useI18n();
  const { isCompact } = useLayout();
  const packCount = useCart((cart) => cart.scans.find((scan) => scan.code === code)?.packCount);

  if (packCount === undefined) return null;
  return (
    <Row align="start" gap="md">
      {!isCompact && <IconTile icon="time-outline" />}
      <Column flex={1}>
        <CaptureHeading
          title={code}
          subtitle={t.scanner.savedPacks(t.scanner.packCount(packCount))}
          onUndo={onUndo}
        />
      </Column>
    </Row>
  );
}

function CaptureHeading({
  title,
  subtitle,
  onUndo,
}: UndoProps & { title: string; subtitle: string }): ReactNode {
  const { t } = useI18n();
  useAnnouncement(`${title}, ${subtitle}`);

  return (
    <Row align="start" gap="sm">
      <Column accessible flex={1}>
        <ProductName name={title} numberOfLines={2} />
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </Column>
      <TextLink label={t.common.undo} onPress={onUndo} />
    </Row>
  );
}
