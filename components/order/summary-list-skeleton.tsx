import type { ReactNode } from 'react';

import { ListSkeleton } from '../list/list-skeleton';

export function SummaryListSkeleton(): ReactNode {
  return <ListSkeleton rowCount={7} lineCount={2} />;
}
