import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@tests/support/render-app';
import { CACHE_WRITE_DELAY_MS, expireSession, openTab, signIn } from '@tests/support/steps';

it('stays signed in after a restart without a connection', async () => {
  const { user, device, restartApp } = await renderApp({ device: { token: null } });
  await signIn(user);

  await restartApp(() => device.setState({ isOnline: false }));

  expect(await screen.findByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
});

it('ignores a keychain token that outlived an uninstall', async () => {
  const { device, restartApp } = await renderApp();

  await restartApp(() => device.setState({ storedItems: {} }));

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

it('opens Sign-in if the keychain cannot be read', async () => {
  await renderApp({
    arrange: ({ services }) =>
      jest
        .spyOn(services.tokenStorage, 'getToken')
        .mockRejectedValue(new Error('Decryption failed')),
  });

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

it('returns to Sign-in when the server rejects the token', async () => {
  const { api, device } = await renderApp();

  await expireSession(api, device);

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect(device.getState().token).toBeNull();
});

it('stays signed in while the server fails', async () => {
  await renderApp({ arrange: ({ api }) => api.failRequests('*') });

  expect(await screen.findByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
});

it('leaves no server data in storage after the session ends', async () => {
  const { api, device } = await renderApp({
    arrange: ({ account }) => account.addScan({ address: '7 Mill Lane' }),
  });

  await expireSession(api, device);
  await advanceTime(CACHE_WRITE_DELAY_MS);

  expect(JSON.stringify(device.getState().storedItems)).not.toContain('7 Mill Lane');
});

it('shows the next account none of the previous account’s cached scans', async () => {
  const { user, api, device } = await renderApp({
    arrange: ({ account }) => account.addScan({ address: '7 Mill Lane' }),
  });
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await expireSession(api, device);
  api.dropRequests('GET /scans');

  await signIn(user, 'other@example.com');
  await openTab(user, 'History');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('7 Mill Lane')).toBeNull();
});

it('keeps a new session when a late response rejects the previous token', async () => {
  const { user, api, device } = await renderApp();
  const removeDelay = api.delayRequests('GET /usage', 20_000);
  await expireSession(api, device);
  removeDelay();
  await signIn(user);

  await advanceTime(20_000);

  expect(screen.getByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
});
