import { focusManager } from '@tanstack/react-query';

import type { UserContext } from '../services/core-services';
import { subscribeToReconnect } from './connectivity-store';

const RETRY_DELAY_MS = 10_000;

/**
 * Runs `task` now, on reconnect, on foreground and after a failure, until the session ends. Runs
 * never overlap. The returned function queues one more run and resolves after it, failed or not.
 */
export function startBackgroundTask(context: UserContext, task: () => Promise<void>): () => Promise<void> {
  const { connectivityStore, sessionSignal } = context;
  let lastRun = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    clearTimeout(retryTimer);
    if (sessionSignal.aborted) return;
    try {
      await task();
    } catch {
      if (!sessionSignal.aborted) retryTimer = setTimeout(() => void queueRun(), RETRY_DELAY_MS);
    }
  }

  function queueRun(): Promise<void> {
    lastRun = lastRun.then(runTask);
    return lastRun;
  }

  const unsubscribeFromReconnect = subscribeToReconnect(connectivityStore, () => void queueRun());
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) void queueRun();
  });
  sessionSignal.addEventListener('abort', () => {
    clearTimeout(retryTimer);
    unsubscribeFromReconnect();
    unsubscribeFromFocus();
  });

  void queueRun();
  return queueRun;
}
