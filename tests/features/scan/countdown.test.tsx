import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/steps';

it('re-renders the countdown but not the camera screen on a tick', async () => {
  const { user, services } = await renderApp({
    arrange: (environment) => jest.spyOn(environment.services.camera, 'View'),
  });
  await pressButton(user, 'Scan sign');
  await pressButton(user, 'Set reminder');
  await pressButton(user, 'Save reminder');
  await pressButton(user, 'Done');
  await screen.findByText(/2 h left/);
  jest.mocked(services.camera.View).mockClear();

  await advanceTime(60_000);

  expect(screen.getByText(/1 h 59 m left/)).toBeOnTheScreen();
  expect(services.camera.View).not.toHaveBeenCalled();
});
