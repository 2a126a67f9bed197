import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { PERSIST_ALWAYS } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';

type Address = Schemas['Address'];

const ADDRESSES_KEY = ['addresses'] as const;

export function useAddresses(): UseQueryResult<Address[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: async ({ signal }) => (await api.get('/addresses', { signal })).items,
    ...PERSIST_ALWAYS,
  });
}

export function useAddAddress(): UseMutationResult<Address, Error, Schemas['AddressInput']> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (body: Schemas['AddressInput']) => api.post('/addresses', { body }),
    onSuccess: (address) => {
      // The server answers a duplicate with the existing address.
      queryClient.setQueryData<Address[]>(ADDRESSES_KEY, (addresses = []) =>
        addresses.some(({ id }) => id === address.id) ? addresses : [...addresses, address],
      );
      void queryClient.invalidateQueries({ queryKey: ADDRESSES_KEY });
    },
  });
}
