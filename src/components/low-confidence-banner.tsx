import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { LOW_CONFIDENCE_WARNING } from '@/constants/verdicts';

export function LowConfidenceBanner(): ReactElement {
  return <Banner icon="warning" title={LOW_CONFIDENCE_WARNING} tone="warning" />;
}
