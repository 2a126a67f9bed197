import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Column,
  IconTile,
  Row,
  Spinner,
  Text,
  Touchable,
  useLayout,
  type Action,
  type IconName,
  type StatusTone,
} from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getProductHref } from '@/lib/product/product-preview';
import type { UnresolvedScan } from '@/lib/scanner/unresolved-scan';
import { useUserServices } from '@/lib/services/services-context';

import { RemoveButton } from '../list/remove-button';

const STATUS_ICONS: Record<UnresolvedScan['status'], { icon: IconName; tone: StatusTone }> = {
  pending: { icon: 'time-outline', tone: 'neutral' },
  ambiguous: { icon: 'copy-outline', tone: 'accent' },
  notOrderable: { icon: 'ban-outline', tone: 'warning' },
  cartFull: { icon: 'cart-outline', tone: 'warning' },
  notFound: { icon: 'alert-circle-outline', tone: 'error' },
  invalidCheckDigit: { icon: 'alert-circle-outline', tone: 'error' },
  shippingLabel: { icon: 'alert-circle-outline', tone: 'error' },
};

type UnresolvedScanRowProps = { scan: UnresolvedScan; onChooseProduct: () => void; onRemove: () => void };

/** Pressing the row starts the action that resolves `scan`. */
export function UnresolvedScanRow({ scan, onChooseProduct, onRemove }: UnresolvedScanRowProps): ReactNode {
  const { scans } = useUserServices();
  const { t } = useI18n();
  const { isLargeText } = useLayout();
  const router = useRouter();
  const retry = useMutation({ mutationFn: scans.retryScan });
  const { code, packCount, product, status } = scan;

  function getAction(): Action {
    if (status === 'pending' || status === 'cartFull') {
      return { label: t.common.retry, onPress: () => retry.mutate(code) };
    }
    if (status === 'ambiguous') return { label: t.scanner.chooseProduct, onPress: onChooseProduct };
    if (!product) return { label: t.scanner.searchByName, onPress: () => router.push('/search') };
    return {
      label: t.scanner.viewProduct,
      onPress: () => router.push(getProductHref(product.articleNumber)),
    };
  }

  const action = getAction();
  const title = product?.name ?? code;
  const details = [t.scanner.packCount(packCount), t.scanner.statuses[status]];

  return (
    <Row>
      <Touchable
        flex={1}
        feedback="highlight"
        aria-label={[title, ...details, action.label].join(', ')}
        isBusy={retry.isPending}
        onPress={action.onPress}
      >
        <Row gap="md" padding="md">
          {!isLargeText && <IconTile {...STATUS_ICONS[status]} />}
          <Column flex={1} gap="xxs">
            <Text weight="semibold" isMonospace={!product}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary">
              {details.join(' · ')}
            </Text>
            <Row gap="sm">
              <Text weight="medium" tone="accent">
                {action.label}
              </Text>
              {retry.isPending && <Spinner />}
            </Row>
          </Column>
        </Row>
      </Touchable>
      <RemoveButton label={t.scanner.removeScan(title)} onPress={onRemove} />
    </Row>
  );
}
