import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle, CameraViewProps } from '@/services';
import { camera } from '@/services/device/camera';

function renderCamera(props: Partial<CameraViewProps>) {
  render(
    <camera.View
      isTorchOn={false}
      isZoomedIn={false}
      onError={jest.fn()}
      onReady={jest.fn()}
      ref={null}
      {...props}
    />,
  );
  return screen.UNSAFE_getByType(CameraView);
}

test('takePhoto returns the URI of the captured picture', async () => {
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///photo.jpg', width: 3024, height: 4032, format: 'jpg' });
  const ref = createRef<CameraHandle>();
  renderCamera({ ref });

  expect(await ref.current?.takePhoto()).toBe('file:///photo.jpg');
});

test('isTorchOn enables the torch', () => {
  expect(renderCamera({ isTorchOn: true }).props.enableTorch).toBe(true);
});

test('isZoomedIn magnifies the preview', () => {
  expect(renderCamera({ isZoomedIn: true }).props.zoom).toBeGreaterThan(0);
});

test('a mount error reaches onError', () => {
  const onError = jest.fn();

  fireEvent(renderCamera({ onError }), 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});
