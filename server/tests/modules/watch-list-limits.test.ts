import { describe, expect, it } from 'vitest';
import { watchListItems, watchLists } from '../../src/db/schema/watch-lists';
import { prepareInsert, runInTransaction } from '../../src/db/statements';
import { BREAKER, importProducts, listInvalidFields, LOGIN } from '../support/builders';
import type { TestServer } from '../support/test-server';
import { createWatchListEditor, startServerWithList } from '../support/watch-list-editor';

/** Imports the articles A1, A2 and so on, and returns an item for each. */
async function importItems(server: TestServer, itemCount: number) {
  const articleNumbers = Array.from({ length: itemCount }, (_, index) => `A${index + 1}`);
  await importProducts(
    server,
    articleNumbers.map((articleNumber) => ({ articleNumber, name: 'Fuse' })),
  );
  return articleNumbers.map((articleNumber) => ({ articleNumber, qty: 1 }));
}

/** Writes to the database, which is faster than a request for each list. */
function insertLists({ databases: { commerce } }: TestServer, listCount: number, itemsPerList: number) {
  const insertList = prepareInsert(commerce, watchLists);
  const insertItem = prepareInsert(commerce, watchListItems);
  const time = '2027-03-15T08:00:00.000Z';
  const list = {
    customerNumber: LOGIN.customerNumber,
    name: 'Site B',
    nameEditedAt: time,
    createdAt: time,
    updatedAt: time,
    isDeleted: false,
  };
  runInTransaction(commerce, () => {
    for (let listIndex = 0; listIndex < listCount; listIndex++) {
      const listId = `other-${listIndex}`;
      insertList({ ...list, id: listId });
      for (let index = 0; index < itemsPerList; index++) {
        insertItem({ listId, articleNumber: `A${index}`, qty: 1, createdAt: time, editedAt: time });
      }
    }
  });
}

describe('a batch of watch list items', () => {
  it('stops at 2,000 items in the list', async () => {
    const server = await startServerWithList();
    const newItems = await importItems(server, 2000);
    await server.editor.setItem(BREAKER.articleNumber, 1, 1);

    const response = await server.editor.setItems(newItems, 2);

    expect(response.body).toEqual({ refusedArticleNumbers: ['A2000'] });
  });

  it('stops at 30,000 items in all lists of the customer', async () => {
    const server = await startServerWithList();
    await importItems(server, 1);
    insertLists(server, 15, 2000);

    const response = await server.editor.setItems([{ articleNumber: 'A1', qty: 1 }], 2);

    expect(response.body).toEqual({ refusedArticleNumbers: ['A1'] });
  });
});

describe('a new watch list', () => {
  it('is refused beyond 1,000 lists', async () => {
    const server = await startServerWithList();
    insertLists(server, 999, 0);

    const response = await createWatchListEditor(server.client, 'list-2').createList('Site C', 1);

    expect(listInvalidFields(response)).toEqual(['id']);
  });
});

describe('a deleted watch list', () => {
  it.each([
    { limit: '1,000 lists', listCount: 1000, itemsPerList: 0 },
    { limit: '30,000 items', listCount: 15, itemsPerList: 2000 },
  ])('is not restored beyond $limit', async ({ listCount, itemsPerList }) => {
    const server = await startServerWithList();
    await server.editor.setItem(BREAKER.articleNumber, 1, 1);
    await server.editor.deleteList(2);
    insertLists(server, listCount, itemsPerList);

    const response = await server.editor.renameList('Site C', 3);

    expect(listInvalidFields(response)).toEqual(['id']);
  });

  it('accepts an older edit at the limit, because that does not restore it', async () => {
    const server = await startServerWithList();
    await server.editor.deleteList(2);
    insertLists(server, 1000, 0);

    const response = await server.editor.renameList('Site C', 1);

    expect(response.status).toBe(200);
  });
});
