import { useQueryClient } from '@tanstack/react-query';

import { verifySubscription } from '@/api/endpoints';
import { getErrorCode } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { refreshHistory } from '@/api/scan-cache';
import { useApi } from '@/api/use-api';
import { useShowToast } from '@/components/toast';
import { useSession } from '@/features/auth/session-store';
import { PURCHASE_TOASTS } from '@/features/paywall/lib/purchase-toasts';
import { usePendingPurchaseStore } from '@/features/paywall/pending-purchase-store';
import type { Purchase } from '@/services';

/**
 * Returns a function that sends a receipt to the server and refreshes the user's entitlement. It
 * never rejects: a purchase that gets no final answer stays pending on the phone.
 */
export function useVerifyPurchase(): (purchase: Purchase) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { email } = useSession();
  const { setPurchase } = usePendingPurchaseStore().getState();

  return async function verifyPurchase(purchase) {
    setPurchase(email, purchase);
    try {
      const user = await verifySubscription(api, purchase);
      // Closing the payment sheet starts a refetch, whose older answer must not replace this one.
      await queryClient.cancelQueries({ queryKey: queryKeys.user });
      queryClient.setQueryData(queryKeys.user, user);
      void refreshHistory(queryClient);
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.usage }),
        queryClient.invalidateQueries({ queryKey: queryKeys.spot }),
      ]);
      setPurchase(email, undefined);
      showToast(PURCHASE_TOASTS[user.tier === 'premium' ? 'premium' : 'no_subscription']);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'invalid_receipt' || code === 'receipt_in_use') {
        setPurchase(email, undefined);
        showToast(PURCHASE_TOASTS[code]);
      }
    }
  };
}
