import { getItemName } from './watch-list-edit';
import type { ListSnapshot } from './watch-list-queries';

/** Keeps the name and quantity of each item, which takes about an eighth of the space. */
export function omitProducts(snapshot: ListSnapshot): ListSnapshot {
  if (!snapshot.list) return snapshot;
  const items = snapshot.list.items.map((item) => ({
    articleNumber: item.articleNumber,
    name: getItemName(item),
    qty: item.qty,
  }));
  return { ...snapshot, list: { ...snapshot.list, items } };
}
