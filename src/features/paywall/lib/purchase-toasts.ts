import type { Toast } from '@/components/toast';

/** The toast for each way in which buying or restoring can end. */
export const PURCHASE_TOASTS = {
  premium: { message: 'Premium is active', tone: 'success' },
  canceled: { message: 'Purchase canceled. You weren’t charged.', tone: 'neutral' },
  failed: { message: 'The purchase didn’t go through. Try again.', tone: 'danger' },
  store_unavailable: { message: 'The store isn’t available. Try again later.', tone: 'danger' },
  no_subscription: { message: 'No active subscription found', tone: 'neutral' },
  invalid_receipt: { message: 'The store didn’t confirm this purchase', tone: 'danger' },
  receipt_in_use: {
    message: 'This subscription belongs to another Curbsight account',
    tone: 'danger',
  },
} as const satisfies Record<string, Toast>;
