import type { ScanDetail, ScanSide, Side } from '@/api/types';

export const SIDE_LABELS: Record<Side, string> = {
  left: 'Left',
  right: 'Right',
  both: 'Both sides',
};

/** Returns null for the side to which no sign points. */
export function findSideVerdict(scan: ScanDetail, side: Side): ScanSide | null {
  return scan.sides.find((sideVerdict) => sideVerdict.side === side) ?? null;
}
