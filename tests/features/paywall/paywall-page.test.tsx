import { screen } from '@testing-library/react-native';

import { signOut } from '@tests/features/account/account-steps';
import { renderApp } from '@tests/support/render-app';
import {
  countRequests,
  pressButton,
  returnToForeground,
  selectOption,
  signIn,
} from '@tests/support/steps';

const VERIFY_ROUTE = 'POST /subscription/verify';
const PREMIUM_TITLE = 'You’re on Premium';

async function renderPaywall(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton(app.user, /of 3 left/);
  return app;
}

describe('offer', () => {
  it('shows both plans with the prices from the store', async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { name: /Yearly/ })).toHaveTextContent(
      /Save 50%.*\$23\.99 a year · \$2\.00 a month/,
    );
    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$3\.99 a month/);
  });

  it('says that it opened because no scans are left', async () => {
    await renderPaywall({ arrange: ({ account }) => (account.usedScanCount = 3) });

    expect(screen.getByText(/You’ve used today’s 3 free scans/)).toBeOnTheScreen();
  });

  it('has nothing to buy while the store is unavailable', async () => {
    await renderPaywall({ device: { isStoreAvailable: false } });

    expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
  });

  it('loads the plans on a retry', async () => {
    const { user, device } = await renderPaywall({ device: { isStoreAvailable: false } });
    await screen.findByText('The store isn’t available');
    device.setState({ isStoreAvailable: true });

    await pressButton(user, 'Try again');

    expect(await screen.findByRole('button', { name: /Buy yearly/ })).toBeOnTheScreen();
  });
});

describe('legal links', () => {
  const legalUrls = { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' };

  it.each([
    ['Terms of Use', legalUrls.terms],
    ['Privacy Policy', legalUrls.privacy],
  ])('opens the %s at its configured address', async (name, url) => {
    const { user, device } = await renderPaywall({
      arrange: ({ services }) => (services.legalUrls = legalUrls),
    });

    await user.press(await screen.findByRole('link', { name }));

    expect(device.getState().openedLinks).toEqual([{ target: 'webPage', url }]);
  });

  it('omits a link whose address is empty', async () => {
    await renderPaywall({
      arrange: ({ services }) => (services.legalUrls = { ...legalUrls, terms: '' }),
    });

    expect(await screen.findByRole('link')).toHaveTextContent('Privacy Policy');
  });
});

describe('buying', () => {
  it('subscribes to the selected plan', async () => {
    const { user, account } = await renderPaywall();
    await selectOption(user, /Monthly/);

    await pressButton(user, 'Buy monthly · $3.99');

    expect(await screen.findByText(PREMIUM_TITLE)).toBeOnTheScreen();
    expect(account.subscription).toMatchObject({ plan: 'monthly' });
  });

  it('removes the scan limit', async () => {
    const { user } = await renderPaywall();

    await pressButton(user, /Buy yearly/);
    await pressButton(user, 'Continue');

    expect(await screen.findByText('Unlimited')).toBeOnTheScreen();
  });

  it.each([
    ['canceled', 'Purchase canceled. You weren’t charged.'],
    ['failed', 'The purchase didn’t go through. Try again.'],
  ])('reports a %s purchase and verifies nothing', async (purchaseStatus, expectedMessage) => {
    const { user, api } = await renderPaywall({ device: { purchaseStatus } });

    await pressButton(user, /Buy yearly/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(countRequests(api, VERIFY_ROUTE)).toBe(0);
  });

  it.each([
    ['invalid_receipt', 'The store didn’t confirm this purchase'],
    ['receipt_in_use', 'This subscription belongs to another Curbsight account'],
  ])('reports %s and does not retry', async (code, expectedMessage) => {
    const { user, api, device } = await renderPaywall();
    api.failRequests(VERIFY_ROUTE, code);
    await pressButton(user, /Buy yearly/);
    await screen.findByText(expectedMessage);

    await returnToForeground(device);

    expect(countRequests(api, VERIFY_ROUTE)).toBe(1);
  });
});

describe('a purchase that is paid but not verified', () => {
  async function buyWhileVerificationFails() {
    const app = await renderPaywall();
    const restoreRoute = app.api.failRequests(VERIFY_ROUTE, 'store_unavailable');
    await pressButton(app.user, /Buy yearly/);
    await screen.findByText('Confirming your purchase');
    restoreRoute();
    return app;
  }

  it('cannot be bought again', async () => {
    await buyWhileVerificationFails();

    expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
  });

  it('is verified on request', async () => {
    const { user } = await buyWhileVerificationFails();

    await pressButton(user, 'Check again');

    expect(await screen.findByText(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  it('is verified after a restart', async () => {
    const { restartApp } = await buyWhileVerificationFails();

    await restartApp();

    expect(await screen.findByText('Unlimited')).toBeOnTheScreen();
  });

  it('is not credited to the next account on the phone', async () => {
    const { user, api } = await buyWhileVerificationFails();
    await pressButton(user, 'Close');
    await signOut(user);

    await signIn(user, 'other@example.com');

    expect(api.getAccount('other@example.com').subscription).toBeNull();
  });
});

describe('restoring', () => {
  it('activates the subscription of the store account', async () => {
    const ownedPurchase = { store: 'app_store', receipt: 'fake:yearly:active:1' };
    const { user } = await renderPaywall({ device: { ownedPurchase } });

    await pressButton(user, 'Restore purchases');

    expect(await screen.findByText(PREMIUM_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['no purchase', null],
    ['an expired purchase', { store: 'app_store', receipt: 'fake:yearly:expired:1' }],
  ])('finds no subscription for %s', async (_, ownedPurchase) => {
    const { user } = await renderPaywall({ device: { ownedPurchase } });

    await pressButton(user, 'Restore purchases');

    expect(await screen.findByText('No active subscription found')).toBeOnTheScreen();
  });
});
