import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { StateView } from '@/components/state-view';
import { useVerifyPurchase } from '@/features/paywall/hooks/use-verify-purchase';
import type { Purchase } from '@/services';

export function PendingPurchaseView({ purchase }: { purchase: Purchase }): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: useVerifyPurchase() });
  return (
    <StateView
      action={{ label: 'Check again', isBusy: isPending, onPress: () => mutate(purchase) }}
      icon="hourglass"
      message="It’s saved and we’ll keep trying. There’s no need to buy again."
      title="Confirming your purchase"
    />
  );
}
