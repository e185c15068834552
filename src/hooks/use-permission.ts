import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/query-keys';
import { type PermissionStatus, useServices } from '@/services';

interface Permission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** The status is checked again whenever the app returns to the foreground, as from Settings. */
export function usePermission(serviceName: 'camera' | 'location' | 'notifier'): Permission {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = [...queryKeys.permissions, serviceName];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => ('permission' in service ? service.permission() : service.getPermission()),
    staleTime: 0,
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await service.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
