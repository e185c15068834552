import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import type { ScanDetail } from '@/api/types';
import { ListSkeleton } from '@/components/list-skeleton';
import { RequestErrorView } from '@/components/request-error-view';
import { Skeleton } from '@/components/skeleton';
import { StateView } from '@/components/state-view';
import { Radius } from '@/constants/design';

/** The content of a screen whose scan is loading or failed to load. */
export function ScanPlaceholder({ query }: { query: UseQueryResult<ScanDetail> }): ReactElement {
  if (getErrorCode(query.error) === 'not_found') {
    return (
      <StateView
        icon="trash-outline"
        message="It was deleted, or is too old for your history."
        title="This scan is gone"
        tone="neutral"
      />
    );
  }
  if (query.isError) {
    return <RequestErrorView error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <>
      <Skeleton borderRadius={Radius.hero} height={150} />
      <ListSkeleton rowCount={2} />
    </>
  );
}
