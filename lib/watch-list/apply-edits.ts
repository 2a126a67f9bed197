import type { Schemas } from '../api/api-types';
import type { WatchListEdit, WatchListItem, WatchListReference } from './watch-list-edit';

export type WatchListSummary = Pick<
  Schemas['WatchListSummary'],
  'id' | 'name' | 'articleNumbers' | 'imageUrls'
>;

export type WatchList = WatchListReference & { items: WatchListItem[] };

/** Null is a deleted list, and undefined a list that has not been loaded. */
type WatchListState = WatchList | null | undefined;

function appendUnique(values: string[], additions: string[]): string[] {
  return [...new Set([...values, ...additions])];
}

function updateSummary(summary: WatchListSummary, edit: WatchListEdit): WatchListSummary {
  const { articleNumbers, imageUrls } = summary;
  if (edit.type === 'setItems') {
    const addedArticleNumbers = edit.items.map((item) => item.articleNumber);
    const addedImageUrls = edit.items.flatMap((item) => item.product?.imageUrls[0] ?? []);
    return {
      ...summary,
      articleNumbers: appendUnique(articleNumbers, addedArticleNumbers),
      imageUrls: appendUnique(imageUrls, addedImageUrls),
    };
  }
  if (edit.type === 'removeItem') {
    return {
      ...summary,
      articleNumbers: articleNumbers.filter((articleNumber) => articleNumber !== edit.item.articleNumber),
      imageUrls: imageUrls.filter((imageUrl) => imageUrl !== edit.item.product?.imageUrls[0]),
    };
  }
  return { ...summary, name: edit.list.name };
}

function applyEditToSummaries(summaries: WatchListSummary[], edit: WatchListEdit): WatchListSummary[] {
  const { list } = edit;
  const summary = summaries.find(({ id }) => id === list.id);
  const otherSummaries = summaries.filter(({ id }) => id !== list.id);

  if (edit.type === 'deleteList') return otherSummaries;
  if (summary) return [updateSummary(summary, edit), ...otherSummaries];
  if (edit.type !== 'createList') return summaries;
  return [{ ...list, articleNumbers: [], imageUrls: [] }, ...summaries];
}

/** Keeps the server's order: last edited first. */
export function applyEditsToSummaries(
  summaries: WatchListSummary[],
  edits: WatchListEdit[],
): WatchListSummary[] {
  return edits.reduce(applyEditToSummaries, summaries);
}

function mergeItems(
  items: WatchListItem[],
  editedItems: WatchListItem[],
  insertIndex = items.length,
): WatchListItem[] {
  const listedArticleNumbers = new Set(items.map((item) => item.articleNumber));
  const quantities = new Map(editedItems.map((item) => [item.articleNumber, item.qty]));
  const updatedItems = items.map((item) => ({
    ...item,
    qty: quantities.get(item.articleNumber) ?? item.qty,
  }));
  const addedItems = editedItems.filter((item) => !listedArticleNumbers.has(item.articleNumber));
  return [...updatedItems.slice(0, insertIndex), ...addedItems, ...updatedItems.slice(insertIndex)];
}

function applyEditToList(list: WatchListState, edit: WatchListEdit): WatchListState {
  if (edit.type === 'createList') return list ?? { ...edit.list, items: [] };
  if (edit.type === 'deleteList') return null;
  if (!list) return list;
  if (edit.type === 'setItems') {
    return { ...list, items: mergeItems(list.items, edit.items, edit.insertIndex) };
  }
  if (edit.type === 'removeItem') {
    return { ...list, items: list.items.filter((item) => item.articleNumber !== edit.item.articleNumber) };
  }
  return { ...list, name: edit.list.name };
}

export function applyEditsToList(
  listId: string,
  list: WatchListState,
  edits: WatchListEdit[],
): WatchListState {
  return edits.filter((edit) => edit.list.id === listId).reduce(applyEditToList, list);
}
