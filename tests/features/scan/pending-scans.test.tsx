import { screen } from '@testing-library/react-native';

import { READINGS } from '@dev/in-memory-api/readings';
import { ONE_ARROW_READING } from '@tests/features/verdict/render-verdict';
import { advanceTime, renderApp } from '@tests/support/render-app';
import {
  countRequests,
  expireSession,
  openTab,
  pressButton,
  returnToForeground,
  setOnline,
  signIn,
} from '@tests/support/steps';

const ANNOUNCEMENT = '418 Alder Street: YES WITH LIMITS';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

async function keepScan({ user }: RenderedApp) {
  await pressButton(user, 'Scan sign');
  await pressButton(user, 'Keep and send later');
}

async function renderScanKeptOffline() {
  const app = await renderApp({ device: { isOnline: false } });
  await keepScan(app);
  return app;
}

/** The phone stays online throughout, so the end of the outage causes no connectivity event. */
async function renderScanKeptDuringOutage() {
  const app = await renderApp();
  const endOutage = app.api.dropRequests('POST /scans');
  await keepScan(app);
  endOutage();
  return app;
}

describe('a scan without a connection', () => {
  it('is counted as pending', async () => {
    await renderScanKeptOffline();

    expect(screen.getByText('1 pending')).toBeOnTheScreen();
  });

  it('is listed in History', async () => {
    const { user } = await renderScanKeptOffline();

    await pressButton(user, '1 pending');

    expect(await screen.findByText(/Sends when online/)).toBeOnTheScreen();
  });

  it('can be discarded with its photo', async () => {
    const { user, device } = await renderApp({ device: { isOnline: false } });

    await pressButton(user, 'Scan sign');
    await pressButton(user, 'Discard');

    expect(screen.queryByText('1 pending')).toBeNull();
    expect(device.getState().photoUris).toEqual({});
  });

  it('opens its verdict if the connection returns while the user waits', async () => {
    const { user, device } = await renderApp({ device: { isOnline: false } });
    await pressButton(user, 'Scan sign');
    await screen.findByText('You’re offline');

    await setOnline(device, true);

    expect(await screen.findByText(/Park until 17:00/)).toBeOnTheScreen();
  });
});

describe('resending', () => {
  it('delivers the verdict on reconnect and uses one scan', async () => {
    const { device } = await renderScanKeptOffline();

    await setOnline(device, true);

    expect(await screen.findByText(ANNOUNCEMENT)).toBeOnTheScreen();
    expect(await screen.findByText('2 of 3 left')).toBeOnTheScreen();
  });

  it('happens on foreground', async () => {
    const { device } = await renderScanKeptDuringOutage();

    await returnToForeground(device);

    expect(await screen.findByText(ANNOUNCEMENT)).toBeOnTheScreen();
  });

  it('happens at launch', async () => {
    const { restartApp } = await renderScanKeptDuringOutage();

    await restartApp();

    expect(await screen.findByText(ANNOUNCEMENT)).toBeOnTheScreen();
  });

  it('happens within a minute of the end of an outage', async () => {
    await renderScanKeptDuringOutage();

    await advanceTime(60_000);

    expect(await screen.findByText(ANNOUNCEMENT)).toBeOnTheScreen();
  });

  it('completes an upload that a restart interrupted', async () => {
    const { user, api, restartApp } = await renderApp();
    const removeDelay = api.delayRequests('POST /scans', 20_000);
    await pressButton(user, 'Scan sign');
    await screen.findByText('Reading the signs');

    await restartApp(removeDelay);

    expect(await screen.findByText(ANNOUNCEMENT)).toBeOnTheScreen();
  });

  it('keeps the time at which the photo was taken', async () => {
    const { device, account } = await renderScanKeptOffline();
    device.setNow('2027-01-12T16:30:00-05:00');

    await setOnline(device, true);
    await screen.findByRole('button', { name: 'View' });

    expect(account.scans).toMatchObject([{ takenAt: '2027-01-12T15:00:00-05:00' }]);
  });

  it('sends every pending scan', async () => {
    const app = await renderScanKeptOffline();
    await keepScan(app);

    await setOnline(app.device, true);

    expect(await screen.findByText('1 of 3 left')).toBeOnTheScreen();
  });

  it('sends one request when two triggers overlap', async () => {
    const { api, device } = await renderScanKeptOffline();
    api.delayRequests('POST /scans', 5000);

    await setOnline(device, true);
    await returnToForeground(device);

    expect(countRequests(api, 'POST /scans')).toBe(1);
  });

  it('stops for a scan whose photo file is missing', async () => {
    const { user, device } = await renderScanKeptOffline();
    device.setState({ photoUris: {} });

    await setOnline(device, true);
    await openTab(user, 'History');

    expect(await screen.findByText(/Needs a new photo/)).toBeOnTheScreen();
  });
});

