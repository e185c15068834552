import type { ReactElement } from 'react';

import type { ScanDetail } from '@/api/types';
import { AppText } from '@/components/app-text';
import { useChosenSide } from '@/hooks/use-chosen-side';
import { describeSide } from '@/lib/sides';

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
