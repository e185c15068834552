import { screen } from '@testing-library/react-native';

import { buildReading, buildSide } from '@dev/in-memory-api/builders';
import { getCannedTime } from '@dev/in-memory-api/canned-week';
import { READINGS } from '@dev/in-memory-api/readings';
import {
  getTimeToday,
  listAlertTimes,
  renderReminder,
  renderSavedReminder,
} from '@tests/features/reminder/render-reminder';
import { getVerdictCard, renderVerdict } from '@tests/features/verdict/render-verdict';
import { advanceTime } from '@tests/support/render-app';
import { pressButton, returnToForeground, selectOption, setClock } from '@tests/support/steps';

describe('lead time', () => {
  it('defaults to 15 minutes and shows the alert time', async () => {
    await renderReminder();

    expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
    expect(screen.getByText('Alert at 16:45')).toBeOnTheScreen();
  });

  it('notifies at 16:45 for a 17:00 deadline', async () => {
    const { user, device } = await renderReminder();
    await setClock(device, getTimeToday('16:30'));

    await pressButton(user, 'Save reminder');

    expect(device.getState().scheduledNotifications).toMatchObject([
      { fireAt: new Date(getTimeToday('16:45')), text: { title: 'Move by 17:00' } },
    ]);
  });

  it('disables 15 minutes at 16:50', async () => {
    const { device } = await renderReminder();

    await setClock(device, getTimeToday('16:50'));

    expect(screen.getByRole('radio', { name: '15 min' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '5 min' })).toBeEnabled();
  });

  it('moves the selection to a shorter lead time as the clock runs', async () => {
    const { device } = await renderReminder();
    await setClock(device, getTimeToday('16:44'));

    await advanceTime(1000);

    expect(screen.getByRole('radio', { name: '10 min' })).toBeChecked();
  });

  it('cannot be saved when every lead time is past', async () => {
    const { device } = await renderReminder();

    await setClock(device, getTimeToday('16:56'));

    expect(screen.getByText('Too late for a reminder')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
  });

  it('has no choices after the deadline', async () => {
    const { device } = await renderReminder();

    await setClock(device, getTimeToday('17:00'));

    expect(screen.getByText('Your time is up')).toBeOnTheScreen();
  });

  it('can be the evening before a morning deadline', async () => {
    const { user, device } = await renderReminder(READINGS.streetCleaning);
    await selectOption(user, 'Evening before (20:00)');

    await pressButton(user, 'Save reminder');

    expect(device.getState().scheduledNotifications).toMatchObject([
      {
        fireAt: new Date(getCannedTime(20)),
        text: {
          title: 'Move by 07:59 tomorrow',
          body: 'Then street cleaning. Your car is at 418 Alder Street.',
        },
      },
    ]);
  });
});

describe('deadline', () => {
  it('can be shortened to the time paid at a meter', async () => {
    const { user, device } = await renderReminder(READINGS.meter);
    await selectOption(user, '1 hour');
    await pressButton(user, '5 minutes more');

    await pressButton(user, 'Save reminder');

    expect(listAlertTimes(device)).toEqual([new Date(getTimeToday('15:50'))]);
  });

  it('shortens the verdict to the paid time', async () => {
    const { user } = await renderReminder(READINGS.meter);
    await selectOption(user, '1 hour');

    await pressButton(user, 'Save reminder');

    expect(getVerdictCard()).toHaveTextContent(/Park until 16:00/);
    expect(getVerdictCard()).not.toHaveTextContent(/you can stay/);
  });

  it('stays at the paid time after that has run out', async () => {
    const { user, device } = await renderReminder(READINGS.meter);
    await selectOption(user, '1 hour');
    await pressButton(user, 'Save reminder');
    await setClock(device, getTimeToday('16:05'));

    await pressButton(user, 'Edit reminder');

    expect(screen.getByRole('timer')).toHaveTextContent(/16:00.*Time is up/);
  });

  it('counts added time from now after the paid time has run out', async () => {
    const { user, device } = await renderReminder(READINGS.meter);
    await selectOption(user, '1 hour');
    await setClock(device, getTimeToday('16:30'));

    await pressButton(user, '5 minutes more');

    expect(screen.getByText('Paid until 16:35')).toBeOnTheScreen();
  });

  it('has no paid time without a meter', async () => {
    await renderReminder();

    expect(screen.queryByText('Time you paid for')).toBeNull();
  });

  it('can be the extended deadline', async () => {
    const { user } = await renderReminder(READINGS.meter);

    await selectOption(user, '08:59 tomorrow');

    expect(screen.getByText('Alert at 08:45 tomorrow')).toBeOnTheScreen();
  });

  it('is that of the chosen side', async () => {
    const { user } = await renderVerdict(READINGS.twoSides);
    await selectOption(user, /Right/);

    await pressButton(user, 'Set reminder');

    expect(screen.getByRole('timer')).toHaveTextContent(/16:00/);
    expect(screen.getByText('Right of the pole')).toBeOnTheScreen();
  });

  it('is flagged when the user then chooses the other side', async () => {
    const { user } = await renderVerdict(READINGS.twoSides);
    await selectOption(user, /Right/);
    await pressButton(user, 'Set reminder');
    await pressButton(user, 'Save reminder');

    await selectOption(user, /Left/);

    expect(screen.getByText('Set for the right side, not this one')).toBeOnTheScreen();
  });
});

describe('a meter that has no end and no limit', () => {
  const reading = buildReading({
    sides: [buildSide({ verdict: 'yes_limited', isPaymentRequired: true })],
  });

  it('defaults to the shortest paid time', async () => {
    await renderReminder(reading);

    expect(screen.getByText('Paid until 15:30')).toBeOnTheScreen();
  });

  it('has no maximum paid time', async () => {
    await renderReminder(reading);

    expect(screen.queryByRole('radio', { name: 'Max' })).toBeNull();
  });

  it('shows the paid time on the verdict', async () => {
    await renderSavedReminder(reading);

    expect(getVerdictCard()).toHaveTextContent(/Park until 15:30/);
  });
});

describe('a saved reminder', () => {
  it('shows on the verdict', async () => {
    await renderSavedReminder();

    expect(screen.getByText('Reminder at 16:45')).toBeOnTheScreen();
  });

  it('is replaced by a new one', async () => {
    const { user, device } = await renderSavedReminder();
    await pressButton(user, 'Edit reminder');
    await selectOption(user, '30 min');

    await pressButton(user, 'Replace reminder');

    expect(listAlertTimes(device)).toEqual([new Date(getTimeToday('16:30'))]);
  });

  it('is kept if its replacement cannot be scheduled', async () => {
    const { user, device, services } = await renderSavedReminder();
    jest.spyOn(services.notifier, 'schedule').mockRejectedValue(new Error('Too many alarms'));
    await pressButton(user, 'Edit reminder');
    await selectOption(user, '30 min');

    await pressButton(user, 'Replace reminder');

    expect(await screen.findByText('The reminder wasn’t saved. Try again.')).toBeOnTheScreen();
    expect(listAlertTimes(device)).toEqual([new Date(getTimeToday('16:45'))]);
  });

  it('can be canceled', async () => {
    const { user, device } = await renderSavedReminder();
    await pressButton(user, 'Edit reminder');

    await pressButton(user, 'Cancel reminder');

    expect(listAlertTimes(device)).toEqual([]);
  });

  it('cannot be canceled after its deadline', async () => {
    const { user, device } = await renderSavedReminder();
    await pressButton(user, 'Edit reminder');

    await setClock(device, getTimeToday('17:00'));

    expect(screen.queryByRole('button', { name: 'Cancel reminder' })).toBeNull();
  });

  it.each([
    ['Cancel the other reminder', ['15:45']],
    ['Keep all reminders', ['16:45', '15:45']],
  ])('follows "%s" when another scan gets one', async (answer, expectedTimes) => {
    const { user, device, api } = await renderSavedReminder();
    api.nextReading = READINGS.stackedSigns;
    await pressButton(user, 'Scan again');
    await pressButton(user, 'Scan sign');
    await pressButton(user, 'Set reminder');
    await pressButton(user, 'Save reminder');

    await pressButton(user, answer);

    expect(listAlertTimes(device)).toEqual(
      expectedTimes.map((time) => new Date(getTimeToday(time))),
    );
  });
});

describe('notification permission', () => {
  it('is requested when the first reminder is saved', async () => {
    const { device } = await renderSavedReminder(READINGS.twoHourLimit, {
      device: { notificationPermission: 'undetermined' },
    });

    expect(device.getState().notificationPermission).toBe('granted');
  });

  it('schedules nothing if it is refused', async () => {
    const { user, device } = await renderReminder(READINGS.twoHourLimit, {
      device: { notificationPermission: 'undetermined', promptAnswer: 'denied' },
    });

    await pressButton(user, 'Save reminder');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    expect(listAlertTimes(device)).toEqual([]);
  });

  it('schedules nothing if it is granted after the alert time', async () => {
    const { user, device, services } = await renderReminder();
    jest.spyOn(services.notifier, 'requestPermission').mockImplementation(async () => {
      device.setNow(getTimeToday('16:45'));
      return 'granted';
    });

    await pressButton(user, 'Save reminder');

    expect(await screen.findByText(/That alert time has passed/)).toBeOnTheScreen();
    expect(listAlertTimes(device)).toEqual([]);
  });

  it('leads to Settings when denied', async () => {
    const { user, device } = await renderReminder(READINGS.twoHourLimit, {
      device: { notificationPermission: 'denied' },
    });

    await pressButton(user, 'Open Settings');

    expect(device.getState().openedLinks).toEqual([{ target: 'appSettings' }]);
  });

  it('is checked again on return from Settings', async () => {
    const { device } = await renderReminder(READINGS.twoHourLimit, {
      device: { notificationPermission: 'denied' },
    });
    device.setState({ notificationPermission: 'granted' });

    await returnToForeground(device);

    expect(await screen.findByRole('button', { name: 'Save reminder' })).toBeOnTheScreen();
  });

  it('flags a saved reminder when it is revoked', async () => {
    const { device } = await renderSavedReminder();
    device.setState({ notificationPermission: 'denied' });

    await returnToForeground(device);

    expect(await screen.findByText('Can’t alert you: notifications are off')).toBeOnTheScreen();
  });
});

describe('exact alarms', () => {
  async function saveFirstReminder() {
    const app = await renderReminder(READINGS.twoHourLimit, {
      device: { requiresExactAlarmAccess: true },
    });
    await pressButton(app.user, 'Save reminder');
    return app;
  }

  it('leads to the setting after the first reminder', async () => {
    const { user, device } = await saveFirstReminder();

    await pressButton(user, 'Open Settings');

    expect(device.getState().openedLinks).toEqual([{ target: 'exactAlarmSettings' }]);
  });

  it('does not ask a second time', async () => {
    const { user } = await saveFirstReminder();
    await pressButton(user, 'Not now');
    await pressButton(user, 'Edit reminder');

    await pressButton(user, 'Replace reminder');

    expect(getVerdictCard()).toBeOnTheScreen();
  });

  it('schedules the notification again on foreground', async () => {
    const { device } = await saveFirstReminder();
    const [notification] = device.getState().scheduledNotifications;

    await returnToForeground(device);

    expect(device.getState().scheduledNotifications).toEqual([
      { ...notification, id: expect.not.stringMatching(notification.id) },
    ]);
  });

  it('does not repeat a notification that has fired', async () => {
    const { device } = await saveFirstReminder();
    device.setNow(getTimeToday('16:46'));
    device.fireDueNotifications();

    await returnToForeground(device);

    expect(listAlertTimes(device)).toEqual([]);
  });
});
