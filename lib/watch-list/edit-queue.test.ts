import { appendEdit, completeEdit, EMPTY_QUEUE, selectEditsAfter } from './edit-queue';
import type { WatchListEdit } from './watch-list-edit';

const list = { id: 'list-1', name: 'Site A' };
const editedAt = '2027-03-15T08:00:00.000Z';

function createItemEdit(articleNumbers: string[], qty: number): WatchListEdit {
  return {
    type: 'setItems',
    list,
    editedAt,
    items: articleNumbers.map((articleNumber) => ({ articleNumber, qty })),
  };
}

function createQueue(...edits: WatchListEdit[]) {
  return edits.reduce(appendEdit, EMPTY_QUEUE);
}

describe('appendEdit', () => {
  const rename: WatchListEdit = { type: 'renameList', list, editedAt };
  const removal: WatchListEdit = { type: 'removeItem', list, editedAt, item: { articleNumber: 'X', qty: 1 } };

  it.each([
    ['two quantities of an item', createItemEdit(['X'], 1), createItemEdit(['X'], 2)],
    ['a removal and its undo', removal, createItemEdit(['X'], 1)],
    ['two names of a list', rename, { ...rename, list: { ...list, name: 'Site B' } }],
  ])('coalesces %s', (_description, firstEdit, secondEdit) => {
    expect(createQueue(firstEdit, secondEdit).pendingEdits).toEqual([secondEdit]);
  });

  it.each<[string, WatchListEdit, WatchListEdit]>([
    ['different items', createItemEdit(['X'], 1), createItemEdit(['Y'], 1)],
    ['different lists', removal, { ...removal, list: { ...list, id: 'list-2' } }],
    ['several items and one of them', createItemEdit(['X', 'Y'], 1), createItemEdit(['X'], 2)],
    ['a creation and a rename', { type: 'createList', list, editedAt }, rename],
  ])('keeps both edits of %s', (_description, firstEdit, secondEdit) => {
    expect(createQueue(firstEdit, secondEdit).pendingEdits).toEqual([firstEdit, secondEdit]);
  });
});

describe('completeEdit', () => {
  it('keeps the edit that replaced the one in flight', () => {
    const sentEdit = createItemEdit(['X'], 1);
    const queue = createQueue(sentEdit, createItemEdit(['X'], 2));

    const { pendingEdits } = completeEdit(queue, sentEdit, { accepted: sentEdit });

    expect(pendingEdits).toMatchObject([{ items: [{ qty: 2 }] }]);
  });
});

describe('selectEditsAfter', () => {
  const edit = createItemEdit(['X'], 1);

  it('includes an edit that was acknowledged after the request started', () => {
    const queue = completeEdit(createQueue(edit), edit, { accepted: edit });

    expect(selectEditsAfter(queue, 0)).toEqual([edit]);
  });

  it('omits an edit that was acknowledged before the request started', () => {
    const queue = completeEdit(createQueue(edit), edit, { accepted: edit });

    expect(selectEditsAfter(queue, 1)).toEqual([]);
  });

  it('omits a refused edit', () => {
    const queue = completeEdit(createQueue(edit), edit, { refused: edit });

    expect(selectEditsAfter(queue, 0)).toEqual([]);
  });
});
