import type { KeyValueStorage } from '../device/device-adapters';
import { loadPersistedStore, type PersistedStore } from '../storage/persisted-store';
import type { WatchListEdit } from './watch-list-edit';

export type AcknowledgedEdit = { edit: WatchListEdit; revision: number };

export type EditQueue = {
  /** Counts the server's answers. A response includes every edit up to the revision of its request. */
  revision: number;
  /** Oldest first. The first one may be in flight. */
  pendingEdits: WatchListEdit[];
  /** Applied to cached responses of an earlier revision, until those have been replaced. */
  acknowledgedEdits: AcknowledgedEdit[];
  /** Kept until the user dismisses their report. */
  refusedEdits: WatchListEdit[];
};

export type EditQueueStore = PersistedStore<EditQueue>;

/** Both parts are set if the server refused only some of an edit's items. */
export type EditResult = { accepted?: WatchListEdit; refused?: WatchListEdit };

export const EMPTY_QUEUE: EditQueue = {
  revision: 0,
  pendingEdits: [],
  acknowledgedEdits: [],
  refusedEdits: [],
};

export function loadEditQueueStore(userStorage: KeyValueStorage): Promise<EditQueueStore> {
  return loadPersistedStore(userStorage, { key: 'watch-list-edits', version: 1, initialState: EMPTY_QUEUE });
}

function listArticleNumbers(edit: WatchListEdit): string[] {
  if (edit.type === 'setItems') return edit.items.map((item) => item.articleNumber);
  return edit.type === 'removeItem' ? [edit.item.articleNumber] : [];
}

function isOverwrittenBy(edit: WatchListEdit, nextEdit: WatchListEdit): boolean {
  if (edit.list.id !== nextEdit.list.id) return false;
  if (edit.type === 'renameList') return nextEdit.type === 'renameList';
  const articleNumbers = listArticleNumbers(edit);
  return articleNumbers.length === 1 && articleNumbers[0] === listArticleNumbers(nextEdit)[0];
}

/** Coalesces only with the last pending edit: dropping an earlier one would reorder the list's items. */
export function appendEdit(queue: EditQueue, edit: WatchListEdit): EditQueue {
  const { pendingEdits } = queue;
  const lastEdit = pendingEdits.at(-1);
  const keptEdits = lastEdit && isOverwrittenBy(lastEdit, edit) ? pendingEdits.slice(0, -1) : pendingEdits;
  return { ...queue, pendingEdits: [...keptEdits, edit] };
}

export function completeEdit(
  queue: EditQueue,
  edit: WatchListEdit,
  { accepted, refused }: EditResult,
): EditQueue {
  const { acknowledgedEdits, refusedEdits } = queue;
  const revision = queue.revision + 1;
  return {
    revision,
    pendingEdits: queue.pendingEdits.filter((pendingEdit) => pendingEdit !== edit),
    acknowledgedEdits: accepted ? [...acknowledgedEdits, { edit: accepted, revision }] : acknowledgedEdits,
    refusedEdits: refused ? [...refusedEdits, refused] : refusedEdits,
  };
}

/** Returns the edits that a response of `responseRevision` may lack, oldest first. */
export function selectEditsAfter(queue: EditQueue, responseRevision: number): WatchListEdit[] {
  const acknowledgedEdits = queue.acknowledgedEdits.filter(({ revision }) => revision > responseRevision);
  return [...acknowledgedEdits.map(({ edit }) => edit), ...queue.pendingEdits];
}
