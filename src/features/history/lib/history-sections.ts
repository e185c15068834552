import type { ScanMetadata, ScanSummary } from '@/api/types';
import type { PendingScan } from '@/features/scan/pending-scan-store';
import { formatDay, hasPassed } from '@/lib/time';

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

export type HistoryEntry = ScanSummary | PendingScan;

export interface HistorySection {
  key: string;
  title: string;
  data: HistoryEntry[];
}

export function isPendingScan(entry: HistoryEntry): entry is PendingScan {
  return 'metadata' in entry;
}

export function getMetadata(entry: HistoryEntry): ScanMetadata {
  return isPendingScan(entry) ? entry.metadata : entry;
}

/** Returns the pending scans, then one section per day. Each is ordered newest first. */
export function buildSections(
  scans: ScanSummary[],
  pendingScans: PendingScan[],
  deletedScanIds: string[],
  now: Date,
): HistorySection[] {
  // The server also lists a pending scan whose response never reached the phone.
  const hiddenIds = new Set([...deletedScanIds, ...pendingScans.map((scan) => scan.metadata.id)]);
  const sectionsByDate = new Map<string, HistorySection>();

  for (const scan of scans) {
    if (hiddenIds.has(scan.id) || isExpired(scan, now)) {
      continue;
    }
    const date = scan.takenAt.slice(0, ISO_DATE_LENGTH);
    const section = sectionsByDate.get(date);
    if (section) {
      section.data.push(scan);
    } else {
      sectionsByDate.set(date, { key: date, title: formatDay(scan.takenAt, now), data: [scan] });
    }
  }

  const pendingSection = {
    key: 'pending',
    title: 'Not sent yet',
    data: [...pendingScans].reverse(),
  };
  return [pendingSection, ...sectionsByDate.values()].filter(({ data }) => data.length > 0);
}

/** The server omits expired scans, but the offline copy can still hold them. */
function isExpired({ expiresAt }: ScanSummary, now: Date): boolean {
  return expiresAt !== null && hasPassed(expiresAt, now);
}
