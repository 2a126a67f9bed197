import { useState, type ReactNode } from 'react';

import { Button, Divider, Row } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ProductPreview } from '@/lib/product/product-preview';
import type { Scanner } from '@/lib/scanner/use-scanner';

import { CodeEntryForm } from './code-entry-form';
import { FailureNotice } from './failure-notice';
import { LastCapture } from './last-capture';

type ScannerPanelProps = {
  scanner: Scanner;
  isCameraDenied: boolean;
  onOpenCart: () => void;
  onOpenProduct: (product: ProductPreview) => void;
};

export function ScannerPanel({
  scanner,
  isCameraDenied,
  onOpenCart,
  onOpenProduct,
}: ScannerPanelProps): ReactNode {
  const { t } = useI18n();
  const cartLineCount = useCart((cart) => cart.lines.length);
  const [isEntryRequested, setIsEntryRequested] = useState(false);
  const { failure, lastCapture } = scanner;
  const isCodeUnknown = failure?.outcome === 'notFound' || failure?.outcome === 'invalidCheckDigit';

  function closeEntry(): void {
    setIsEntryRequested(false);
    scanner.dismissFailure();
  }

  function retryLookup(code: string): void {
    scanner.dismissFailure();
    void scanner.submitCode(code);
  }

  return (
    <>
      {lastCapture && <LastCapture capture={lastCapture} onUndo={scanner.undoLastCapture} />}
      {lastCapture && failure && <Divider />}
      {failure && <FailureNotice failure={failure} onRetry={retryLookup} onOpenProduct={onOpenProduct} />}
      {isEntryRequested || isCodeUnknown || isCameraDenied ? (
        <CodeEntryForm
          scanner={scanner}
          autoFocus={isEntryRequested}
          secondaryAction={
            isCameraDenied
              ? { label: t.common.tabs.cart, onPress: onOpenCart }
              : { label: t.common.cancel, onPress: closeEntry }
          }
          onFocus={() => setIsEntryRequested(true)}
        />
      ) : (
        <Row wrap gap="sm">
          <Button
            flex={1}
            variant="tonal"
            icon="keypad"
            label={t.scanner.enterCode}
            onPress={() => setIsEntryRequested(true)}
          />
          <Button flex={1} label={t.scanner.cartButton(cartLineCount)} onPress={onOpenCart} />
        </Row>
      )}
    </>
  );
}
