import type { ScanDetail } from '@/api/types';
import { applyPaidTime } from '@/features/reminder/lib/paid-time';
import { useReminder } from '@/features/reminder/reminder-store';

/** Returns `scan` with its deadline shortened to the time that the user paid for, if any. */
export function usePaidScan(scan: ScanDetail): ScanDetail {
  const reminder = useReminder(scan.id);
  return reminder ? applyPaidTime(scan, reminder) : scan;
}
