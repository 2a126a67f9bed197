import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { useI18n, type I18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';
import { useEditQueue } from '@/lib/watch-list/use-watch-lists';
import { getItemName, type WatchListEdit } from '@/lib/watch-list/watch-list-edit';

const MAX_NAMED_ITEM_COUNT = 3;

function describeRefusal(edit: WatchListEdit, { t, formatNumber }: I18n): string {
  const { refusal } = t.watchList;
  if (edit.type !== 'setItems') return refusal[edit.type];

  const names = edit.items.slice(0, MAX_NAMED_ITEM_COUNT).map(getItemName).join('; ');
  const unnamedCount = edit.items.length - MAX_NAMED_ITEM_COUNT;
  return refusal.setItems(unnamedCount > 0 ? refusal.andMore(names, formatNumber(unnamedCount)) : names);
}

/** Reports the edits that the server refused, one at a time, until the user dismisses each. */
export function RefusalNotice(): ReactNode {
  const { dismissRefusal } = useUserServices().watchLists;
  const i18n = useI18n();
  const edit = useEditQueue((queue) => queue.refusedEdits[0]);

  if (!edit) return null;
  const { refusal } = i18n.t.watchList;
  return (
    <Notice
      tone="error"
      title={refusal.title(edit.list.name)}
      message={describeRefusal(edit, i18n)}
      action={{ label: i18n.t.common.ok, onPress: () => dismissRefusal(edit) }}
    />
  );
}
