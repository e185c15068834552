import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { openTab, pressButton, returnToForeground } from '@tests/support/steps';

describe('permission', () => {
  it('explains the camera before it prompts', async () => {
    const { device } = await renderApp({ device: { cameraPermission: 'undetermined' } });

    expect(await screen.findByText(/uses your camera to read parking signs/)).toBeOnTheScreen();
    expect(device.getState().cameraPermission).toBe('undetermined');
  });

  it('starts the preview once the user allows the camera', async () => {
    const { user } = await renderApp({ device: { cameraPermission: 'undetermined' } });

    await pressButton(user, 'Continue');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  it('leads to Settings when the camera is denied', async () => {
    const { user, device } = await renderApp({ device: { cameraPermission: 'denied' } });

    await pressButton(user, 'Open Settings');

    expect(device.getState().openedLinks).toEqual([{ target: 'appSettings' }]);
  });

  it('starts the preview after the camera is allowed in Settings', async () => {
    const { device } = await renderApp({ device: { cameraPermission: 'denied' } });
    await screen.findByText('Camera access is off');

    device.setState({ cameraPermission: 'granted' });
    await returnToForeground(device);

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  it('shows the disclaimer', async () => {
    await renderApp();

    expect(await screen.findByText(/Check the signs yourself/)).toBeOnTheScreen();
  });

  it('turns on the torch', async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole('switch', { name: 'Torch' }));

    expect(screen.getByTestId('camera-torch')).toBeOnTheScreen();
  });

  it('zooms in', async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole('switch', { name: 'Zoom' }));

    expect(screen.getByTestId('camera-zoomed-in')).toBeOnTheScreen();
  });

  it('releases the camera on another tab', async () => {
    const { user } = await renderApp();
    await screen.findByTestId('camera-view');

    await openTab(user, 'History');

    expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
  });

  it('has the torch off on return from another tab', async () => {
    const { user } = await renderApp();
    await user.press(await screen.findByRole('switch', { name: 'Torch' }));

    await openTab(user, 'History');
    await openTab(user, 'Scan');

    expect(screen.getByRole('switch', { name: 'Torch' })).not.toBeChecked();
  });

  it('retries a camera that did not start', async () => {
    const { user, device } = await renderApp({ device: { isCameraAvailable: false } });
    await screen.findByText('The camera didn’t start');

    device.setState({ isCameraAvailable: true });
    await pressButton(user, 'Try again');

    expect(await screen.findByRole('button', { name: 'Scan sign' })).toBeEnabled();
  });

  it('reports a photo that could not be saved', async () => {
    const { user, services } = await renderApp();
    jest.spyOn(services.photoFiles, 'savePhoto').mockRejectedValue(new Error('Disk is full'));

    await pressButton(user, 'Scan sign');

    expect(await screen.findByText('We couldn’t take the photo. Try again.')).toBeOnTheScreen();
  });
});
