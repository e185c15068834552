import type { ReactElement } from 'react';

import { useScan } from '@/api/queries';
import type { Spot } from '@/api/types';
import { Banner } from '@/components/banner';
import { useAllowLocation } from '@/features/car-finder/hooks/use-allow-location';
import { usePendingScans } from '@/features/scan/pending-scan-store';
import { LowConfidenceBanner } from '@/features/verdict/components/low-confidence-banner';

export function SpotNotices({ spot }: { spot: Spot }): ReactElement {
  const allowLocation = useAllowLocation();
  const isLowConfidence = useScan(spot.scanId).data?.isLowConfidence;
  const hasNewerPendingScan = usePendingScans().some(
    ({ metadata }) => Date.parse(metadata.takenAt) > Date.parse(spot.parkedAt),
  );

  return (
    <>
      {(spot.hasNewerScanWithoutLocation || hasNewerPendingScan) && (
        <Banner
          icon="warning"
          message={
            hasNewerPendingScan ? 'A newer scan is still pending.' : 'A newer scan had no location.'
          }
          title="This may be an older spot"
          tone="warning"
        />
      )}
      {isLowConfidence && <LowConfidenceBanner />}
      {allowLocation && (
        <Banner
          action={{ label: 'Allow', onPress: allowLocation }}
          icon="navigate"
          title="Distance needs your location"
          tone="neutral"
        />
      )}
    </>
  );
}
