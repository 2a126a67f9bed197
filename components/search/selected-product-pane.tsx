import { memo, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ProductDetail } from '../product-detail/product-detail';

type SelectedProductPaneProps = { articleNumber: string | undefined };

export const SelectedProductPane = memo(function SelectedProductPane({
  articleNumber,
}: SelectedProductPaneProps): ReactNode {
  const { t } = useI18n();

  if (articleNumber !== undefined) {
    return <ProductDetail articleNumber={articleNumber} isEmbedded />;
  }
  return (
    <Screen edges={['top']}>
      <EmptyState
        icon="cube-outline"
        tone="neutral"
        title={t.search.noSelectionTitle}
        message={t.search.noSelectionMessage}
      />
    </Screen>
  );
});
