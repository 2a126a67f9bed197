import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BREAKER, CABLE, startSeededServer } from '../support/builders';
import type { Client } from '../support/test-server';
import { createWatchListEditor } from '../support/watch-list-editor';
import { watchListSchema } from '../../src/modules/watch-lists/schemas';

const EDIT_KINDS = ['setItem', 'removeItem', 'renameList', 'deleteList'] as const;

type Edit = { kind: (typeof EDIT_KINDS)[number]; articleNumber: string; second: number };

const chronologicalEditsArbitrary = fc
  .array(
    fc.record({
      kind: fc.constantFrom(...EDIT_KINDS),
      articleNumber: fc.constantFrom(BREAKER.articleNumber, CABLE.articleNumber),
    }),
    { minLength: 2, maxLength: 8 },
  )
  .map((edits) => edits.map((edit, index): Edit => ({ ...edit, second: index + 1 })));

// Any permutation with repetitions covers every interleaving of two devices' queues and their replays.
const scenarioArbitrary = chronologicalEditsArbitrary.chain((edits) =>
  fc.subarray(edits).chain((repeatedEdits) => {
    const deliveries = [...edits, ...repeatedEdits];
    return fc.tuple(fc.constant(edits), fc.shuffledSubarray(deliveries, { minLength: deliveries.length }));
  }),
);

function sendEdit(editor: ReturnType<typeof createWatchListEditor>, { kind, articleNumber, second }: Edit) {
  if (kind === 'setItem') return editor.setItem(articleNumber, second * 50, second).expect(204);
  if (kind === 'removeItem') return editor.removeItem(articleNumber, second).expect(204);
  if (kind === 'renameList') return editor.renameList(`Name ${second}`, second).expect(200);
  return editor.deleteList(second).expect(204);
}

async function applyToNewList(client: Client, edits: Edit[]) {
  const editor = createWatchListEditor(client, randomUUID());
  await editor.createList('Site A', 0).expect(201);
  for (const edit of edits) await sendEdit(editor, edit);

  const response = await client.get(editor.url);
  if (response.notFound) return 'deleted';
  const { name, items } = watchListSchema.parse(response.body);
  return { name, quantities: Object.fromEntries(items.map((item) => [item.articleNumber, item.qty])) };
}

it('reaches the result of the chronological order under any interleaving and repetition of edits', async () => {
  const { client } = await startSeededServer({ RATE_LIMIT_PER_MINUTE: '100000' });

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ([edits, deliveries]) => {
      expect(await applyToNewList(client, deliveries)).toEqual(await applyToNewList(client, edits));
    }),
    { seed: 1, numRuns: 40 },
  );
});
