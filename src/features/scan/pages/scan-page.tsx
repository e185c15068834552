import { type ReactElement, useState } from 'react';

import { Disclaimer } from '@/components/disclaimer';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView, type StateViewProps } from '@/components/state-view';
import { CameraScreen } from '@/features/scan/components/camera-screen';
import { useOpenSettings } from '@/hooks/use-open-settings';
import { usePermission } from '@/hooks/use-permission';

export function ScanPage(): ReactElement | null {
  const cameraPermission = usePermission('camera');
  const locationPermission = usePermission('location');
  const openSettings = useOpenSettings();
  const [hasCameraError, setHasCameraError] = useState(false);

  // Location is requested now, so that a fix is ready by the first shutter press.
  async function requestPermissions(): Promise<void> {
    const cameraStatus = await cameraPermission.requestPermission();
    if (cameraStatus === 'granted' && locationPermission.status === 'undetermined') {
      await locationPermission.requestPermission();
    }
  }

  switch (cameraPermission.status) {
    case undefined:
      return null;
    case 'undetermined':
      return (
        <NoCameraScreen
          action={{ label: 'Continue', onPress: () => void requestPermissions() }}
          icon="camera"
          message="Curbsight uses your camera to read parking signs, and your location to remember where you parked."
          title="Point, snap, park"
        />
      );
    case 'denied':
      return (
        <NoCameraScreen
          action={{ label: 'Open Settings', onPress: openSettings }}
          icon="videocam-off"
          message="Curbsight needs the camera to read parking signs. Allow it in Settings."
          title="Camera access is off"
          tone="warning"
        />
      );
    case 'granted':
      return hasCameraError ? (
        <NoCameraScreen
          action={{ label: 'Try again', onPress: () => setHasCameraError(false) }}
          icon="videocam-off"
          message="Close any other app that is using the camera, then try again."
          title="The camera didn’t start"
          tone="danger"
        />
      ) : (
        <CameraScreen onError={() => setHasCameraError(true)} />
      );
  }
}

function NoCameraScreen(stateProps: StateViewProps): ReactElement {
  return (
    <Screen header={<ScreenHeader isLarge title="Scan" />}>
      <StateView {...stateProps} />
      <Disclaimer />
    </Screen>
  );
}
