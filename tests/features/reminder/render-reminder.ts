import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@dev/fakes/device';
import { renderVerdict } from '@tests/features/verdict/render-verdict';
import { advanceTime } from '@tests/support/render-app';
import { CACHE_WRITE_DELAY_MS, pressButton } from '@tests/support/steps';

/** Returns the timestamp of `time` (HH:mm) on the day of the canned scan. */
export function getTimeToday(time: string) {
  return `2027-01-12T${time}:00-05:00`;
}

export function listAlertTimes(device: FakeDevice) {
  return device.getState().scheduledNotifications.map(({ fireAt }) => fireAt);
}

export async function renderReminder(...options: Parameters<typeof renderVerdict>) {
  const app = await renderVerdict(...options);
  await pressButton(app.user, 'Set reminder');
  return app;
}

/** Saves a reminder with the default lead time, which returns to the verdict. */
export async function renderSavedReminder(...options: Parameters<typeof renderVerdict>) {
  const app = await renderReminder(...options);
  await pressButton(app.user, 'Save reminder');
  await screen.findByRole('summary');
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return app;
}
