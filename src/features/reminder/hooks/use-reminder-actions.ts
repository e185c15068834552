import { useMemo } from 'react';

import {
  createReminderActions,
  type ReminderActions,
} from '@/features/reminder/lib/reminder-actions';
import { useReminderStore } from '@/features/reminder/reminder-store';
import { useServices } from '@/services';

export function useReminderActions(): ReminderActions {
  const store = useReminderStore();
  const services = useServices();
  return useMemo(() => createReminderActions(store, services), [store, services]);
}
