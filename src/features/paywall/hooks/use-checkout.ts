import { useMutation } from '@tanstack/react-query';

import { useShowToast } from '@/components/toast';
import { useVerifyPurchase } from '@/features/paywall/hooks/use-verify-purchase';
import { PURCHASE_TOASTS } from '@/features/paywall/lib/purchase-toasts';
import { type PlanId, useServices } from '@/services';

interface Checkout {
  isBusy: boolean;
  buyPlan: (planId: PlanId) => void;
  restorePurchase: () => void;
}

export function useCheckout(): Checkout {
  const { billing } = useServices();
  const showToast = useShowToast();
  const verifyPurchase = useVerifyPurchase();

  const buyMutation = useMutation({
    mutationFn: async (planId: PlanId) => {
      const result = await billing.buy(planId);
      if (result.status === 'purchased') {
        await verifyPurchase(result.purchase);
      } else {
        showToast(PURCHASE_TOASTS[result.status]);
      }
    },
    onError: () => showToast(PURCHASE_TOASTS.failed),
  });

  const restoreMutation = useMutation({
    mutationFn: async () => {
      const purchase = await billing.restore();
      if (purchase) {
        await verifyPurchase(purchase);
      } else {
        showToast(PURCHASE_TOASTS.no_subscription);
      }
    },
    onError: () => showToast(PURCHASE_TOASTS.store_unavailable),
  });

  return {
    isBusy: buyMutation.isPending || restoreMutation.isPending,
    buyPlan: buyMutation.mutate,
    restorePurchase: restoreMutation.mutate,
  };
}
