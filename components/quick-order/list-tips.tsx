import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

export function ListTips(): ReactNode {
  const { words, numbers, files } = useI18n().t.quickOrder.tips;
  return (
    <ListGroup>
      <ListRow icon="chatbubble-ellipses-outline" title={words.title} subtitle={words.text} />
      <ListRow icon="barcode-outline" title={numbers.title} subtitle={numbers.text} />
      <ListRow icon="document-text-outline" title={files.title} subtitle={files.text} />
    </ListGroup>
  );
}
