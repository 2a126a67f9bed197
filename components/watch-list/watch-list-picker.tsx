import { useState, type ReactNode } from 'react';

import { Button, Icon, ListGroup, ListRow, Text } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { WatchListSummary } from '@/lib/watch-list/apply-edits';
import { useWatchLists } from '@/lib/watch-list/use-watch-lists';
import type { WatchListReference } from '@/lib/watch-list/watch-list-edit';

import { ListSkeleton } from '../list/list-skeleton';
import { PRODUCT_IMAGE_SIZES, ProductImage } from '../product/product-image';
import { QueryContent } from '../state/query-content';
import { ListNameForm } from './list-name-form';

type WatchListPickerProps = {
  /** The articles that are about to be added. */
  articleNumbers: Set<string>;
  onSelect: (list: WatchListReference) => void;
  onCreate: (list: WatchListReference) => void;
};

function containsAnyArticle(list: WatchListSummary, articleNumbers: Set<string>): boolean {
  return list.articleNumbers.some((articleNumber) => articleNumbers.has(articleNumber));
}

export function WatchListPicker({ articleNumbers, onSelect, onCreate }: WatchListPickerProps): ReactNode {
  const { t } = useI18n();
  const query = useWatchLists();
  const [isCreating, setIsCreating] = useState(false);
  const isSingleArticle = articleNumbers.size === 1;

  function renderRow(list: WatchListSummary): ReactNode {
    const hasArticle = isSingleArticle && containsAnyArticle(list, articleNumbers);
    return (
      <ListRow
        key={list.id}
        title={list.name}
        subtitle={hasArticle ? t.watchList.alreadyOnList : t.common.itemCount(list.articleNumbers.length)}
        leading={<ProductImage imageUrl={list.imageUrls[0]} size="small" />}
        trailing={
          <Icon
            name={hasArticle ? 'checkmark-circle' : 'add'}
            size="lg"
            tone={hasArticle ? 'success' : 'accent'}
          />
        }
        onPress={hasArticle ? undefined : () => onSelect(list)}
      />
    );
  }

  if (isCreating) {
    return (
      <>
        <ListNameForm submitLabel={t.watchList.createAndAdd} onSubmit={onCreate} />
        <Button label={t.common.back} variant="plain" size="medium" onPress={() => setIsCreating(false)} />
      </>
    );
  }
  return (
    <>
      <Button label={t.watchList.newList} icon="add" variant="outline" onPress={() => setIsCreating(true)} />
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCount={3} lineCount={2} imageSize={PRODUCT_IMAGE_SIZES.small} />}
      >
        {(lists) =>
          lists.length > 0 ? (
            <ListGroup>{lists.map(renderRow)}</ListGroup>
          ) : (
            <Text tone="secondary" align="center">
              {t.watchList.emptyMessage}
            </Text>
          )
        }
      </QueryContent>
      {!isSingleArticle && query.data?.some((list) => containsAnyArticle(list, articleNumbers)) && (
        <Text variant="caption" tone="secondary">
          {t.watchList.quantityIsReplaced}
        </Text>
      )}
    </>
  );
}
