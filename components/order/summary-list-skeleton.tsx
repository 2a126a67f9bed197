import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useContentPadding } from '@/design-system';

import { ListSkeleton } from '../list/list-skeleton';

export function SummaryListSkeleton(): ReactNode {
  return (
    <View style={useContentPadding()}>
      <ListSkeleton rowCount={7} lineCount={2} />
    </View>
  );
}
