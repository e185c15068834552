import type { ReactElement } from 'react';

import type { ScanDetail } from '@/api/types';
import { AppText } from '@/components/app-text';
import { describeSide } from '@/features/verdict/lib/sides';
import { useChosenSide } from '@/features/verdict/side-store';

interface ChosenSideLabelProps {
  scan: ScanDetail;
  align?: 'center';
}

/** Names the side to which a deadline belongs, if the pole's sides differ. */
export function ChosenSideLabel({ scan, align }: ChosenSideLabelProps): ReactElement | null {
  const label = describeSide(useChosenSide(scan));
  return label === null ? null : (
    <AppText align={align} color="neutral" variant="caption">
      {label}
    </AppText>
  );
}
