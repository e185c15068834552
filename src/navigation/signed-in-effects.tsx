import { useHistory } from '@/api/use-history';
import { useCarFinder } from '@/features/car-finder/hooks/use-car-finder';
import { usePendingPurchaseSync } from '@/features/paywall/hooks/use-pending-purchase-sync';
import { useReminderSync } from '@/features/reminder/hooks/use-reminder-sync';
import { usePendingScanSync } from '@/features/scan/hooks/use-pending-scan-sync';
import { useNotificationTaps } from '@/navigation/use-notification-taps';

/** Runs on every signed-in screen. It renders nothing, so its updates re-render no screen. */
export function SignedInEffects(): null {
  usePendingScanSync();
  usePendingPurchaseSync();
  useReminderSync();
  useNotificationTaps();
  // These keep the offline copies current even if their tabs are never opened.
  useHistory();
  useCarFinder();
  return null;
}
