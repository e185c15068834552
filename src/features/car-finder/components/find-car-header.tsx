import type { ReactElement } from 'react';

import { useUser } from '@/api/queries';
import { ScreenHeader } from '@/components/screen-header';
import { formatTrialTimeLeft } from '@/features/car-finder/lib/trial';
import { useNow } from '@/hooks/use-now';
import { useRootNavigation } from '@/navigation/routes';

export function FindCarHeader(): ReactElement {
  const navigation = useRootNavigation();
  const now = useNow();
  const trialEndsAt = useUser().data?.carFinder.trialEndsAt;
  const trialAction = trialEndsAt
    ? {
        label: formatTrialTimeLeft(trialEndsAt, now),
        onPress: () => navigation.navigate('Paywall', { reason: 'upgrade' }),
      }
    : undefined;

  return <ScreenHeader action={trialAction} isLarge title="Find Car" />;
}
