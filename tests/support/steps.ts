import { act, fireEventAsync, screen, type userEvent } from '@testing-library/react-native';

import type { FakeDevice } from '@dev/fakes/device';
import type { InMemoryApi } from '@dev/in-memory-api/in-memory-api';
import type { Route } from '@dev/in-memory-api/types';
import { TEST_CODE, TEST_EMAIL } from '@dev/test-login';
import { advanceTime } from '@tests/support/render-app';

export type User = ReturnType<typeof userEvent.setup>;

/** The query cache is written to storage at most once per second. */
export const CACHE_WRITE_DELAY_MS = 2000;

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function selectOption(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function openTab(user: User, name: 'Scan' | 'Find Car' | 'History' | 'Account') {
  await user.press(await screen.findByTestId(`${name} tab`));
}

export async function requestCode(user: User, email = TEST_EMAIL) {
  await user.paste(await screen.findByLabelText('E-mail'), email);
  await pressButton(user, 'Send code');
}

/** Sends one change event, as autofill does: a correct code unmounts the input at once. */
export async function enterCode(code = TEST_CODE) {
  await fireEventAsync.changeText(await screen.findByLabelText('Sign-in code'), code);
}

export async function signIn(user: User, email = TEST_EMAIL) {
  await requestCode(user, email);
  await enterCode();
  await screen.findByRole('button', { name: 'Scan sign' });
}

export async function setOnline(device: FakeDevice, isOnline: boolean) {
  await act(async () => device.setState({ isOnline }));
  await advanceTime(0);
}

export async function returnToForeground(device: FakeDevice) {
  await act(async () => device.returnToForeground());
  await advanceTime(0);
}

/** Moves the clock as if the app had been in the background until `timestamp`. */
export async function setClock(device: FakeDevice, timestamp: string) {
  device.setNow(timestamp);
  await returnToForeground(device);
}

/** Revokes every token, and has the app send a request with its own. */
export async function expireSession(api: InMemoryApi, device: FakeDevice) {
  api.accountsByToken.clear();
  await returnToForeground(device);
}

export function countRequests(api: InMemoryApi, route: Route) {
  return api.receivedRoutes.filter((receivedRoute) => receivedRoute === route).length;
}
