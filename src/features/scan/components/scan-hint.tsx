import type { ReactElement } from 'react';

import { CameraPill } from '@/features/scan/components/camera-pill';
import { useOpenSettings } from '@/hooks/use-open-settings';
import { usePermission } from '@/hooks/use-permission';

/** Says how to aim or, without the location permission, that the spot will not be saved. */
export function ScanHint(): ReactElement {
  const { status, requestPermission } = usePermission('location');
  const openSettings = useOpenSettings();

  if (status === 'denied') {
    return (
      <CameraPill
        hasChevron
        icon="location"
        iconColor="warning"
        label="Location off · spot not saved"
        onPress={openSettings}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <CameraPill
        hasChevron
        icon="location"
        iconColor="accent"
        label="Allow location to save spots"
        onPress={() => void requestPermission()}
      />
    );
  }
  return <CameraPill label="Fit every sign on the pole in the frame" />;
}
