import type { ReactNode } from 'react';

import { IconButton, Row } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { WatchList } from '@/lib/watch-list/apply-edits';
import { getItemName } from '@/lib/watch-list/watch-list-edit';

import { ShareCsvButton } from '../export/share-csv-button';

type WatchListActionsProps = { list: WatchList; onEdit: () => void };

export function WatchListActions({ list, onEdit }: WatchListActionsProps): ReactNode {
  const { t } = useI18n();
  const csvLines = list.items.map((item) => ({
    articleNumber: item.articleNumber,
    name: getItemName(item),
    qty: item.qty,
    unit: item.product?.unit ?? '',
    unitPriceCents: item.product?.netPriceCents ?? null,
    priceUnit: item.product?.priceUnit ?? 1,
  }));

  return (
    <Row>
      {csvLines.length > 0 && <ShareCsvButton title={list.name} lines={csvLines} />}
      <IconButton icon="create-outline" label={t.watchList.editList} onPress={onEdit} />
    </Row>
  );
}
