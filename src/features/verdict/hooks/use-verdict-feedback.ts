import { useEffect } from 'react';

import type { ScanDetail, Side } from '@/api/types';
import { usePaidScan } from '@/features/reminder/hooks/use-paid-scan';
import {
  STATUS_BADGES,
  summarizeVerdict,
  type VerdictStatus,
} from '@/features/verdict/lib/verdict-summary';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNow } from '@/hooks/use-now';
import { describeSide } from '@/lib/sides';
import { type HapticFeedback, useServices } from '@/services';

const STATUS_HAPTICS: Record<VerdictStatus, HapticFeedback> = {
  yes: 'success',
  yes_limited: 'warning',
  no: 'error',
  expired: 'error',
  unsigned: 'warning',
};

/** Marks the verdict, and each change of it, with a haptic and a screen reader announcement. */
export function useVerdictFeedback(scan: ScanDetail, side: Side): void {
  const { haptics, locale } = useServices();
  const now = useNow();
  const paidScan = usePaidScan(scan);
  const { status, headline } = summarizeVerdict(paidScan, side, now, locale.uses24HourClock());
  const feedback = status === 'yes' && scan.isLowConfidence ? 'warning' : STATUS_HAPTICS[status];
  const sentences = [
    scan.isLowConfidence && 'Sign unclear',
    describeSide(side),
    STATUS_BADGES[status].label,
    headline,
  ];

  useEffect(() => haptics.playFeedback(feedback), [haptics, feedback]);
  useAnnouncement(sentences.filter(Boolean).join('. '));
}
