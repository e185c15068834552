import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { buildReading } from '@dev/in-memory-api/builders';
import { READINGS } from '@dev/in-memory-api/readings';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/steps';

async function renderSlowUpload(delayMs: number) {
  const app = await renderApp();
  const removeDelay = app.api.delayRequests('POST /scans', delayMs);
  await pressButton(app.user, 'Scan sign');
  await screen.findByText('Reading the signs');
  const [scanId] = Object.keys(app.device.getState().photoUris);
  return { ...app, scanId, removeDelay };
}

async function renderAcceptedUpload() {
  const app = await renderApp();
  app.api.nextReading = buildReading({ status: 'analyzing' });
  await pressButton(app.user, 'Scan sign');
  await advanceTime(3000);
  return app;
}

describe('a successful upload', () => {
  it('opens the verdict', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Scan sign');

    expect(await screen.findByText(/Park until 17:00/)).toBeOnTheScreen();
  });

  it('sends the time of the shutter press and the phone’s time zone', async () => {
    const { user, account } = await renderApp({ device: { timeZone: 'America/Toronto' } });

    await pressButton(user, 'Scan sign');
    await screen.findByText('YES WITH LIMITS');

    expect(account.scans).toMatchObject([
      { takenAt: '2027-01-12T15:00:00-05:00', timezone: 'America/Toronto' },
    ]);
  });

  it('deletes the photo from the phone', async () => {
    const { user, device } = await renderApp();

    await pressButton(user, 'Scan sign');
    await screen.findByText('YES WITH LIMITS');

    expect(device.getState().photoUris).toEqual({});
  });
});

describe('progress', () => {
  it.each([
    ['reading', 'Photo sent'],
    ['evaluating', 'Words and arrows read'],
  ] as const)('shows the stage %s as "%s"', async (stage, expectedText) => {
    const { api, scanId } = await renderSlowUpload(5000);

    await act(async () => api.publishProgress(scanId, stage));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ignores the stages of another scan', async () => {
    const { api } = await renderSlowUpload(5000);

    await act(async () => api.publishProgress(crypto.randomUUID(), 'evaluating'));

    expect(screen.getByText('Sending photo')).toBeOnTheScreen();
  });

  it('announces the verdict if the user went back during the upload', async () => {
    await renderSlowUpload(5000);

    await act(async () => navigationRef.goBack());
    await advanceTime(5000);

    expect(screen.getByText('418 Alder Street: YES WITH LIMITS')).toBeOnTheScreen();
  });
});

describe('a 202 response', () => {
  it('keeps waiting until the scan is done', async () => {
    const { account } = await renderAcceptedUpload();

    Object.assign(account.scans[0], READINGS.twoHourLimit);
    await advanceTime(1000);

    expect(await screen.findByText('YES WITH LIMITS')).toBeOnTheScreen();
  });

  it('times out if the scan never finishes', async () => {
    await renderAcceptedUpload();

    await advanceTime(28_000);

    expect(screen.getByText('This is taking too long')).toBeOnTheScreen();
  });
});

describe('timeout', () => {
  it('does not occur before 30 seconds', async () => {
    await renderSlowUpload(35_000);

    await advanceTime(29_000);

    expect(screen.getByText('Reading the signs')).toBeOnTheScreen();
  });

  it('offers a retry after 30 seconds', async () => {
    await renderSlowUpload(35_000);

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('uses one scan although both the upload and its retry reach the server', async () => {
    const { user, account, removeDelay } = await renderSlowUpload(35_000);
    await advanceTime(35_000);
    removeDelay();

    await pressButton(user, 'Retry');
    await screen.findByText('YES WITH LIMITS');

    expect(account.usedScanCount).toBe(1);
  });
});

describe('cancel', () => {
  it('deletes the photo from the phone', async () => {
    const { user, device } = await renderSlowUpload(5000);

    await pressButton(user, 'Cancel');

    expect(device.getState().photoUris).toEqual({});
  });

  it('announces no verdict later', async () => {
    const { user } = await renderSlowUpload(5000);

    await pressButton(user, 'Cancel');
    await advanceTime(5000);

    expect(screen.queryByText(/YES WITH LIMITS/)).toBeNull();
  });

  it('deletes the copy that the server has accepted', async () => {
    const { user, account } = await renderAcceptedUpload();

    await pressButton(user, 'Cancel');
    await advanceTime(0);

    expect(account.scans).toEqual([]);
  });
});

describe('failure', () => {
  it('gives tips for an unreadable photo', async () => {
    const { user, api } = await renderApp();
    api.nextReading = READINGS.noSign;

    await pressButton(user, 'Scan sign');

    expect(await screen.findByText('Get closer')).toBeOnTheScreen();
  });

  it('returns to the camera for a retake with no scan used', async () => {
    const { user, api } = await renderApp();
    api.nextReading = READINGS.noSign;
    await pressButton(user, 'Scan sign');

    await pressButton(user, 'Retake photo');

    expect(screen.getByText('3 of 3 left')).toBeOnTheScreen();
  });

  it.each([
    ['service_unavailable', 'Something went wrong'],
    ['rate_limited', 'Too many photos in a row'],
    ['invalid_photo', 'We couldn’t use that photo'],
    ['photo_too_large', 'We couldn’t use that photo'],
  ] as const)('explains the error %s', async (code, expectedTitle) => {
    const { user, api } = await renderApp();
    api.failRequests('POST /scans', code);

    await pressButton(user, 'Scan sign');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('reports a wrong phone clock when the server rejects takenAt', async () => {
    const { user, api } = await renderApp();
    await screen.findByText('3 of 3 left');
    const error = { code: 'invalid_request', message: 'In the future', field: 'takenAt' };
    jest.spyOn(api, 'fetch').mockResolvedValueOnce(Response.json(error, { status: 422 }));

    await pressButton(user, 'Scan sign');

    expect(await screen.findByText('Your phone’s clock looks wrong')).toBeOnTheScreen();
  });

  it('retries the same scan after the reader fails', async () => {
    const { user, api, account } = await renderApp();
    api.nextReading = buildReading({ status: 'failed', failureReason: 'server_error' });
    await pressButton(user, 'Scan sign');
    await screen.findByText('Something went wrong');

    api.nextReading = READINGS.twoHourLimit;
    await pressButton(user, 'Retry');
    await screen.findByText('YES WITH LIMITS');

    expect(account.scans).toHaveLength(1);
  });
});
