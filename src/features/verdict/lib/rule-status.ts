import type { ScanRule, ScanSummary } from '@/api/types';
import { isRecentScan } from '@/features/verdict/lib/scan-age';
import { formatTimeLeft, hasPassed } from '@/lib/time';

interface RuleStatus {
  label: string;
  isHighlighted: boolean;
}

/** The server evaluates a rule at `takenAt`, so only a recent scan is labelled "Now" or "Not now". */
export function getRuleStatus(rule: ScanRule, scan: ScanSummary, now: Date): RuleStatus {
  const isRecent = isRecentScan(scan, now);
  if (rule.isExempt) {
    return { label: 'Exempt', isHighlighted: false };
  }
  if (rule.activeNow) {
    const label = isRecent ? 'Now' : 'At scan';
    return { label: rule.condition === null ? label : 'Check', isHighlighted: true };
  }
  if (rule.nextStart === null) {
    return { label: isRecent ? 'Not now' : 'Not at scan', isHighlighted: false };
  }
  if (hasPassed(rule.nextStart, now)) {
    return { label: isRecent ? 'Now' : 'After scan', isHighlighted: true };
  }
  return { label: `In ${formatTimeLeft(rule.nextStart, now)}`, isHighlighted: false };
}
