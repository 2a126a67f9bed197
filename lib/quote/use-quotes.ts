import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { getQuoteStatus } from '@/domain/quote-status';

import type { Schemas } from '../api/api-types';
import { removeCartLine } from '../cart/cart-actions';
import { useSupplierToday } from '../config/use-supplier-today';
import { useRefetchOnFocus } from '../query/use-refetch-on-focus';
import { useUserServices } from '../services/services-context';
import { getQuoteListOptions, getQuoteOptions } from './quote-queries';

/** A cached quote can expire while the app is offline. */
function applyExpiry<Quote extends Schemas['QuoteSummary']>(quote: Quote, today: string): Quote {
  return { ...quote, status: getQuoteStatus(quote, today) };
}

export function useQuotes(): UseQueryResult<Schemas['QuoteSummary'][]> {
  const { api } = useUserServices();
  const today = useSupplierToday();
  useRefetchOnFocus('quotes');
  return useQuery({
    ...getQuoteListOptions(api),
    select: (quotes) => quotes.map((quote) => applyExpiry(quote, today)),
  });
}

export function useQuote(id: string): UseQueryResult<Schemas['Quote']> {
  const { api } = useUserServices();
  const today = useSupplierToday();
  useRefetchOnFocus('quote');
  return useQuery({ ...getQuoteOptions(api, id), select: (quote) => applyExpiry(quote, today) });
}

/** Declines the quote and takes its lines out of the cart. */
export function useDeclineQuote(id: string): UseMutationResult<Schemas['Quote'], Error, void> {
  const { api, cartStore, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => api.post('/quotes/{id}/decline', { path: { id } }),
    onSuccess: (quote) => {
      queryClient.setQueryData(getQuoteOptions(api, id).queryKey, quote);
      const cartLine = cartStore.getState().lines.find((line) => line.quote?.id === id);
      if (cartLine) removeCartLine(cartStore, cartLine.id);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['quotes'] }),
  });
}
