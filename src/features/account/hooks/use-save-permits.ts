import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { updateUser } from '@/api/endpoints';
import { queryKeys } from '@/api/query-keys';
import type { UserProfile } from '@/api/types';
import { useApi } from '@/api/use-api';

export function useSavePermits(): UseMutationResult<UserProfile, Error, string[]> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (permitZones) => updateUser(api, { permitZones }),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.user, user),
  });
}
