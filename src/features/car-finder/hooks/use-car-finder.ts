import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSpot } from '@/api/endpoints';
import { getErrorCode } from '@/api/errors';
import { useUser } from '@/api/queries';
import { queryKeys } from '@/api/query-keys';
import type { Schemas } from '@/api/types';
import { useApi } from '@/api/use-api';
import { isCarFinderLocked } from '@/features/car-finder/lib/trial';
import { useNow } from '@/hooks/use-now';

interface CarFinder {
  spotQuery: UseQueryResult<Schemas['SpotResponse']>;
  /** True for a free user whose trial has ended. */
  isLocked: boolean;
}

export function useCarFinder(): CarFinder {
  const api = useApi();
  const now = useNow();
  const user = useUser().data;
  const spotQuery = useQuery({ queryKey: queryKeys.spot, queryFn: () => getSpot(api) });
  const isLocked =
    getErrorCode(spotQuery.error) === 'trial_ended' ||
    (user !== undefined && isCarFinderLocked(user, now));

  return { spotQuery, isLocked };
}
