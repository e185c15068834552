import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/query-keys';
import type { ScanPage } from '@/api/types';

/** The pages of History that are saved on the phone and refetched without a user's request. */
export const RECENT_HISTORY_PAGE_COUNT = 3;

export function keepRecentPages<Page>(history: InfiniteData<Page>): InfiniteData<Page> {
  return {
    pages: history.pages.slice(0, RECENT_HISTORY_PAGE_COUNT),
    pageParams: history.pageParams.slice(0, RECENT_HISTORY_PAGE_COUNT),
  };
}

/** A refetch requests every loaded page in sequence, so the older pages are dropped first. */
export function refreshHistory(queryClient: QueryClient): Promise<void> {
  queryClient.setQueryData<InfiniteData<ScanPage>>(
    queryKeys.history,
    (history) => history && keepRecentPages(history),
  );
  return queryClient.invalidateQueries({ queryKey: queryKeys.history });
}

/** Refetches everything that a new scan changes. The first spot starts the user's trial. */
export function refreshAfterUpload(queryClient: QueryClient): void {
  void refreshHistory(queryClient);
  for (const queryKey of [queryKeys.usage, queryKeys.spot, queryKeys.user]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function removeCachedScan(queryClient: QueryClient, scanId: string): void {
  queryClient.setQueryData<InfiniteData<ScanPage>>(
    queryKeys.history,
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page) => ({
          ...page,
          items: page.items.filter((scan) => scan.id !== scanId),
        })),
      },
  );
  queryClient.removeQueries({ queryKey: queryKeys.scan(scanId) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.spot });
}
