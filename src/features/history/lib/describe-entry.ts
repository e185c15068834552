import type { ScanSummary } from '@/api/types';
import type { BadgeProps } from '@/components/badge';
import { VERDICT_BADGES } from '@/constants/verdicts';
import {
  getMetadata,
  type HistoryEntry,
  isPendingScan,
} from '@/features/history/lib/history-sections';
import { UPLOAD_FAILURES } from '@/features/scan/lib/upload-failure';
import type { PendingScan } from '@/features/scan/pending-scan-store';
import { getUncertainTone } from '@/features/verdict/lib/verdict-summary';
import { formatLocation } from '@/lib/location';
import { describeSide } from '@/lib/sides';
import { formatTime, formatTimeAndDay } from '@/lib/time';

interface StatusText {
  badge: BadgeProps;
  notes?: (string | null)[];
}

interface EntryText {
  badge: BadgeProps;
  title: string;
  subtitle: string;
}

export function describeEntry(entry: HistoryEntry, now: Date, uses24HourClock: boolean): EntryText {
  const metadata = getMetadata(entry);
  const { badge, notes = [] } = isPendingScan(entry)
    ? describePendingScan(entry)
    : describeScan(entry);
  // Only the section of pending scans has no day in its title.
  const time = isPendingScan(entry)
    ? formatTimeAndDay(metadata.takenAt, now, uses24HourClock)
    : formatTime(metadata.takenAt, uses24HourClock);
  return {
    badge,
    title: formatLocation(metadata) ?? 'No location',
    subtitle: [time, ...notes].filter(Boolean).join(' · '),
  };
}

function describePendingScan({ status }: PendingScan): StatusText {
  if (status === 'sending') {
    return { badge: { label: 'SENDING', tone: 'accent' } };
  }
  return { badge: { label: 'PENDING', tone: 'accent' }, notes: [UPLOAD_FAILURES[status].summary] };
}

function describeScan({ status, verdict, headlineSide, isLowConfidence }: ScanSummary): StatusText {
  if (verdict !== null) {
    const badge = VERDICT_BADGES[verdict];
    const side = headlineSide && describeSide(headlineSide);
    return isLowConfidence
      ? { badge: { ...badge, tone: getUncertainTone(badge.tone) }, notes: [side, 'Sign unclear'] }
      : { badge, notes: [side] };
  }
  return status === 'analyzing'
    ? { badge: { label: 'READING', tone: 'accent' } }
    : { badge: { label: 'NOT READ', tone: 'neutral' }, notes: ['Didn’t use a scan'] };
}
