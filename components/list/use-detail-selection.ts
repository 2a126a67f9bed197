import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useLayout } from '@/design-system';

export type DetailSelection = {
  /** The item beside the list. Undefined in a narrow layout and for an empty list. */
  selectedId: string | undefined;
  openDetail: (id: string) => void;
};

/** Opens an item beside its list in a wide layout, and as the route `detailPathname` in a narrow one. */
export function useDetailSelection(
  items: { id: string }[] | undefined,
  detailPathname: string,
): DetailSelection {
  const { isWide } = useLayout();
  const router = useRouter();
  const [openedId, setOpenedId] = useState<string>();
  const selectedItem = items?.find((item) => item.id === openedId) ?? items?.[0];

  function openDetail(id: string): void {
    setOpenedId(id);
    if (!isWide) router.push({ pathname: detailPathname, params: { id } });
  }

  return { selectedId: isWide ? selectedItem?.id : undefined, openDetail };
}
