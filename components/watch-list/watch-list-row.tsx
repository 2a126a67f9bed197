import type { ReactNode } from 'react';

import { Column, Icon, Row, Text, Touchable } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { WatchListSummary } from '@/lib/watch-list/apply-edits';
import { useIsWaitingToSync } from '@/lib/watch-list/use-is-waiting-to-sync';

import { ProductImage } from '../product/product-image';
import { ListStatus } from './list-status';

const MAX_IMAGE_COUNT = 4;

type WatchListRowProps = { list: WatchListSummary; isSelected: boolean; onPress: (listId: string) => void };

export function WatchListRow({ list, isSelected, onPress }: WatchListRowProps): ReactNode {
  const { t } = useI18n();
  const isWaitingToSync = useIsWaitingToSync(list.id);
  const itemCount = list.articleNumbers.length;
  const imageUrls = list.imageUrls.slice(0, MAX_IMAGE_COUNT);
  const spokenParts = [
    list.name,
    t.common.itemCount(itemCount),
    isWaitingToSync && t.watchList.waitingToSync,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      feedback="highlight"
      onPress={() => onPress(list.id)}
    >
      <Row gap="md" padding="lg">
        <Column flex={1} gap="sm">
          <Column gap="xxs">
            <Text variant="heading">{list.name}</Text>
            <ListStatus itemCount={itemCount} isWaitingToSync={isWaitingToSync} />
          </Column>
          {imageUrls.length > 0 && (
            <Row gap="sm">
              {imageUrls.map((imageUrl) => (
                <ProductImage key={imageUrl} imageUrl={imageUrl} size="small" />
              ))}
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" tone="secondary" />
      </Row>
    </Touchable>
  );
}
