import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QuoteDetail } from '@/components/quote/quote-detail';

export default function QuoteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QuoteDetail id={id} />;
}
