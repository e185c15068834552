import type { ReactElement, ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { TextButton } from '@/components/text-button';
import { useShowToast } from '@/components/toast';
import { useReminderActions } from '@/features/reminder/hooks/use-reminder-actions';
import { useInitialReminder } from '@/features/reminder/reminder-store';
import { useNow } from '@/hooks/use-now';
import { hasPassed } from '@/lib/time';
import { useRootNavigation } from '@/navigation/routes';

interface ReminderLayoutProps {
  scanId: string;
  action?: ButtonProps;
  children: ReactNode;
}

/** The frame of every state of the Reminder screen, so that each can cancel the reminder. */
export function ReminderLayout({ scanId, action, children }: ReminderLayoutProps): ReactElement {
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const reminder = useInitialReminder(scanId);
  const now = useNow();
  const canCancel = reminder !== undefined && !hasPassed(reminder.deadline.timestamp, now);
  const { cancelReminder } = useReminderActions();

  function handleCancel(): void {
    cancelReminder(scanId);
    showToast({ message: 'Reminder canceled', tone: 'neutral' });
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          {action && <Button {...action} />}
          {canCancel && <TextButton label="Cancel reminder" onPress={handleCancel} />}
        </>
      }
      header={
        <ScreenHeader
          action={{ label: 'Close', onPress: () => navigation.goBack() }}
          title={reminder ? 'Your reminder' : 'Set a reminder'}
        />
      }
    >
      {children}
    </Screen>
  );
}
