import { screen } from '@testing-library/react-native';

import { Palettes } from '@/constants/design';
import { TEST_EMAIL } from '@dev/test-login';
import { deleteAccount, signOut } from '@tests/features/account/account-steps';
import { advanceTime, renderApp } from '@tests/support/render-app';
import {
  countRequests,
  openTab,
  pressButton,
  selectOption,
  setOnline,
  signIn,
} from '@tests/support/steps';

const STORE_LINK = { target: 'storeSubscriptions', store: 'app_store' };

async function renderAccount(subscriptionStatus?: string) {
  const app = await renderApp({
    arrange: ({ account }) =>
      subscriptionStatus && account.setSubscriptionStatus(subscriptionStatus),
  });
  await openTab(app.user, 'Account');
  return app;
}

describe('subscription', () => {
  it('shows the e-mail address and the free tier', async () => {
    await renderAccount();

    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
    expect(screen.getByText('Free')).toBeOnTheScreen();
  });

  it('offers a free user the Paywall', async () => {
    const { user } = await renderAccount();

    await pressButton(user, /Upgrade to Premium/);

    expect(screen.getByText('Curbsight Premium')).toBeOnTheScreen();
  });

  it('shows the premium tier and the renewal date', async () => {
    await renderAccount('active');

    expect(screen.getByText('Premium')).toBeOnTheScreen();
    expect(screen.getByText(/^Renews \d+ January 2028$/)).toBeOnTheScreen();
  });

  it('is canceled in the store that bills', async () => {
    const { user, device } = await renderAccount('active');

    await pressButton(user, /Cancel subscription/);

    expect(device.getState().openedLinks).toEqual([STORE_LINK]);
  });

  it('can be renewed once it is canceled', async () => {
    await renderAccount('canceled');

    expect(screen.getByRole('button', { name: /Renew subscription/ })).toBeOnTheScreen();
  });

  it('leads to the store after a failed payment', async () => {
    const { user, device } = await renderAccount('past_due');

    await pressButton(user, 'Update');

    expect(device.getState().openedLinks).toEqual([STORE_LINK]);
  });

  it('says when it did not load', async () => {
    const { user } = await renderApp({ arrange: ({ api }) => api.failRequests('GET /me') });

    await openTab(user, 'Account');

    expect(await screen.findByText('Your plan didn’t load')).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it.each([
    ['Light', Palettes.light.text],
    ['Dark', Palettes.dark.text],
  ])('keeps the %s theme after a restart', async (option, color) => {
    const { user, restartApp } = await renderAccount();
    await selectOption(user, option);

    await restartApp();
    await openTab(user, 'Account');

    expect(screen.getByText(TEST_EMAIL)).toHaveStyle({ color });
  });
});

describe('signing out', () => {
  it('revokes the token on the server', async () => {
    const { user, api } = await renderApp();

    await signOut(user);

    expect(api.accountsByToken.size).toBe(0);
  });

  it('revokes the token once the connection returns', async () => {
    const { user, api, device } = await renderApp({ device: { isOnline: false } });
    await signOut(user);

    await setOnline(device, true);
    await advanceTime(30_000);

    expect(api.accountsByToken.size).toBe(0);
  });

  it('works offline', async () => {
    const { user, device } = await renderApp({ device: { isOnline: false } });

    await signOut(user);

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
    expect(device.getState().token).toBeNull();
  });
});

describe('deleting the account', () => {
  it('signs out, and the same address then starts an empty account', async () => {
    const { user } = await renderApp({ arrange: ({ account }) => account.addScan() });

    await deleteAccount(user);
    await signIn(user);
    await openTab(user, 'History');

    expect(await screen.findByText('No scans yet — snap a sign to start')).toBeOnTheScreen();
  });

  it('needs the word DELETE', async () => {
    const { user, api } = await renderApp();

    await deleteAccount(user, 'DELET');

    expect(countRequests(api, 'DELETE /me')).toBe(0);
  });

  it('accepts the word as a keyboard suggests it', async () => {
    const { user, api } = await renderApp();

    await deleteAccount(user, 'Delete ');

    expect(countRequests(api, 'DELETE /me')).toBe(1);
  });

  it('keeps the user signed in if the request fails', async () => {
    const { user, device } = await renderApp();
    await setOnline(device, false);

    await deleteAccount(user);

    expect(await screen.findByText('Account not deleted. Offline, try again')).toBeOnTheScreen();
    expect(device.getState().token).not.toBeNull();
  });

  it('leaves no pending photo or e-mail address on the phone', async () => {
    const { user, api, device, restartApp } = await renderApp();
    api.dropRequests('POST /scans');
    await pressButton(user, 'Scan sign');
    await restartApp();
    await screen.findByText('1 pending');

    await deleteAccount(user);

    expect(device.getState().photoUris).toEqual({});
    expect(JSON.stringify(device.getState().storedItems)).not.toContain(TEST_EMAIL);
  });

  it('leads a subscriber to the store, since billing does not stop', async () => {
    const { user, device } = await renderAccount('active');
    await pressButton(user, 'Delete account');

    await pressButton(user, 'Manage');

    expect(screen.getByText('Billing won’t stop')).toBeOnTheScreen();
    expect(device.getState().openedLinks).toEqual([STORE_LINK]);
  });
});
