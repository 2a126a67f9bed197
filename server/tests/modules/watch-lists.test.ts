import { describe, expect, it } from 'vitest';
import { watchListItems } from '../../src/db/schema/watch-lists';
import { BREAKER, CABLE, getBody, importProducts, listInvalidFields } from '../support/builders';
import { startServerWithList } from '../support/watch-list-editor';

describe('watch lists', () => {
  it('are listed with their item count and images', async () => {
    const { client, editor } = await startServerWithList();
    await editor.setItem(BREAKER.articleNumber, 3, 1);
    await editor.setItem(CABLE.articleNumber, 50, 2);

    const { items } = await getBody(client, '/watchlists');

    expect(items).toEqual([
      {
        id: 'list-1',
        name: 'Site A',
        createdAt: '2027-03-15T08:00:00.000Z',
        updatedAt: '2027-03-15T08:00:02.000Z',
        itemCount: 2,
        articleNumbers: [BREAKER.articleNumber, CABLE.articleNumber],
        imageUrls: ['/media/breaker.png'],
      },
    ]);
  });

  it('show their items in the order of addition, with price and stock', async () => {
    const { client, editor } = await startServerWithList();
    await editor.setItem(CABLE.articleNumber, 50, 1);
    await editor.setItem(BREAKER.articleNumber, 3, 1);

    const { items } = await getBody(client, editor.url);

    expect(items).toMatchObject([
      { qty: 50, product: { netPriceCents: 1235, stock: { branchQty: 0 } } },
      { qty: 3, product: { netPriceCents: 284, stock: { branchQty: 0 } } },
    ]);
  });

  it('disappear when deleted', async () => {
    const { client, editor } = await startServerWithList();

    await editor.deleteList(1);

    expect(await getBody(client, '/watchlists')).toEqual({ items: [] });
  });

  it.each(['  ', 'x'.repeat(61)])('refuse the name "%s"', async (name) => {
    const { editor } = await startServerWithList();

    const response = await editor.renameList(name, 1);

    expect(listInvalidFields(response)).toEqual(['name']);
  });

  it('refuse a part of a pack', async () => {
    const { editor } = await startServerWithList();

    const response = await editor.setItem(CABLE.articleNumber, 120, 1);

    expect(listInvalidFields(response)).toEqual(['qty']);
  });

  it('store no tombstone for an unknown article', async () => {
    const { editor, databases } = await startServerWithList();

    await editor.removeItem('unknown', 1).expect(204);

    expect(databases.commerce.select().from(watchListItems).all()).toEqual([]);
  });

  it('refuse an unknown article', async () => {
    const { editor } = await startServerWithList();

    const response = await editor.setItem('unknown', 1, 1);

    expect(response.status).toBe(404);
  });
});

describe('a batch of watch list items', () => {
  const items = [
    { articleNumber: 'unknown', qty: 1 },
    { articleNumber: CABLE.articleNumber, qty: 120 },
    { articleNumber: BREAKER.articleNumber, qty: 3 },
  ];

  it('names the unknown articles and the parts of packs', async () => {
    const { editor } = await startServerWithList();

    const response = await editor.setItems(items, 1);

    expect(response.body).toEqual({ refusedArticleNumbers: ['unknown', CABLE.articleNumber] });
  });

  it('is saved without its refused items', async () => {
    const { client, editor } = await startServerWithList();

    await editor.setItems(items, 1);

    expect(await getBody(client, editor.url)).toMatchObject({ items: [{ qty: 3 }] });
  });
});

describe('conflicting watch list edits', () => {
  it('keep the newer name when the creation is replayed', async () => {
    const { client, editor } = await startServerWithList();
    await editor.renameList('Site B', 1);

    await editor.createList('Site A', 0).expect(201);

    expect(await getBody(client, editor.url)).toMatchObject({ name: 'Site B' });
  });

  it('apply a rename that is older than an item edit', async () => {
    const { client, editor } = await startServerWithList();
    await editor.setItem(BREAKER.articleNumber, 1, 2);

    await editor.renameList('Site B', 1);

    expect(await getBody(client, editor.url)).toMatchObject({ name: 'Site B' });
  });

  it('keep an item removed when an older quantity arrives', async () => {
    const { client, editor } = await startServerWithList();
    await editor.removeItem(BREAKER.articleNumber, 2);

    await editor.setItem(BREAKER.articleNumber, 5, 1).expect(204);

    expect(await getBody(client, editor.url)).toMatchObject({ items: [] });
  });

  it('keep a list deleted when an older edit arrives', async () => {
    const { client, editor } = await startServerWithList();
    await editor.deleteList(2);

    await editor.setItem(BREAKER.articleNumber, 5, 1).expect(204);

    expect(await client.get(editor.url)).toHaveProperty('status', 404);
  });

  it('restore a deleted list with its items when a newer edit arrives', async () => {
    const { client, editor } = await startServerWithList();
    await editor.setItem(CABLE.articleNumber, 50, 1);
    await editor.deleteList(2).expect(204);

    await editor.setItem(BREAKER.articleNumber, 5, 3);

    expect(await getBody(client, editor.url)).toMatchObject({ itemCount: 2 });
  });

  it('do not let a device whose clock is ahead override a later edit', async () => {
    const { client, editor, clock } = await startServerWithList();
    await client.patch(editor.url).send({ name: 'Earlier', editedAt: '2030-01-01T00:00:00Z' }).expect(200);
    clock.setTime('2027-03-15T09:02:00Z');

    await client.patch(editor.url).send({ name: 'Later', editedAt: '2027-03-15T10:01:00+01:00' });

    expect(await getBody(client, editor.url)).toMatchObject({ name: 'Later' });
  });

  it("merge a tablet's addition with a phone's offline queue that is replayed twice", async () => {
    const server = await startServerWithList();
    const { editor } = server;
    await importProducts(
      server,
      ['X', 'Y', 'Z'].map((articleNumber) => ({ ...BREAKER, articleNumber })),
    );
    await editor.setItem('X', 1, 1);
    await editor.setItem('Y', 1, 2);
    await editor.setItem('Z', 1, 5);

    for (let replayCount = 0; replayCount < 2; replayCount++) {
      await editor.removeItem('X', 3);
      await editor.setItem('Y', 20, 4);
    }

    const { items } = await getBody(server.client, editor.url);
    expect(items).toMatchObject([
      { articleNumber: 'Y', qty: 20 },
      { articleNumber: 'Z', qty: 1 },
    ]);
  });
});
