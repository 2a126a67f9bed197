import { useQuery } from '@tanstack/react-query';

import { useDetailPrefetch } from '../query/use-detail-prefetch';
import { useUserServices } from '../services/services-context';
import { getQuoteListOptions, getQuoteOptions } from './quote-queries';

export function useQuotePrefetch(): void {
  const { data: quotes } = useQuery(getQuoteListOptions(useUserServices().api));
  useDetailPrefetch(quotes, getQuoteOptions);
}
