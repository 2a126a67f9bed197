import type { ApiClient } from '../api/api-client';
import { getErrorBody } from '../api/api-error';
import type { Schemas } from '../api/api-types';
import type { EditResult } from './edit-queue';
import type { WatchListEdit } from './watch-list-edit';

/** Answers that a repetition of the request cannot change. */
const REFUSAL_CODES = new Set<Schemas['ErrorCode']>(['NOT_FOUND', 'VALIDATION_FAILED', 'PAYLOAD_TOO_LARGE']);

async function sendItems(api: ApiClient, edit: WatchListEdit & { type: 'setItems' }): Promise<EditResult> {
  const items = edit.items.map(({ articleNumber, qty }) => ({ articleNumber, qty }));
  const response = await api.patch('/watchlists/{id}/items', {
    path: { id: edit.list.id },
    body: { items, editedAt: edit.editedAt },
  });
  const refusedArticleNumbers = new Set(response.refusedArticleNumbers);
  if (refusedArticleNumbers.size === 0) return { accepted: edit };
  return {
    accepted: { ...edit, items: edit.items.filter((item) => !refusedArticleNumbers.has(item.articleNumber)) },
    refused: { ...edit, items: edit.items.filter((item) => refusedArticleNumbers.has(item.articleNumber)) },
  };
}

async function requestEdit(api: ApiClient, edit: WatchListEdit): Promise<EditResult> {
  const { editedAt } = edit;
  const { id, name } = edit.list;
  switch (edit.type) {
    case 'setItems':
      return sendItems(api, edit);
    case 'removeItem':
      await api.delete('/watchlists/{id}/items/{articleNumber}', {
        path: { id, articleNumber: edit.item.articleNumber },
        query: { editedAt },
      });
      break;
    case 'createList':
      await api.post('/watchlists', { body: { id, name, editedAt } });
      break;
    case 'renameList':
      await api.patch('/watchlists/{id}', { path: { id }, body: { name, editedAt } });
      break;
    case 'deleteList':
      await api.delete('/watchlists/{id}', { path: { id }, query: { editedAt } });
      break;
  }
  return { accepted: edit };
}

/** Rejects if the edit has to be sent again: without a response, or after a 401, 429 or 5xx. */
export async function sendEdit(api: ApiClient, edit: WatchListEdit): Promise<EditResult> {
  try {
    return await requestEdit(api, edit);
  } catch (error) {
    const code = getErrorBody(error)?.code;
    if (code && REFUSAL_CODES.has(code)) return { refused: edit };
    throw error;
  }
}
