import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useUser } from '@/api/queries';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ListSkeleton } from '@/components/list-skeleton';
import { useRootNavigation } from '@/navigation/routes';

export function HistoryFooter({
  history,
}: {
  history: UseInfiniteQueryResult;
}): ReactElement | null {
  const navigation = useRootNavigation();
  const { data: user } = useUser();

  if (history.hasNextPage) {
    return history.isFetching ? (
      <ListSkeleton rowCount={1} />
    ) : (
      <Button
        label="Load older scans"
        onPress={() => void history.fetchNextPage()}
        variant="secondary"
      />
    );
  }
  if (user?.tier !== 'free') {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="infinite"
        onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
        subtitle="Keep them all with Premium"
        title="Scans are kept for 7 days"
      />
    </ListGroup>
  );
}
