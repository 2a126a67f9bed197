import { setImmediate } from 'node:timers/promises';

/** Resolves after the event loop has polled for I/O, so that waiting requests run first. */
export async function yieldToEventLoop(): Promise<void> {
  // Set from an I/O callback, the first immediate runs before the next poll phase.
  await setImmediate();
  await setImmediate();
}
