import { useHistory } from '@/features/history/hooks/use-history';
import { usePendingScanSync } from '@/features/scan/hooks/use-pending-scan-sync';

/** Runs on every signed-in screen. It renders nothing, so its updates re-render no screen. */
export function SignedInEffects(): null {
  usePendingScanSync();
  // Keeps the offline copy current even if the History tab is never opened.
  useHistory();
  return null;
}
