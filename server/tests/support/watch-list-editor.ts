import { startSeededServer } from './builders';
import type { Client } from './test-server';

/** Sends edits of one list. Each takes its `editedAt` as seconds after 08:00, an hour before the test clock. */
export function createWatchListEditor(client: Client, listId = 'list-1') {
  const url = `/watchlists/${listId}`;
  return {
    url,
    createList: (name: string, second: number) =>
      client.post('/watchlists').send({ id: listId, name, ...getEditTime(second) }),
    renameList: (name: string, second: number) => client.patch(url).send({ name, ...getEditTime(second) }),
    deleteList: (second: number) => client.delete(url).query(getEditTime(second)),
    setItem: (articleNumber: string, qty: number, second: number) =>
      client.put(`${url}/items/${articleNumber}`).send({ qty, ...getEditTime(second) }),
    setItems: (items: { articleNumber: string; qty: number }[], second: number) =>
      client.patch(`${url}/items`).send({ items, ...getEditTime(second) }),
    removeItem: (articleNumber: string, second: number) =>
      client.delete(`${url}/items/${articleNumber}`).query(getEditTime(second)),
  };
}

export async function startServerWithList() {
  const server = await startSeededServer();
  const editor = createWatchListEditor(server.client);
  await editor.createList('Site A', 0).expect(201);
  return { ...server, editor };
}

function getEditTime(second: number) {
  return { editedAt: new Date(Date.UTC(2027, 2, 15, 8, 0, second)).toISOString() };
}
