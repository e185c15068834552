import type { ReactElement } from 'react';

import { describeError } from '@/api/errors';
import { useUser } from '@/api/queries';
import type { UserProfile } from '@/api/types';
import type { BadgeProps } from '@/components/badge';
import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Skeleton } from '@/components/skeleton';
import { describeSubscription } from '@/features/account/lib/subscription-text';
import { useSession } from '@/features/auth/session-store';
import { PaymentFailedBanner } from '@/features/paywall/components/payment-failed-banner';
import { usePendingPurchase } from '@/features/paywall/pending-purchase-store';
import { useRootNavigation } from '@/navigation/routes';

const TIER_BADGES: Record<UserProfile['tier'], BadgeProps> = {
  free: { label: 'Free', tone: 'neutral' },
  premium: { label: 'Premium', tone: 'accent' },
};

export function ProfileCard(): ReactElement {
  const navigation = useRootNavigation();
  const pendingPurchase = usePendingPurchase();
  const { email } = useSession();
  const { data: user, error, isPending, refetch } = useUser();
  const canUpgrade = user?.tier === 'free' && user.subscription?.status !== 'past_due';

  return (
    <>
      <ListGroup>
        <ListRow
          badge={user && TIER_BADGES[user.tier]}
          icon="person"
          subtitle={user && describeSubscription(user)}
          title={email}
        >
          {isPending && <Skeleton height={16} width="60%" />}
        </ListRow>
        {canUpgrade && (
          <ListRow
            icon={pendingPurchase ? 'hourglass' : 'flash'}
            onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
            subtitle={pendingPurchase ? undefined : 'Unlimited scans, history and car finder'}
            title={pendingPurchase ? 'Confirming your purchase' : 'Upgrade to Premium'}
          />
        )}
      </ListGroup>
      <PaymentFailedBanner />
      {!user && error && (
        <Banner
          action={{ label: 'Retry', onPress: () => void refetch() }}
          icon="alert-circle"
          message={describeError(error)}
          title="Your plan didn’t load"
          tone="neutral"
        />
      )}
    </>
  );
}
