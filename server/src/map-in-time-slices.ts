import { yieldToEventLoop } from './yield-to-event-loop';

const TIME_SLICE_MS = 5;

/** Like `Array.map`, but yields to the event loop after each time slice, so that other requests proceed. */
export async function mapInTimeSlices<Item, Result>(
  items: Iterable<Item> | AsyncIterable<Item>,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = performance.now();
  for await (const item of items) {
    results.push(mapItem(item));
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  }
  return results;
}
