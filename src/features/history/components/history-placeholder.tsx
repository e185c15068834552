import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListSkeleton } from '@/components/list-skeleton';
import { RequestErrorView } from '@/components/request-error-view';
import { StateView } from '@/components/state-view';
import { useScanAction } from '@/hooks/use-scan-action';

/** The error, loading or empty state of a list without rows. */
export function HistoryPlaceholder({ history }: { history: UseInfiniteQueryResult }): ReactElement {
  const scanAction = useScanAction();

  if (history.isError && !history.isFetching) {
    return <RequestErrorView error={history.error} onRetry={() => void history.refetch()} />;
  }
  if (!history.isSuccess || history.hasNextPage) {
    return <ListSkeleton rowCount={4} />;
  }
  return (
    <StateView
      action={scanAction}
      icon="time"
      message="Each verdict is saved here with its spot and reminder."
      title="No scans yet — snap a sign to start"
    />
  );
}
