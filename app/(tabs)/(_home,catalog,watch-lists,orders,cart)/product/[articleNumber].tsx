import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProductDetail } from '@/components/product-detail/product-detail';

export default function ProductScreen(): ReactNode {
  const { articleNumber } = useLocalSearchParams<{ articleNumber: string }>();
  return <ProductDetail articleNumber={articleNumber} />;
}
