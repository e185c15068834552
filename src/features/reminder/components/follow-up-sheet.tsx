import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { useAllowExactAlarms } from '@/features/reminder/hooks/use-allow-exact-alarms';
import { useReminderActions } from '@/features/reminder/hooks/use-reminder-actions';
import { listActiveReminders } from '@/features/reminder/lib/active-reminders';
import { useReminderStore } from '@/features/reminder/reminder-store';
import { formatTimeAndDay } from '@/lib/time';
import { useRootNavigation } from '@/navigation/routes';
import { useServices } from '@/services';

/** Asks what remains after a reminder is saved, then closes the Reminder screen. */
export function FollowUpSheet({ scanId, now }: { scanId: string; now: Date }): ReactElement | null {
  const navigation = useRootNavigation();
  const { locale, notifier } = useServices();
  const { reminders, hasSeenExactAlarmPrompt, dismissExactAlarmPrompt } =
    useStore(useReminderStore());
  const { cancelReminder } = useReminderActions();
  const allowExactAlarms = useAllowExactAlarms();
  const [areOthersKept, setAreOthersKept] = useState(false);

  const otherReminders = listActiveReminders(reminders, now).filter(
    (reminder) => reminder.scanId !== scanId,
  );
  const shouldAskAboutOthers = otherReminders.length > 0 && !areOthersKept;
  const shouldAskAboutAlarms = notifier.requiresExactAlarmAccess && !hasSeenExactAlarmPrompt;
  const isFinished = !shouldAskAboutOthers && !shouldAskAboutAlarms;

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  if (isFinished) {
    return null;
  }
  if (shouldAskAboutOthers) {
    const noun = otherReminders.length === 1 ? 'reminder' : 'reminders';
    const times = otherReminders.map(({ deadline }) =>
      formatTimeAndDay(deadline.moveBy, now, locale.uses24HourClock()),
    );
    return (
      <ConfirmSheet
        confirmAction={{
          label: `Cancel the other ${noun}`,
          onPress: () => otherReminders.forEach((reminder) => cancelReminder(reminder.scanId)),
        }}
        message={`You’re also due to move by ${times.join(' and ')}. Cancel that if you’ve moved your car.`}
        onDismiss={() => setAreOthersKept(true)}
        secondaryAction={{ label: 'Keep all reminders', onPress: () => setAreOthersKept(true) }}
        title={`Cancel your other ${noun}?`}
      />
    );
  }
  return (
    <ConfirmSheet
      confirmAction={{
        label: 'Open Settings',
        onPress: () => void allowExactAlarms().then(dismissExactAlarmPrompt),
      }}
      message="Android can delay an alert by up to an hour unless you allow “Alarms & reminders” for Curbsight."
      onDismiss={dismissExactAlarmPrompt}
      secondaryAction={{ label: 'Not now', onPress: dismissExactAlarmPrompt }}
      title="Get your alert on time"
    />
  );
}
