import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@tests/support/render-app';
import {
  CACHE_WRITE_DELAY_MS,
  countRequests,
  openTab,
  pressButton,
  returnToForeground,
} from '@tests/support/steps';

const BUY_BUTTON = /^Buy/;

async function renderWithUsedScans(usedScanCount: number) {
  const app = await renderApp({
    arrange: ({ account }) => {
      account.usedScanCount = usedScanCount;
    },
  });
  await screen.findByText(`${3 - usedScanCount} of 3 left`);
  return app;
}

/** Another device uses the last scan while this one still shows "1 of 3 left". */
async function renderRefusedScan() {
  const app = await renderWithUsedScans(2);
  app.account.usedScanCount = 3;
  await pressButton(app.user, 'Scan sign');
  return app;
}

it('shows the server’s count after a scan', async () => {
  const { user, account } = await renderWithUsedScans(0);
  account.usedScanCount = 1;

  await pressButton(user, 'Scan sign');
  await pressButton(user, 'Done');

  expect(await screen.findByText('1 of 3 left')).toBeOnTheScreen();
});

it('shows Unlimited to a premium user', async () => {
  await renderApp({ arrange: ({ account }) => account.setSubscriptionStatus('active') });

  expect(await screen.findByText('Unlimited')).toBeOnTheScreen();
});

it('opens the Paywall without an upload after three scans', async () => {
  const { user, api } = await renderWithUsedScans(3);

  await pressButton(user, 'Scan sign');

  expect(await screen.findByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
  expect(countRequests(api, 'POST /scans')).toBe(0);
});

it('completes a premium user’s fourth scan of the day', async () => {
  const { user } = await renderApp({
    arrange: ({ account }) => {
      account.setSubscriptionStatus('active');
      account.usedScanCount = 3;
    },
  });

  await pressButton(user, 'Scan sign');

  expect(await screen.findByText('YES WITH LIMITS')).toBeOnTheScreen();
});

it('shows the cached count after an offline restart', async () => {
  const { device, restartApp } = await renderWithUsedScans(1);
  await advanceTime(CACHE_WRITE_DELAY_MS);

  await restartApp(() => device.setState({ isOnline: false }));

  expect(await screen.findByText('2 of 3 left')).toBeOnTheScreen();
});

it('does not block a scan with yesterday’s cached count', async () => {
  const { user, device, restartApp } = await renderWithUsedScans(3);
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await restartApp(() => {
    device.setState({ isOnline: false });
    device.setNow('2027-01-13T08:00:00-05:00');
  });

  await pressButton(user, 'Scan sign');

  expect(await screen.findByRole('button', { name: 'Keep and send later' })).toBeOnTheScreen();
});

describe('an upload that the server refuses for the quota', () => {
  it('opens the Paywall', async () => {
    await renderRefusedScan();

    expect(await screen.findByRole('button', { name: BUY_BUTTON })).toBeOnTheScreen();
  });

  it('stays in History with the reason', async () => {
    const { user } = await renderRefusedScan();

    await pressButton(user, 'Close');
    await pressButton(user, 'Keep and send later');
    await openTab(user, 'History');

    expect(await screen.findByRole('button', { name: /Daily limit reached/ })).toBeOnTheScreen();
  });

  it('is resent after an upgrade', async () => {
    const { user, account, device } = await renderRefusedScan();
    await pressButton(user, 'Close');

    account.setSubscriptionStatus('active');
    await returnToForeground(device);

    expect(await screen.findByText('YES WITH LIMITS')).toBeOnTheScreen();
  });

  it('is not resent automatically after the quota resets', async () => {
    const { user, account, device } = await renderRefusedScan();
    await pressButton(user, 'Close');

    account.usedScanCount = 0;
    await returnToForeground(device);
    await advanceTime(60_000);

    expect(account.usedScanCount).toBe(0);
  });

  it('can be sent by the user once a scan is free', async () => {
    const { user, account, device } = await renderRefusedScan();
    await pressButton(user, 'Close');
    account.usedScanCount = 0;
    await returnToForeground(device);

    await pressButton(user, 'Send now');

    expect(await screen.findByText('YES WITH LIMITS')).toBeOnTheScreen();
  });
});
