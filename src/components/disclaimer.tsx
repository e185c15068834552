import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/app-text';

export function Disclaimer(
  textProps: Pick<AppTextProps, 'color' | 'maxFontSizeMultiplier'>,
): ReactElement {
  return (
    <AppText align="center" color="neutral" variant="footnote" {...textProps}>
      For information only. Always check the signs yourself.
    </AppText>
  );
}
