import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { pressButton, returnToForeground } from '@tests/support/steps';

const FRAMING_HINT = 'Fit every sign on the pole in the frame';

it('prompts for location right after the camera is allowed', async () => {
  const { user, device } = await renderApp({
    device: { cameraPermission: 'undetermined', locationPermission: 'undetermined' },
  });

  await pressButton(user, 'Continue');
  await screen.findByText(FRAMING_HINT);

  expect(device.getState().locationPermission).toBe('granted');
});

it('offers the location prompt while it can still be shown', async () => {
  const { user } = await renderApp({ device: { locationPermission: 'undetermined' } });

  await pressButton(user, 'Allow location to save spots');

  expect(await screen.findByText(FRAMING_HINT)).toBeOnTheScreen();
});

it('leads to Settings when location is denied', async () => {
  const { user, device } = await renderApp({ device: { locationPermission: 'denied' } });

  await pressButton(user, /Location off/);

  expect(device.getState().openedLinks).toEqual([{ target: 'appSettings' }]);
});

it('removes the warning after location is allowed in Settings', async () => {
  const { device } = await renderApp({ device: { locationPermission: 'denied' } });
  await screen.findByText(/Location off/);

  device.setState({ locationPermission: 'granted' });
  await returnToForeground(device);

  expect(await screen.findByText(FRAMING_HINT)).toBeOnTheScreen();
});

it('says on the verdict that a scan without a GPS fix saved no spot', async () => {
  const { user } = await renderApp({ device: { position: null } });

  await pressButton(user, 'Scan sign');

  expect(await screen.findByText('Spot not saved')).toBeOnTheScreen();
});

it('uploads the coordinates and the address', async () => {
  const { user, account } = await renderApp({
    device: { position: { latitude: 40.5, longitude: -73.5 }, address: '7 Mill Lane' },
  });

  await pressButton(user, 'Scan sign');
  await screen.findByText('YES WITH LIMITS');

  expect(account.scans).toMatchObject([{ lat: 40.5, lng: -73.5, address: '7 Mill Lane' }]);
});

it('uploads the coordinates alone when no address is found', async () => {
  const { user, account } = await renderApp({
    device: { position: { latitude: 51.5, longitude: 0 }, address: null },
  });

  await pressButton(user, 'Scan sign');
  await screen.findByText('YES WITH LIMITS');

  expect(account.scans).toMatchObject([{ lat: 51.5, lng: 0, address: null }]);
});
