import { startBackgroundTask } from '../connectivity/background-task';
import type { UserContext } from '../services/core-services';
import { MAX_STORED_CHARACTER_COUNT } from '../storage/storage-limits';
import {
  appendEdit,
  completeEdit,
  loadEditQueueStore,
  type EditQueue,
  type EditQueueStore,
} from './edit-queue';
import { createRefetchScheduler } from './refetch-scheduler';
import { sendEdit } from './send-edit';
import type { WatchListChange, WatchListEdit } from './watch-list-edit';
import {
  createWatchListQueries,
  getEditTime,
  isEditInStoredCache,
  type WatchListQueries,
} from './watch-list-queries';

export type WatchListService = WatchListQueries & {
  queueStore: EditQueueStore;
  /** The only write path, online and offline. Returns false, and changes nothing, if the queue is full. */
  enqueueEdit: (change: WatchListChange) => boolean;
  dismissRefusal: (edit: WatchListEdit) => void;
};

/** Loads the user's edit queue and replays it in the background until the session ends. */
export async function startWatchListService(context: UserContext): Promise<WatchListService> {
  const { api, clock, queryClient, sessionSignal } = context;
  const queueStore = await loadEditQueueStore(context.userStorage);
  const scheduleRefetch = createRefetchScheduler(context);

  function getNextEdit(): WatchListEdit | undefined {
    return queueStore.getState().pendingEdits[0];
  }

  async function replayEdits(): Promise<void> {
    for (let edit = getNextEdit(); edit; edit = getNextEdit()) {
      const result = await sendEdit(api, edit);
      if (sessionSignal.aborted) return;
      queueStore.setState(completeEdit(queueStore.getState(), edit, result));
      scheduleRefetch(edit.list.id);
    }
  }

  function pruneQueue(queue: EditQueue): EditQueue {
    const acknowledgedEdits = queue.acknowledgedEdits.filter(
      (entry) => !isEditInStoredCache(queryClient, entry),
    );
    return { ...queue, acknowledgedEdits };
  }

  if (queueStore.getState().acknowledgedEdits.length > 0) queueStore.setState(pruneQueue);
  const scheduleReplay = startBackgroundTask(context, replayEdits);

  function enqueueEdit(change: WatchListChange): boolean {
    const list = { id: change.list.id, name: change.list.name };
    const edit = { ...change, list, editedAt: getEditTime(queryClient, list.id, clock.now()) };
    const queue = appendEdit(pruneQueue(queueStore.getState()), edit);
    if (JSON.stringify(queue).length > MAX_STORED_CHARACTER_COUNT) return false;

    queueStore.setState(queue);
    void scheduleReplay();
    return true;
  }

  function dismissRefusal(edit: WatchListEdit): void {
    const { refusedEdits } = queueStore.getState();
    queueStore.setState({ refusedEdits: refusedEdits.filter((refusedEdit) => refusedEdit !== edit) });
  }

  return { ...createWatchListQueries(context, queueStore), queueStore, enqueueEdit, dismissRefusal };
}
