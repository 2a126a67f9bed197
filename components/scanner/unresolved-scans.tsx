import { useState, type ReactNode } from 'react';

import { Button, ListGroup, Section, useToast } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ProductPreview } from '@/lib/product/product-preview';
import { enqueueScan, findScan, moveScanToCart, removeScan } from '@/lib/scanner/scan-actions';
import type { UnresolvedScan } from '@/lib/scanner/unresolved-scan';
import { useUserServices } from '@/lib/services/services-context';

import { useAdditionFeedback } from '../add-to-cart/use-addition-feedback';
import { PickListSheet } from './pick-list-sheet';
import { UnresolvedScanRow } from './unresolved-scan-row';

const COLLAPSED_ROW_COUNT = 3;

/** Lists the captured codes whose packs have not reached the cart. */
export function UnresolvedScans(): ReactNode {
  const { cartStore, scans: scanService } = useUserServices();
  const { t } = useI18n();
  const { showToast } = useToast();
  const reportAddition = useAdditionFeedback();
  const scans = useCart((cart) => cart.scans);
  const [isExpanded, setIsExpanded] = useState(false);
  const [ambiguousCode, setAmbiguousCode] = useState<string | null>(null);
  const visibleScans = isExpanded ? scans : scans.slice(0, COLLAPSED_ROW_COUNT);

  function chooseProduct(code: string, product: ProductPreview): void {
    setAmbiguousCode(null);
    const scan = findScan(cartStore, code);
    if (!scan) return;
    const result = moveScanToCart(cartStore, scan, product);
    if (result.outcome === 'notOrderable') {
      showToast({ tone: 'error', message: t.scanner.notAdded(product.name) });
      return;
    }
    const isCapped = result.outcome === 'added' && result.isCapped;
    reportAddition(isCapped ? 'capped' : result.outcome, t.scanner.packCount(scan.packCount));
  }

  function restoreScan(scan: UnresolvedScan): void {
    enqueueScan(cartStore, scan);
    if (scan.status === 'pending') void scanService.retryScan(scan.code);
  }

  function removeWithUndo(scan: UnresolvedScan): void {
    removeScan(cartStore, scan.code);
    showToast({
      message: t.scanner.scanRemoved,
      action: { label: t.common.undo, onPress: () => restoreScan(scan) },
    });
  }

  return (
    <>
      {scans.length > 0 && (
        <Section title={t.scanner.unresolvedTitle}>
          <ListGroup>
            {visibleScans.map((scan) => (
              <UnresolvedScanRow
                key={scan.code}
                scan={scan}
                onChooseProduct={() => setAmbiguousCode(scan.code)}
                onRemove={() => removeWithUndo(scan)}
              />
            ))}
            {visibleScans.length < scans.length && (
              <Button
                variant="plain"
                size="medium"
                label={t.scanner.showAll(scans.length)}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </ListGroup>
        </Section>
      )}
      <PickListSheet code={ambiguousCode} onChoose={chooseProduct} onClose={() => setAmbiguousCode(null)} />
    </>
  );
}
