import { applyEditsToList, applyEditsToSummaries } from './apply-edits';
import type { WatchListEdit } from './watch-list-edit';

const list = { id: 'list-1', name: 'Site A' };
const editedAt = '2027-03-15T08:00:00.000Z';
const itemX = { articleNumber: 'X', qty: 1 };
const itemY = { articleNumber: 'Y', qty: 1 };
const itemZ = { articleNumber: 'Z', qty: 1 };

describe('applyEditsToList', () => {
  const cachedList = { ...list, items: [itemX, itemY] };

  it('changes a quantity without moving its item', () => {
    const edit: WatchListEdit = { type: 'setItems', list, editedAt, items: [{ ...itemX, qty: 5 }] };

    expect(applyEditsToList(list.id, cachedList, [edit])?.items).toEqual([
      { articleNumber: 'X', qty: 5 },
      itemY,
    ]);
  });

  it('restores a removed item at its former position', () => {
    const edit: WatchListEdit = { type: 'setItems', list, editedAt, items: [itemZ], insertIndex: 1 };

    expect(applyEditsToList(list.id, cachedList, [edit])?.items).toEqual([itemX, itemZ, itemY]);
  });

  it('keeps the items of a cached list whose creation is applied again', () => {
    const edit: WatchListEdit = { type: 'createList', list, editedAt };

    expect(applyEditsToList(list.id, cachedList, [edit])?.items).toEqual([itemX, itemY]);
  });

  it('does not present an addition as the whole of a list that has not been loaded', () => {
    const edit: WatchListEdit = { type: 'setItems', list, editedAt, items: [itemZ] };

    expect(applyEditsToList(list.id, undefined, [edit])).toBeUndefined();
  });

  it('ignores the edits of another list', () => {
    const edit: WatchListEdit = { type: 'deleteList', list: { ...list, id: 'list-2' }, editedAt };

    expect(applyEditsToList(list.id, cachedList, [edit])).toBe(cachedList);
  });
});

describe('applyEditsToSummaries', () => {
  const summary = { ...list, articleNumbers: ['X', 'Y'], imageUrls: [] };

  it('counts an item that the list already holds once', () => {
    const edit: WatchListEdit = { type: 'setItems', list, editedAt, items: [itemY, itemZ] };

    expect(applyEditsToSummaries([summary], [edit])).toMatchObject([{ articleNumbers: ['X', 'Y', 'Z'] }]);
  });

  it('moves the edited list to the top', () => {
    const edit: WatchListEdit = { type: 'removeItem', list, editedAt, item: itemX };

    const summaries = applyEditsToSummaries([{ ...summary, id: 'list-2' }, summary], [edit]);

    expect(summaries.map(({ id }) => id)).toEqual(['list-1', 'list-2']);
  });

  it("keeps a colleague's new name under an item edit", () => {
    const edit: WatchListEdit = { type: 'removeItem', list, editedAt, item: itemX };

    expect(applyEditsToSummaries([{ ...summary, name: 'Site B' }], [edit])).toMatchObject([
      { name: 'Site B' },
    ]);
  });
});
