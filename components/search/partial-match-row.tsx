import { memo, type ReactNode } from 'react';

import { Text } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ProductPreview } from '@/lib/product/product-preview';

import { ProductRow } from '../product/product-row';

type PartialMatchRowProps = { product: Schemas['PartialMatch']; onPress: (product: ProductPreview) => void };

export const PartialMatchRow = memo(function PartialMatchRow({
  product,
  onPress,
}: PartialMatchRowProps): ReactNode {
  const { t } = useI18n();
  const terms = product.unmatchedTerms.join(' ');
  const content = (
    <Text variant="caption" tone="warning">
      {t.search.missingTerms}{' '}
      <Text weight="medium" isStruckThrough>
        {terms}
      </Text>
    </Text>
  );

  return (
    <ProductRow
      product={product}
      detail={{ content, spokenText: `${t.search.missingTerms} ${terms}` }}
      onPress={onPress}
    />
  );
});
