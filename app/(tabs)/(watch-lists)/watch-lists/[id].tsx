import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WatchListDetail } from '@/components/watch-list/watch-list-detail';

export default function WatchListScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WatchListDetail listId={id} />;
}
