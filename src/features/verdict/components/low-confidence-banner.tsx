import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';

export function LowConfidenceBanner(): ReactElement {
  return <Banner icon="warning" title="Sign unclear — check it yourself" tone="warning" />;
}
