import type { ReactNode } from 'react';

import { ScrollableContent } from '@/design-system';

import { QueryContent, type QueryContentProps } from './query-content';

type ListQueryContentProps<Data> = QueryContentProps<Data> & {
  isEmpty?: (data: Data) => boolean;
  emptyState?: ReactNode;
};

/** `QueryContent` for a list that fills its screen. The list pads and scrolls itself; the other states cannot. */
export function ListQueryContent<Data>({
  isEmpty,
  emptyState,
  ...contentProps
}: ListQueryContentProps<Data>): ReactNode {
  const { data } = contentProps.query;
  const content = <QueryContent {...contentProps} />;

  if (data === undefined) return <ScrollableContent>{content}</ScrollableContent>;
  if (isEmpty?.(data)) return <ScrollableContent>{emptyState}</ScrollableContent>;
  return content;
}
