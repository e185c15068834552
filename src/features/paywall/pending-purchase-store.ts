import { useStore } from 'zustand';

import { useSession } from '@/features/auth/session-store';
import { definePersistedStore } from '@/lib/persisted-store';
import type { Purchase } from '@/services';

interface PendingPurchaseState {
  /** The purchases that the server has not verified yet, by the buyer's e-mail address. */
  purchasesByEmail: Partial<Record<string, Purchase>>;
  /** An undefined `purchase` removes the entry from storage. */
  setPurchase: (email: string, purchase: Purchase | undefined) => void;
}

export const [PendingPurchaseProvider, usePendingPurchaseStore] =
  definePersistedStore<PendingPurchaseState>(
    { name: 'pending-purchases', version: 1 },
    (set, get) => ({
      purchasesByEmail: {},
      setPurchase: (email, purchase) =>
        set({ purchasesByEmail: { ...get().purchasesByEmail, [email]: purchase } }),
    }),
  );

export function usePendingPurchase(): Purchase | undefined {
  const { email } = useSession();
  return useStore(usePendingPurchaseStore(), (state) => state.purchasesByEmail[email]);
}
