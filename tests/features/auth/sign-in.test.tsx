import { screen } from '@testing-library/react-native';

import { TEST_CODE, TEST_EMAIL } from '@dev/test-login';
import { advanceTime, renderApp } from '@tests/support/render-app';
import {
  countRequests,
  enterCode,
  pressButton,
  requestCode,
  setOnline,
} from '@tests/support/steps';

const SIGNED_OUT = { device: { token: null } };

async function renderCodeStep() {
  const app = await renderApp(SIGNED_OUT);
  await requestCode(app.user);
  await screen.findByText('Check your e-mail');
  return app;
}

describe('e-mail step', () => {
  it.each(['', 'driver', 'driver@', 'driver @example.com'])(
    'rejects "%s" without a request',
    async (email) => {
      const { user, api } = await renderApp(SIGNED_OUT);

      await requestCode(user, email);

      expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
      expect(api.receivedRoutes).toEqual([]);
    },
  );

  it('ignores capitals and outer spaces', async () => {
    const { user } = await renderApp(SIGNED_OUT);

    await requestCode(user, ' Driver@Example.com ');

    expect(await screen.findByText('driver@example.com')).toBeOnTheScreen();
  });

  it('reports that the phone is offline', async () => {
    const { user } = await renderApp({ device: { token: null, isOnline: false } });

    await requestCode(user);

    expect(await screen.findByText('Offline, try again')).toBeOnTheScreen();
  });

  it.each([
    ['rate_limited', 'Too many codes sent. Try again later.'],
    ['invalid_request', 'Enter a valid e-mail address.'],
    ['service_unavailable', 'Something went wrong. Try again.'],
  ] as const)('explains the error %s', async (code, expectedMessage) => {
    const { user, api } = await renderApp(SIGNED_OUT);
    api.failRequests('POST /auth/code', code);

    await requestCode(user);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('code step', () => {
  it('opens Scan once the sixth digit is entered', async () => {
    await renderCodeStep();

    await enterCode(TEST_CODE);

    expect(await screen.findByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
  });

  it('accepts a code that is pasted with other text', async () => {
    await renderCodeStep();

    await enterCode('Code: 000 000\n');

    expect(await screen.findByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
  });

  it('shows an inline error for a wrong code', async () => {
    await renderCodeStep();

    await enterCode('482913');

    expect(await screen.findByText('That code isn’t right. Try again.')).toBeOnTheScreen();
  });

  it('starts a new code when a digit is typed after a wrong one', async () => {
    const { user } = await renderCodeStep();
    await enterCode('482913');
    await screen.findByText('That code isn’t right. Try again.');

    await user.type(screen.getByLabelText('Sign-in code'), '7');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('7');
  });

  it('sends no request for an incomplete code', async () => {
    const { user, api } = await renderCodeStep();

    await enterCode('482');
    await pressButton(user, 'Sign in');

    expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(countRequests(api, 'POST /auth/verify')).toBe(0);
  });

  it.each([
    ['code_expired', 'That code has expired. Ask for a new one.'],
    ['too_many_attempts', 'Too many tries. Ask for a new code.'],
  ] as const)('explains the error %s', async (code, expectedMessage) => {
    const { api } = await renderCodeStep();
    api.failRequests('POST /auth/verify', code);

    await enterCode();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the code for another try after an offline attempt', async () => {
    const { user, device } = await renderCodeStep();
    await setOnline(device, false);
    await enterCode();
    await screen.findByText('Offline, try again');

    await setOnline(device, true);
    await pressButton(user, 'Sign in');

    expect(await screen.findByRole('button', { name: 'Scan sign' })).toBeOnTheScreen();
  });

  it('counts down before it offers a resend', async () => {
    await renderCodeStep();

    await advanceTime(6000);

    expect(screen.getByText(/^Resend in 0:2\d$/)).toBeOnTheScreen();
  });

  it('sends a new code on request after 30 seconds', async () => {
    const { user, api } = await renderCodeStep();
    await advanceTime(30_000);

    await pressButton(user, 'Resend code');

    expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
    expect(countRequests(api, 'POST /auth/code')).toBe(2);
  });

  it('returns to the typed address to change it', async () => {
    const { user } = await renderCodeStep();

    await pressButton(user, 'Change e-mail');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
  });
});
