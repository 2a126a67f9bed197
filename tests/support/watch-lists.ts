import { randomUUID } from 'node:crypto';

import { server } from './test-server';

type Item = { articleNumber: string; qty: number };

/** Creates a customer whose only watch list is "Site A". `api` acts as a second device of its user. */
export async function createCustomerWithList(items: Item[]) {
  const login = await server.createCustomer();
  const api = await server.signIn(login);
  const list = { id: randomUUID(), name: 'Site A' };

  async function setItem({ articleNumber, qty }: Item) {
    await api.put('/watchlists/{id}/items/{articleNumber}', {
      path: { id: list.id, articleNumber },
      body: { qty, editedAt: server.clock.now().toISOString() },
    });
  }

  /** Returns the quantities on the server by article number. */
  async function fetchQuantities() {
    const storedList = await api.get('/watchlists/{id}', { path: { id: list.id } });
    return Object.fromEntries(storedList.items.map((item) => [item.articleNumber, item.qty]));
  }

  await api.post('/watchlists', { body: { ...list, editedAt: server.clock.now().toISOString() } });
  for (const item of items) await setItem(item);

  return { login, api, list, url: `/watch-lists/${list.id}`, setItem, fetchQuantities };
}
