import { useToast } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';
import type { WatchListChange } from '@/lib/watch-list/watch-list-edit';

/** Returns a function that queues a change. It reports a full queue to the user and then returns false. */
export function useEditWatchList(): (change: WatchListChange) => boolean {
  const { device, watchLists } = useUserServices();
  const { t } = useI18n();
  const { showToast } = useToast();

  return (change) => {
    if (watchLists.enqueueEdit(change)) return true;
    showToast({ tone: 'error', message: t.watchList.queueFull });
    device.playHaptic('error');
    return false;
  };
}