describe('the announcement', () => {
  it('opens the verdict', async () => {
    const { user, device } = await renderScanKeptOffline();
    await setOnline(device, true);

    await pressButton(user, 'View');

    expect(await screen.findByText(/Park until 17:00/)).toBeOnTheScreen();
  });

  it('gives the warning instead of an uncertain verdict', async () => {
    const { api, device } = await renderScanKeptOffline();
    api.nextReading = { ...READINGS.twoHourLimit, isLowConfidence: true };

    await setOnline(device, true);

    expect(
      await screen.findByText('418 Alder Street: Sign unclear — check it yourself'),
    ).toBeOnTheScreen();
  });

  it('does not say yes once the deadline has passed', async () => {
    const { device } = await renderScanKeptOffline();
    device.setNow('2027-01-12T17:30:00-05:00');

    await setOnline(device, true);

    expect(await screen.findByText('418 Alder Street: parking time has run out')).toBeOnTheScreen();
  });

  it('names the side of a YES that covers only one side', async () => {
    const { api, device } = await renderScanKeptOffline();
    api.nextReading = ONE_ARROW_READING;

    await setOnline(device, true);

    expect(await screen.findByText('418 Alder Street, left of the pole: YES')).toBeOnTheScreen();
  });

  it('does not say that time has run out before the extended deadline', async () => {
    const { api, device } = await renderScanKeptOffline();
    api.nextReading = READINGS.meter;
    device.setNow('2027-01-12T19:00:00-05:00');

    await setOnline(device, true);

    expect(await screen.findByText(ANNOUNCEMENT)).toBeOnTheScreen();
  });

  it('reports an unreadable photo', async () => {
    const { api, device } = await renderScanKeptOffline();
    api.nextReading = READINGS.noSign;

    await setOnline(device, true);

    expect(await screen.findByText('We couldn’t read your pending scan')).toBeOnTheScreen();
  });

  it('reports a refusal for the quota', async () => {
    const { account, device } = await renderScanKeptOffline();
    account.usedScanCount = 3;

    await setOnline(device, true);

    expect(
      await screen.findByText('Pending scan not sent. Daily limit reached.'),
    ).toBeOnTheScreen();
  });
});

describe('ownership', () => {
  it('hides a pending scan from the next account', async () => {
    const { user, api, device } = await renderScanKeptDuringOutage();
    await expireSession(api, device);
    api.dropRequests('POST /scans');

    await signIn(user, 'other@example.com');

    expect(screen.queryByText('1 pending')).toBeNull();
  });

  it('does not upload a pending scan for the next account', async () => {
    const { user, api, device } = await renderScanKeptDuringOutage();
    await expireSession(api, device);

    await signIn(user, 'other@example.com');
    await returnToForeground(device);

    expect(api.getAccount('other@example.com').scans).toEqual([]);
  });

  it('sends a pending scan when its owner signs in again', async () => {
    const { user, api, device } = await renderScanKeptDuringOutage();
    await expireSession(api, device);

    await signIn(user);

    expect(await screen.findByText(ANNOUNCEMENT)).toBeOnTheScreen();
  });
});
