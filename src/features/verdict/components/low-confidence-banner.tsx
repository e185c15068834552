import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';

export const LOW_CONFIDENCE_WARNING = 'Sign unclear — check it yourself';

export function LowConfidenceBanner(): ReactElement {
  return <Banner icon="warning" title={LOW_CONFIDENCE_WARNING} tone="warning" />;
}
