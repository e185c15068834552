import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import type { ColorName } from '@/constants/design';

export function Disclaimer({ color = 'neutral' }: { color?: ColorName }): ReactElement {
  return (
    <AppText align="center" color={color} variant="footnote">
      For information only. Check the signs yourself.
    </AppText>
  );
}
