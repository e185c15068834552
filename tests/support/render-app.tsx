import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app';
import { saveSession } from '@/features/auth/session-store';
import { createFakeDevice, type FakeDeviceState } from '@dev/fakes/device';
import { createFakeServices } from '@dev/fakes/services';
import { CANNED_SCAN_TIME } from '@dev/in-memory-api/canned-week';
import { InMemoryApi } from '@dev/in-memory-api/in-memory-api';

type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

interface RenderOptions {
  /** Pass `{ token: null }` to start signed out. */
  device?: Partial<FakeDeviceState>;
  /** Runs before the app mounts. */
  arrange?: (environment: TestEnvironment) => unknown;
}

/** Creates a free account that is signed in on a phone in New York, on a Tuesday at 15:00. */
async function createTestEnvironment(deviceState: Partial<FakeDeviceState> = {}) {
  const device = createFakeDevice(deviceState);
  device.setNow(CANNED_SCAN_TIME);
  const api = new InMemoryApi(device);
  const account = api.getAccount();
  const services = createFakeServices(device, api);
  if (deviceState.token !== null) {
    await saveSession(services, { token: api.createSession(account), email: account.email });
  }
  return { device, api, account, services };
}

/** Advances the fake timers and the device clock, and applies the resulting React updates. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the whole app on the fake services and the in-memory API. */
export async function renderApp({ device, arrange }: RenderOptions = {}) {
  const environment = await createTestEnvironment(device);
  await arrange?.(environment);

  async function launchApp() {
    await renderAsync(<App services={environment.services} />);
    await advanceTime(0);
  }

  /** Keeps what the app has stored. `whileClosed` runs between the unmount and the launch. */
  async function restartApp(whileClosed?: () => unknown) {
    await screen.unmountAsync();
    await whileClosed?.();
    await launchApp();
  }

  await launchApp();
  return { ...environment, user: userEvent.setup(), restartApp };
}
