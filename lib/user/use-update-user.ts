import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { useUserServices } from '../services/services-context';
import { USER_QUERY_KEY } from './use-user';

export function useUpdateUser(): UseMutationResult<Schemas['User'], Error, Schemas['UserUpdate']> {
  const { api, branchStore, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (body) => api.patch('/me', { body }),
    onSuccess: (user, update) => {
      queryClient.setQueryData(USER_QUERY_KEY, user);
      if (update.defaultBranchId !== undefined) branchStore.setState({ selectedBranchId: null });
    },
  });
}
