import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Camera, CameraViewProps } from '@/services';

import type { FakeDevice } from './device';
import { createFakePermission } from './permission';

/** Shows `cameraPhotoUri` as the live preview and returns it as the photo. */
export function createFakeCamera(device: FakeDevice): Camera {
  function FakeCameraView({
    ref,
    isTorchOn,
    isZoomedIn,
    onReady,
    onError,
    style,
  }: CameraViewProps): ReactElement {
    const uri = useStore(device, (state) => state.cameraPhotoUri);
    useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(uri) }), [uri]);

    const startCamera = useEffectEvent(() => {
      if (device.getState().isCameraAvailable) {
        onReady();
      } else {
        onError(new Error('The camera did not start: isCameraAvailable is false.'));
      }
    });
    useEffect(() => startCamera(), []);

    return (
      <View style={[styles.viewport, style]} testID="camera-view">
        <Image
          source={{ uri }}
          style={[StyleSheet.absoluteFill, isZoomedIn && styles.zoomedIn]}
          testID={isZoomedIn ? 'camera-zoomed-in' : undefined}
        />
        {isTorchOn && (
          <View style={[StyleSheet.absoluteFill, styles.torch]} testID="camera-torch" />
        )}
      </View>
    );
  }

  return { ...createFakePermission(device, 'cameraPermission'), View: FakeCameraView };
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  zoomedIn: { transform: [{ scale: 1.6 }] },
  torch: { backgroundColor: 'rgba(255, 250, 230, 0.2)' },
});
