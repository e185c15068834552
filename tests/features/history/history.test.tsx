import { act, screen } from '@testing-library/react-native';

import { buildReading } from '@dev/in-memory-api/builders';
import { getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';
import { renderHistory } from '@tests/features/history/render-history';
import { ONE_ARROW_READING } from '@tests/features/verdict/render-verdict';
import { advanceTime, renderApp } from '@tests/support/render-app';
import {
  CACHE_WRITE_DELAY_MS,
  openTab,
  pressButton,
  returnToForeground,
} from '@tests/support/steps';

const EMPTY_MESSAGE = 'No scans yet — snap a sign to start';

describe('entries', () => {
  it('shows the empty message for a new account', async () => {
    await renderHistory([]);

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the verdict, the address and the time', async () => {
    await renderHistory([{ address: '7 Mill Lane', takenAt: getCannedTime(14) }]);

    expect(screen.getByRole('button', { name: /7 Mill Lane/ })).toHaveTextContent(
      /YES WITH LIMITS.*7 Mill Lane.*14:00/,
    );
  });

  it('groups scans by day, newest first', async () => {
    await renderHistory([
      { address: '1 Mill Lane', takenAt: getCannedTime(9, -2) },
      { address: '2 Mill Lane', takenAt: getCannedTime(23, -1) },
      { address: '3 Mill Lane', takenAt: getCannedTime(8) },
      { address: '4 Mill Lane', takenAt: getCannedTime(14) },
    ]);

    const texts = screen.getAllByText(/Mill Lane|Today|Yesterday|January/);

    expect(texts.map((text) => text.props.children)).toEqual([
      'Today',
      '4 Mill Lane',
      '3 Mill Lane',
      'Yesterday',
      '2 Mill Lane',
      'Sunday 10 January',
      '1 Mill Lane',
    ]);
  });

  it('omits a free scan from eight days ago', async () => {
    await renderHistory([{ takenAt: getCannedTime(15, -8) }]);

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('shows the coordinates of a scan without an address', async () => {
    await renderHistory([{ address: null, lat: 40.5, lng: -73.25 }]);

    expect(screen.getByText('40.50000, -73.25000')).toBeOnTheScreen();
  });

  it('flags an uncertain verdict', async () => {
    await renderHistory([{ isLowConfidence: true }]);

    expect(screen.getByText('15:00 · Sign unclear')).toBeOnTheScreen();
  });

  it('names the side of a YES that covers only one side', async () => {
    await renderHistory([ONE_ARROW_READING]);

    expect(screen.getByText('15:00 · Left of the pole')).toBeOnTheScreen();
  });

  it('marks a scan that is still being read', async () => {
    await renderHistory([buildReading({ status: 'analyzing' })]);

    expect(screen.getByText('READING')).toBeOnTheScreen();
  });

  it('shows a new scan with its reminder time', async () => {
    const { user } = await renderHistory([]);
    await pressButton(user, 'Scan a sign');
    await pressButton(user, 'Scan sign');
    await pressButton(user, 'Set reminder');
    await pressButton(user, 'Save reminder');
    await pressButton(user, 'Done');

    await openTab(user, 'History');

    expect(await screen.findByText('Reminder 16:45')).toBeOnTheScreen();
  });

  it('opens the retake tips for a failed scan', async () => {
    const { user } = await renderHistory([READINGS.noSign]);

    await pressButton(user, /NOT READ/);

    expect(await screen.findByText('We couldn’t read the sign')).toBeOnTheScreen();
  });
});

describe('retention notice', () => {
  it('leads a free user to the Paywall', async () => {
    const { user } = await renderHistory([{}]);

    await pressButton(user, /Scans are kept for 7 days/);

    expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
  });

  it('is hidden from a premium user', async () => {
    const { account, device } = await renderHistory([{}]);

    account.setSubscriptionStatus('active');
    await returnToForeground(device);

    expect(screen.queryByText('Scans are kept for 7 days')).toBeNull();
  });
});

describe('loading', () => {
  it('shows a skeleton until the first page arrives', async () => {
    const { user } = await renderApp({
      arrange: ({ api }) => api.delayRequests('GET /scans', 5000),
    });

    await openTab(user, 'History');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from a server error on request', async () => {
    const { user, api, restartApp } = await renderApp();
    const endFailure = api.failRequests('GET /scans');
    await restartApp();
    await openTab(user, 'History');
    await screen.findByText('Something went wrong');

    endFailure();
    await pressButton(user, 'Try again');

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('loads new scans on pull to refresh', async () => {
    const { account } = await renderHistory([{}]);
    account.addScan({ address: '7 Mill Lane' });

    await act(async () => screen.getByLabelText('Scans').props.refreshControl.props.onRefresh());

    expect(await screen.findByText('7 Mill Lane')).toBeOnTheScreen();
  });

  it('keeps the list when a refresh fails', async () => {
    const { api, device } = await renderHistory([{ address: '7 Mill Lane' }]);

    api.failRequests('GET /scans');
    await returnToForeground(device);

    expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
    expect(screen.getByText('7 Mill Lane')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function renderOfflineRestart() {
    const app = await renderApp({
      arrange: ({ account }) => account.addScan({ address: '7 Mill Lane' }),
    });
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await app.restartApp(() => app.device.setState({ isOnline: false }));
    return app;
  }

  it('shows the saved scans with a notice', async () => {
    const { user } = await renderOfflineRestart();

    await openTab(user, 'History');

    expect(await screen.findByText('7 Mill Lane')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('still has the saved scans after a second offline restart', async () => {
    const { user, restartApp } = await renderOfflineRestart();
    await advanceTime(CACHE_WRITE_DELAY_MS);

    await restartApp();
    await openTab(user, 'History');

    expect(await screen.findByText('7 Mill Lane')).toBeOnTheScreen();
  });

  it('hides a saved scan that has expired since', async () => {
    const { user, device } = await renderOfflineRestart();
    device.setNow(getCannedTime(15, 8));

    await openTab(user, 'History');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText('7 Mill Lane')).toBeNull();
  });
});
