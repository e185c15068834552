import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listScans } from '@/api/endpoints';
import { queryKeys } from '@/api/query-keys';
import { RECENT_HISTORY_PAGE_COUNT } from '@/api/scan-cache';
import type { ScanPage, ScanSummary } from '@/api/types';
import { useApi } from '@/api/use-api';

/** `data` holds the scans of the loaded pages, newest first. */
export function useHistory(): UseInfiniteQueryResult<ScanSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.history,
    queryFn: ({ pageParam }: { pageParam: string | null }) => listScans(api, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchOnReconnect: ({ state }) => getRefetchPolicy(state.data),
    refetchOnWindowFocus: ({ state }) => getRefetchPolicy(state.data),
  });
}

function flattenPages(history: InfiniteData<ScanPage>): ScanSummary[] {
  return history.pages.flatMap((page) => page.items);
}

/** A refetch sends one request per loaded page, so a long list waits for pull to refresh. */
function getRefetchPolicy(history: InfiniteData<ScanPage> | undefined): 'always' | false {
  return history && history.pages.length > RECENT_HISTORY_PAGE_COUNT ? false : 'always';
}
