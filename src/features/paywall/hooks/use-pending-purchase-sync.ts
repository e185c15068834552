import { useVerifyPurchase } from '@/features/paywall/hooks/use-verify-purchase';
import { usePendingPurchase } from '@/features/paywall/pending-purchase-store';
import { useSync } from '@/hooks/use-sync';

export function usePendingPurchaseSync(): void {
  const purchase = usePendingPurchase();
  const verifyPurchase = useVerifyPurchase();

  useSync(async () => {
    if (purchase) {
      await verifyPurchase(purchase);
    }
  });
}
