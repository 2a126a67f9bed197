import { useRouter } from 'expo-router';
import { useCallback, useState } from 'react';

import { useLayout } from '@/design-system';

export type DetailSelection = {
  /** The item beside the list: the opened one while it is listed, else the first. Undefined on a phone. */
  selectedId: string | undefined;
  openDetail: (id: string) => void;
};

/** Opens an item beside its list in a wide layout, and as the route `<basePath>/<id>` in a narrow one. */
export function useDetailSelection(basePath: string, ids: string[] = []): DetailSelection {
  const { isWide } = useLayout();
  const router = useRouter();
  const [openedId, setOpenedId] = useState<string>();
  const selectedId = ids.find((id) => id === openedId) ?? ids[0];

  const openDetail = useCallback(
    (id: string) => {
      setOpenedId(id);
      if (!isWide) router.push(`${basePath}/${encodeURIComponent(id)}`);
    },
    [basePath, isWide, router],
  );

  return { selectedId: isWide ? selectedId : undefined, openDetail };
}
