import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { CameraPill, MAX_CAMERA_FONT_SCALE } from '@/features/scan/components/camera-pill';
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
        label="Location off · spot won’t be saved"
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
        label="Allow location to save your spot"
        onPress={() => void requestPermission()}
      />
    );
  }
  return (
    <AppText align="center" maxFontSizeMultiplier={MAX_CAMERA_FONT_SCALE} variant="label">
      Fit every sign on the pole in the frame
    </AppText>
  );
}
