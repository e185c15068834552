import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useNow } from '@/hooks/use-now';
import { ServicesProvider } from '@/services';
import { createFakeDevice } from '@dev/fakes/device';
import { createFakeServices } from '@dev/fakes/services';
import { InMemoryApi } from '@dev/in-memory-api/in-memory-api';
import { advanceTime } from '@tests/support/render-app';
import { returnToForeground } from '@tests/support/steps';

function CurrentTime() {
  return <Text>{useNow().toISOString()}</Text>;
}

async function renderCurrentTime(now: string) {
  const device = createFakeDevice();
  const services = createFakeServices(device, new InMemoryApi(device));
  device.setNow(now);
  await renderAsync(
    <ServicesProvider services={services}>
      <CurrentTime />
    </ServicesProvider>,
  );
  return device;
}

it('ticks when the clock’s minute changes', async () => {
  await renderCurrentTime('2027-01-12T20:00:50Z');

  await advanceTime(10_000);

  expect(screen.getByText('2027-01-12T20:01:00.000Z')).toBeOnTheScreen();
});

it('keeps ticking', async () => {
  await renderCurrentTime('2027-01-12T20:00:50Z');

  await advanceTime(130_000);

  expect(screen.getByText('2027-01-12T20:03:00.000Z')).toBeOnTheScreen();
});

it('updates when the app returns to the foreground', async () => {
  const device = await renderCurrentTime('2027-01-12T20:00:00Z');

  device.setNow('2027-01-12T21:30:00Z');
  await returnToForeground(device);

  expect(screen.getByText('2027-01-12T21:30:00.000Z')).toBeOnTheScreen();
});
