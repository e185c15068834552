import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { openTab, pressButton } from '@tests/support/steps';

it('hides the splash screen once the first screen is ready', async () => {
  const { device } = await renderApp();

  await screen.findByRole('button', { name: 'Scan sign' });

  expect(device.getState().isSplashScreenVisible).toBe(false);
});

describe('a render error', () => {
  const renderError = new Error('uses24HourClock failed');

  async function renderCrashedApp() {
    const app = await renderApp({ arrange: ({ account }) => account.addScan() });
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const clockSetting = jest
      .spyOn(app.services.locale, 'uses24HourClock')
      .mockImplementation(() => {
        throw renderError;
      });
    await openTab(app.user, 'History');
    await screen.findByText('Curbsight hit a problem');
    clockSetting.mockRestore();
    consoleError.mockRestore();
    return app;
  }

  it('is reported', async () => {
    const { device } = await renderCrashedApp();

    expect(device.getState().reportedErrors).toEqual([renderError]);
  });

  it('can be left with Restart', async () => {
    const { user } = await renderCrashedApp();

    await pressButton(user, 'Restart');

    expect(await screen.findByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
  });
});
