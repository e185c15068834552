import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getScan, getUsage, getUser } from '@/api/endpoints';
import { queryKeys } from '@/api/query-keys';
import type { ScanDetail, Usage, UserProfile } from '@/api/types';
import { useApi } from '@/api/use-api';
import { useServices } from '@/services';

export function useUser(): UseQueryResult<UserProfile> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.user, queryFn: () => getUser(api) });
}

export function useUsage(): UseQueryResult<Usage> {
  const api = useApi();
  const { locale } = useServices();
  return useQuery({
    queryKey: queryKeys.usage,
    queryFn: () => getUsage(api, locale.getTimeZone()),
  });
}

/** With `isCacheOnly`, it sends no request and has data only for a scan that the phone has loaded. */
export function useScan(scanId: string, { isCacheOnly = false } = {}): UseQueryResult<ScanDetail> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.scan(scanId),
    queryFn: () => getScan(api, scanId),
    enabled: !isCacheOnly,
  });
}
