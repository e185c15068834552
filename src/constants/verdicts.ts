import type { Verdict } from '@/api/types';
import type { Tone } from '@/constants/design';

export const LOW_CONFIDENCE_WARNING = 'Sign unclear — check it yourself';

export const VERDICT_BADGES = {
  yes: { label: 'YES', tone: 'success' },
  yes_limited: { label: 'YES WITH LIMITS', tone: 'warning' },
  no: { label: 'NO', tone: 'danger' },
} as const satisfies Record<Verdict, { label: string; tone: Tone }>;
