import { router } from 'expo-router';

import type { Action } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Returns the action of an empty state that switches to the catalog tab. */
export function useCatalogAction(): Action {
  const { t } = useI18n();
  return { label: t.catalog.browse, onPress: () => router.navigate('/catalog') };
}
