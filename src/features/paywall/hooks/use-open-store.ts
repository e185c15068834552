import type { Subscription } from '@/api/types';
import { useShowToast } from '@/components/toast';
import { STORE_NAMES } from '@/constants/stores';
import { useServices } from '@/services';

/** Returns a function that opens the subscription page of the store that bills. */
export function useOpenStore(): (subscription: Subscription) => void {
  const { links } = useServices();
  const showToast = useShowToast();

  return function openStore({ store }) {
    links.openStoreSubscriptions(store).catch(() => {
      showToast({
        message: `Open ${STORE_NAMES[store]}, then choose Subscriptions`,
        tone: 'neutral',
      });
    });
  };
}
