import type { ReactNode } from 'react';

import {
  Column,
  IconTile,
  Row,
  Text,
  TextLink,
  useAnnouncement,
  type Action,
  type IconName,
} from '@/design-system';
import { isConnectionError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ProductPreview } from '@/lib/product/product-preview';
import type { ScanFailure } from '@/lib/scanner/scan-result';

import { joinNumbersToUnits } from '../product/product-name';

type FailureNoticeProps = {
  failure: ScanFailure;
  onRetry: (code: string) => void;
  onOpenProduct: (product: ProductPreview) => void;
};

export function FailureNotice({ failure, onRetry, onOpenProduct }: FailureNoticeProps): ReactNode {
  const { t } = useI18n();

  if (failure.outcome === 'notOrderable') {
    const { product } = failure;
    return (
      <FailureMessage
        title={t.scanner.notAdded(product.name)}
        message={product.isDiscontinued ? t.scanner.discontinued : t.scanner.priceOnRequest}
        action={{ label: t.scanner.viewProduct, onPress: () => onOpenProduct(product) }}
      />
    );
  }
  if (failure.outcome === 'requestFailed') {
    const { code, error } = failure;
    return (
      <FailureMessage
        icon={isConnectionError(error) ? 'cloud-offline-outline' : undefined}
        title={t.scanner.lookupFailed}
        code={code}
        message={isConnectionError(error) ? t.scanner.lookupNeedsConnection : getErrorMessage(error, t)}
        action={{ label: t.common.retry, onPress: () => onRetry(code) }}
      />
    );
  }
  return <FailureMessage code={failure.code} {...t.scanner.rejections[failure.outcome]} />;
}

type FailureMessageProps = {
  icon?: IconName;
  title: string;
  code?: string;
  message: string;
  action?: Action;
};

function FailureMessage({
  icon = 'alert-circle-outline',
  title,
  code,
  message,
  action,
}: FailureMessageProps): ReactNode {
  useAnnouncement(`${title}. ${message}`);

  return (
    <Row align="start" gap="md">
      <IconTile icon={icon} tone="error" />
      <Column flex={1}>
        <Column accessible role="alert" gap="xxs">
          <Text weight="semibold">{joinNumbersToUnits(title)}</Text>
          {code !== undefined && (
            <Text variant="caption" isMonospace>
              {code}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </Column>
        {action && (
          <Row>
            <TextLink {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}
