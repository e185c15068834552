import { screen } from '@testing-library/react-native';

import { buildReading, buildRule, buildSide } from '@dev/in-memory-api/builders';
import { getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';
import { renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/steps';

/** One sign, whose arrow points left. */
export const ONE_ARROW_READING = buildReading({
  rules: [buildRule({ side: 'left', activeNow: false, nextStart: getCannedTime(18) })],
  sides: [buildSide({ side: 'left', parkUntil: getCannedTime(18), moveReason: 'no_parking' })],
  unsignedSide: 'right',
});

/** Launches the app and scans a pole that the server reads as `reading`. */
export async function renderVerdict(
  reading = READINGS.twoHourLimit,
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp(options);
  app.api.nextReading = reading;
  await pressButton(app.user, 'Scan sign');
  await screen.findByRole('summary');
  return app;
}

export function getVerdictCard() {
  return screen.getByRole('summary');
}
