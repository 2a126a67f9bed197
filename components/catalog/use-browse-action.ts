import type { Action } from '@/design-system';
import { useReturnToCategory } from '@/lib/catalog/use-return-to-category';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Returns the "Browse categories" action of an empty state. */
export function useBrowseAction(): Action {
  const { t } = useI18n();
  const returnToCategory = useReturnToCategory();
  return { label: t.search.browseCategories, onPress: () => returnToCategory(null) };
}
