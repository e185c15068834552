import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionStatus } from './types';

export interface CameraHandle {
  /** Returns the URI of a temporary, full-size photo. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  isZoomedIn: boolean;
  onReady: () => void;
  /** Called when the camera cannot start, for example because another app holds it. */
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The live preview. Mount it only while permission is granted and its screen is focused. */
  View: ComponentType<CameraViewProps>;
}
