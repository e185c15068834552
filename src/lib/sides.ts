import type { ScanDetail, ScanSide, Side } from '@/api/types';

export const SIDE_LABELS: Record<Side, string> = {
  left: 'Left',
  right: 'Right',
  both: 'Both\u00A0sides',
};

export function describeSide(side: Side): string | null {
  return side === 'both' ? null : `${SIDE_LABELS[side]} of the pole`;
}

/** Returns null for the side to which no sign points. */
export function findSideVerdict(scan: ScanDetail, side: Side): ScanSide | null {
  return scan.sides.find((sideVerdict) => sideVerdict.side === side) ?? null;
}
