import type { MoveReason } from '@/api/types';

/** `title` names a restriction in force. `outcome` completes the sentence "Then …". */
export const MOVE_REASON_TEXT: Record<MoveReason, { title: string; outcome: string }> = {
  no_stopping: { title: 'No stopping', outcome: 'no stopping' },
  tow_away: { title: 'Tow-away zone', outcome: 'a tow-away zone' },
  street_cleaning: { title: 'Street cleaning', outcome: 'street cleaning' },
  no_parking: { title: 'No parking', outcome: 'no parking' },
  loading: { title: 'Loading zone', outcome: 'loading only' },
  permit_only: { title: 'Permit holders only', outcome: 'permit holders only' },
  time_limit: { title: 'Time limit', outcome: 'the time limit runs out' },
  meter_starts: { title: 'Paid parking', outcome: 'paid hours start' },
  meter_ends: { title: 'Paid parking', outcome: 'paid time ends' },
};
