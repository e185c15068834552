import type { ReactElement } from 'react';

import { useUser } from '@/api/queries';
import { Banner } from '@/components/banner';
import { useOpenStore } from '@/features/paywall/hooks/use-open-store';

export function PaymentFailedBanner(): ReactElement | null {
  const openStore = useOpenStore();
  const subscription = useUser().data?.subscription;
  if (subscription?.status !== 'past_due') {
    return null;
  }
  return (
    <Banner
      action={{ label: 'Update', onPress: () => openStore(subscription) }}
      icon="card"
      message="Check your payment method."
      title="Payment failed"
      tone="warning"
    />
  );
}
