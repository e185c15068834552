import { act, screen } from '@testing-library/react-native';

import { getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';
import { deleteAccount, signOut } from '@tests/features/account/account-steps';
import {
  getTimeToday,
  listAlertTimes,
  renderReminder,
  renderSavedReminder,
} from '@tests/features/reminder/render-reminder';
import {
  countRequests,
  expireSession,
  openTab,
  pressButton,
  returnToForeground,
  setClock,
  setOnline,
  signIn,
} from '@tests/support/steps';

async function saveReminderOffline() {
  const app = await renderReminder();
  await setOnline(app.device, false);
  await pressButton(app.user, 'Save reminder');
  return app;
}

describe('server copy', () => {
  it('is sent after saving', async () => {
    const { account } = await renderSavedReminder();

    expect(account.scans[0].reminder).toMatchObject({
      deadline: getCannedTime(17),
      leadMinutes: 15,
    });
  });

  it('is not needed to schedule the notification', async () => {
    const { device } = await saveReminderOffline();

    expect(listAlertTimes(device)).toHaveLength(1);
  });

  it('is not needed to show the reminder in History', async () => {
    const { user } = await saveReminderOffline();
    await pressButton(user, 'Done');

    await openTab(user, 'History');

    expect(screen.getByText('Reminder 16:45')).toBeOnTheScreen();
  });

  it('is sent on reconnect, also after a restart', async () => {
    const { account, device, restartApp } = await saveReminderOffline();
    await restartApp();

    await setOnline(device, true);

    expect(account.scans[0].reminder).toMatchObject({ state: 'scheduled' });
  });

  it('is canceled on reconnect after an offline cancellation', async () => {
    const { user, account, device } = await renderSavedReminder();
    await setOnline(device, false);
    await pressButton(user, 'Edit reminder');
    await pressButton(user, 'Cancel reminder');

    await setOnline(device, true);

    expect(account.scans[0].reminder).toMatchObject({ state: 'canceled' });
  });

  it('is not sent again after the server refuses it as too late', async () => {
    const { api, device } = await saveReminderOffline();
    api.failRequests('PUT /scans/{id}/reminder', 'reminder_too_late');
    await setOnline(device, true);

    await returnToForeground(device);

    expect(countRequests(api, 'PUT /scans/{id}/reminder')).toBe(1);
  });

  it('is canceled at sign-out', async () => {
    const { user, account } = await renderSavedReminder();
    await pressButton(user, 'Done');

    await signOut(user);

    expect(account.scans[0].reminder).toMatchObject({ state: 'canceled' });
  });
});

describe('countdown on Scan', () => {
  it('shows the time left', async () => {
    const { user, device } = await renderSavedReminder();
    await pressButton(user, 'Done');

    await setClock(device, getTimeToday('16:18'));

    expect(screen.getByText('Move by 17:00 · 42 m left')).toBeOnTheScreen();
  });

  it('opens the verdict', async () => {
    const { user } = await renderSavedReminder();
    await pressButton(user, 'Done');

    await pressButton(user, /Move by 17:00/);

    expect(screen.getByRole('button', { name: 'Edit reminder' })).toBeOnTheScreen();
  });

  it('ends at the deadline', async () => {
    const { user, device } = await renderSavedReminder();
    await pressButton(user, 'Done');

    await setClock(device, getTimeToday('17:00'));

    expect(screen.queryByText(/Move by/)).toBeNull();
  });
});

describe('notification', () => {
  it('is scheduled again at launch, because a force stop removes alarms', async () => {
    const { device, restartApp } = await renderSavedReminder();

    await restartApp(() => device.setState({ scheduledNotifications: [] }));

    expect(listAlertTimes(device)).toEqual([new Date(getTimeToday('16:45'))]);
  });

  it('is not duplicated by a restart', async () => {
    const { device, restartApp } = await renderSavedReminder();

    await restartApp();

    expect(listAlertTimes(device)).toHaveLength(1);
  });

  it('is canceled at sign-out', async () => {
    const { user, device } = await renderSavedReminder();
    await pressButton(user, 'Done');

    await signOut(user);

    expect(listAlertTimes(device)).toEqual([]);
  });

  it('is canceled when the account is deleted', async () => {
    const { user, device } = await renderSavedReminder();
    await pressButton(user, 'Done');

    await deleteAccount(user);

    expect(listAlertTimes(device)).toEqual([]);
  });

  it('is kept when the token expires and the user signs in again', async () => {
    const { user, api, device } = await renderSavedReminder();

    await expireSession(api, device);
    await signIn(user);

    expect(listAlertTimes(device)).toHaveLength(1);
  });

  it('is canceled when another account signs in', async () => {
    const { user, api, device } = await renderSavedReminder();
    await expireSession(api, device);

    await signIn(user, 'other@example.com');

    expect(listAlertTimes(device)).toEqual([]);
    expect(screen.queryByText(/Move by/)).toBeNull();
  });
});

describe('a tap on the notification', () => {
  function tapNotification(device) {
    device.tapNotification(device.getState().scheduledNotifications[0]);
  }

  it('opens Find Car', async () => {
    const { device } = await renderSavedReminder();

    await act(async () => tapNotification(device));

    expect(await screen.findByRole('button', { name: 'Walk there' })).toBeOnTheScreen();
  });

  it('opens Find Car on a cold start without a network', async () => {
    const { device, restartApp } = await renderSavedReminder();

    await restartApp(() => {
      device.setState({ isOnline: false });
      tapNotification(device);
    });

    expect(await screen.findByRole('button', { name: 'Walk there' })).toBeOnTheScreen();
  });

  it('opens the verdict after the trial', async () => {
    const { device, restartApp } = await renderSavedReminder(READINGS.twoHourLimit, {
      arrange: ({ account }) => (account.trialEndsAt = getCannedTime(12)),
    });

    await restartApp(() => tapNotification(device));

    expect(await screen.findByRole('summary')).toHaveTextContent(/Park until 17:00/);
  });

  it('opens the verdict if the saved spot is that of another scan', async () => {
    const { device, restartApp } = await renderSavedReminder(READINGS.stackedSigns, {
      device: { locationPermission: 'denied' },
      arrange: ({ account }) => account.addScan({ takenAt: getCannedTime(9) }),
    });

    await restartApp(() => tapNotification(device));

    expect(await screen.findByRole('summary')).toHaveTextContent(/Park until 16:00/);
  });
});
