import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

import type { Camera, CameraViewProps } from '../camera';
import { getPermissionStatus, getPromptResult } from './permission';

// The magnification is maximum^zoom on iOS and maximum*zoom on Android: about 2 on common phones.
const ZOOMED_IN_FRACTION = Platform.OS === 'ios' ? 0.16 : 0.25;

function DeviceCameraView({
  ref,
  isTorchOn,
  isZoomedIn,
  onReady,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const photo = await cameraRef.current?.takePictureAsync();
      if (photo === undefined) {
        throw new Error('takePhoto was called after the camera view unmounted.');
      }
      return photo.uri;
    },
  }));

  return (
    <CameraView
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      ref={cameraRef}
      // Keeps the signs upright when the phone is held sideways.
      responsiveOrientationWhenOrientationLocked
      style={style}
      zoom={isZoomedIn ? ZOOMED_IN_FRACTION : 0}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => getPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => getPromptResult(await ExpoCamera.requestCameraPermissionsAsync()),
  View: DeviceCameraView,
};
