import { act, screen } from '@testing-library/react-native';

import { getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';
import { renderReminder } from '@tests/features/reminder/render-reminder';
import { renderVerdict } from '@tests/features/verdict/render-verdict';
import { advanceTime, renderApp } from '@tests/support/render-app';
import {
  CACHE_WRITE_DELAY_MS,
  openTab,
  pressButton,
  selectOption,
  setClock,
  setOnline,
} from '@tests/support/steps';

const TRIAL_ENDED_TEXT = 'Your 30-day car finder trial has ended.';

async function renderFindCar(scans = [{}], device = {}) {
  const app = await renderApp({
    device,
    arrange: ({ account }) => scans.forEach((scan) => account.addScan(scan)),
  });
  await openTab(app.user, 'Find Car');
  return app;
}

describe('a saved spot', () => {
  it('shows the map, the address and the time parked', async () => {
    const { device } = await renderFindCar();

    await setClock(device, '2027-01-12T15:18:00-05:00');

    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
    expect(screen.getByText('Parked at 15:00 · 18 min ago')).toBeOnTheScreen();
  });

  it('shows the coordinates if there is no address', async () => {
    await renderFindCar([{ address: null }]);

    expect(screen.getByText('40.68890, -73.97630')).toBeOnTheScreen();
  });

  it('updates the distance as the user walks', async () => {
    const { device } = await renderFindCar();
    await screen.findByLabelText('320 m away');

    await act(async () => device.setState({ position: { latitude: 40.688, longitude: -73.9763 } }));

    expect(screen.getByLabelText('100 m away')).toBeOnTheScreen();
  });

  it('opens walking directions', async () => {
    const { user, device } = await renderFindCar();

    await pressButton(user, 'Walk there');

    expect(device.getState().openedLinks).toEqual([
      { target: 'walkingDirections', destination: { latitude: 40.6889, longitude: -73.9763 } },
    ]);
  });

  it('says when no maps app opens', async () => {
    const { user, services } = await renderFindCar();
    jest.spyOn(services.links, 'openWalkingDirections').mockRejectedValue(new Error('No handler'));

    await pressButton(user, 'Walk there');

    expect(screen.getByText('No maps app could open the directions')).toBeOnTheScreen();
  });

  it('opens its verdict', async () => {
    const { user } = await renderFindCar();

    await pressButton(user, /418 Alder Street/);

    expect(await screen.findByRole('summary')).toHaveTextContent(/Park until 17:00/);
  });

  it('works in a build without a map', async () => {
    await renderFindCar([{}], { isMapAvailable: false });

    expect(screen.getByRole('button', { name: 'Walk there' })).toBeOnTheScreen();
  });

  it('asks for the location that the distance needs', async () => {
    const { user } = await renderFindCar([{}], { locationPermission: 'undetermined' });

    await pressButton(user, 'Show distance');

    expect(await screen.findByLabelText('320 m away')).toBeOnTheScreen();
  });

  it('shows after an offline restart, even if the tab was never opened', async () => {
    const { user, device, restartApp } = await renderVerdict();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await restartApp(() => device.setState({ isOnline: false }));

    await openTab(user, 'Find Car');

    expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
    expect(screen.getByLabelText('17:00 move by')).toBeOnTheScreen();
  });

  it('says that a newer scan had no location', async () => {
    await renderFindCar([{ takenAt: getCannedTime(9) }, { lat: null, lng: null }]);

    expect(screen.getByText(/A newer scan had no location/)).toBeOnTheScreen();
  });

  it('says that a newer scan is pending', async () => {
    const { user, device, restartApp } = await renderFindCar([{ takenAt: getCannedTime(9) }]);
    await setOnline(device, false);
    await openTab(user, 'Scan');
    await pressButton(user, 'Scan sign');
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await restartApp();

    await openTab(user, 'Find Car');

    expect(screen.getByText(/A newer scan is still pending/)).toBeOnTheScreen();
  });

  it('repeats the warning about an unclear sign', async () => {
    await renderFindCar([{ isLowConfidence: true }]);

    expect(await screen.findByText('Sign unclear — check it yourself')).toBeOnTheScreen();
  });
});

describe('the deadline', () => {
  it('is that of the stricter side until the user chooses one', async () => {
    await renderFindCar([READINGS.twoSides]);

    expect(await screen.findByLabelText('NO no stopping')).toBeOnTheScreen();
  });

  it('is that of the chosen side, also after a restart', async () => {
    const { user, restartApp } = await renderVerdict(READINGS.twoSides);
    await selectOption(user, /Right/);
    await restartApp();

    await openTab(user, 'Find Car');

    expect(await screen.findByLabelText('16:00 move by')).toBeOnTheScreen();
  });

  it('is the time paid at a meter', async () => {
    const { user } = await renderReminder(READINGS.meter);
    await selectOption(user, '2 hours');
    await pressButton(user, 'Save reminder');
    await pressButton(user, 'Done');

    await openTab(user, 'Find Car');

    expect(screen.getByLabelText('17:00 move by')).toBeOnTheScreen();
  });
});

describe('without a spot', () => {
  it('reports no saved spot after a scan with location denied', async () => {
    const { user } = await renderVerdict(READINGS.twoHourLimit, {
      device: { locationPermission: 'denied' },
    });
    await pressButton(user, 'Done');

    await openTab(user, 'Find Car');

    expect(screen.getByText('No saved spot')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
  });

  it('leads a new user to Scan', async () => {
    const { user } = await renderFindCar([]);

    await pressButton(user, 'Scan a sign');

    expect(screen.getByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    const { user } = await renderApp({
      arrange: ({ api }) => api.delayRequests('GET /spot', 5000),
    });

    await openTab(user, 'Find Car');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('says that the phone is offline if nothing is cached', async () => {
    await renderFindCar([{}], { isOnline: false });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('the trial', () => {
  it('shows the days left', async () => {
    await renderFindCar([{ takenAt: getCannedTime(15, -3) }]);

    expect(screen.getByText('Trial: 27 days left')).toBeOnTheScreen();
  });

  it('ends in the Paywall', async () => {
    const { device } = await renderFindCar([{ expiresAt: null }]);

    await setClock(device, getCannedTime(15, 30));

    expect(await screen.findByText(TRIAL_ENDED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('418 Alder Street')).toBeNull();
  });

  it('also ends offline', async () => {
    const { device } = await renderFindCar();
    await setOnline(device, false);

    await setClock(device, getCannedTime(15, 30));

    expect(await screen.findByText(TRIAL_ENDED_TEXT)).toBeOnTheScreen();
  });

  it('is replaced by the spot after an upgrade', async () => {
    const { user, device } = await renderFindCar();
    await setClock(device, getCannedTime(15, 30));

    await pressButton(user, /Buy yearly/);

    expect(await screen.findByRole('button', { name: 'Walk there' })).toBeOnTheScreen();
    expect(screen.queryByText(/Trial/)).toBeNull();
  });
});
