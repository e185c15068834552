import { type ReactElement, useState } from 'react';

import type { ScanDetail, ScanSide } from '@/api/types';
import { Banner } from '@/components/banner';
import { ChipGroup } from '@/components/chip-group';
import { ChosenSideLabel } from '@/components/chosen-side-label';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { LowConfidenceBanner } from '@/components/low-confidence-banner';
import { Section } from '@/components/section';
import { CountdownRing } from '@/features/reminder/components/countdown-ring';
import { DeadlinePicker } from '@/features/reminder/components/deadline-picker';
import { ReminderLayout } from '@/features/reminder/components/reminder-layout';
import { useAllowExactAlarms } from '@/features/reminder/hooks/use-allow-exact-alarms';
import { useSaveReminder } from '@/features/reminder/hooks/use-save-reminder';
import {
  DEFAULT_LEAD_TIME_ID,
  formatLeadTime,
  isLeadTimeAvailable,
  type LeadTimeId,
  listLeadTimes,
  selectLeadTime,
} from '@/features/reminder/lib/lead-times';
import { createPaidDeadline, PAID_TIME_PRESETS } from '@/features/reminder/lib/paid-time';
import { useInitialReminder } from '@/features/reminder/reminder-store';
import { type Deadline, isUnlimitedMeter } from '@/lib/deadlines';
import { addMinutes, formatTimeAndDay } from '@/lib/time';
import { useServices } from '@/services';

interface ReminderFormProps {
  scan: ScanDetail;
  sideVerdict: ScanSide;
  nextDeadline: Deadline;
  now: Date;
  onSaved: () => void;
}

export function ReminderForm({
  scan,
  sideVerdict,
  nextDeadline,
  now,
  onSaved,
}: ReminderFormProps): ReactElement {
  const { locale, notifier } = useServices();
  const uses24HourClock = locale.uses24HourClock();
  const allowExactAlarms = useAllowExactAlarms();
  const saveMutation = useSaveReminder(scan, onSaved);
  const reminder = useInitialReminder(scan.id);
  const { side, extendedParkUntil, schedule } = sideVerdict;
  const defaultDeadline = isUnlimitedMeter(sideVerdict)
    ? createPaidDeadline(addMinutes(scan.takenAt, PAID_TIME_PRESETS[0].minutes), nextDeadline)
    : nextDeadline;
  const [chosenDeadline, setChosenDeadline] = useState(
    reminder?.side === side ? reminder.deadline : defaultDeadline,
  );
  const [leadTimeId, setLeadTimeId] = useState<LeadTimeId>(
    reminder?.leadTime.id ?? DEFAULT_LEAD_TIME_ID,
  );
  // After `parkUntil`, only the extended deadline remains.
  const canChooseDeadline = nextDeadline.timestamp !== extendedParkUntil;
  const deadline = canChooseDeadline ? chosenDeadline : nextDeadline;
  const leadTimes = listLeadTimes(deadline.timestamp, schedule);
  const leadTime = selectLeadTime(leadTimes, leadTimeId, now);

  return (
    <ReminderLayout
      action={{
        label: reminder ? 'Replace reminder' : 'Save reminder',
        isBusy: saveMutation.isPending,
        isDisabled: leadTime === null,
        onPress: () => leadTime && saveMutation.mutate({ side, deadline, leadTime }),
      }}
      scanId={scan.id}
    >
      {scan.isLowConfidence && <LowConfidenceBanner />}
      <CountdownRing
        deadline={deadline}
        isCompact={sideVerdict.isPaymentRequired}
        now={now}
        parkedAt={scan.takenAt}
      />
      <ChosenSideLabel align="center" scan={scan} />
      {canChooseDeadline && (
        <DeadlinePicker
          deadline={deadline}
          now={now}
          onChange={setChosenDeadline}
          parkedAt={scan.takenAt}
          postedDeadline={nextDeadline}
          sideVerdict={sideVerdict}
        />
      )}
      <Section title="Warn me before">
        <ChipGroup
          label="Warn me before"
          onSelect={setLeadTimeId}
          options={leadTimes.map((option) => ({
            value: option.id,
            label: formatLeadTime(option, uses24HourClock),
            isDisabled: !isLeadTimeAvailable(option, now),
          }))}
          selectedValue={leadTime?.id ?? null}
        />
      </Section>
      {leadTime ? (
        <ListGroup>
          <ListRow
            icon="notifications"
            subtitle="Works even when you’re offline"
            title={`Alert at ${formatTimeAndDay(leadTime.fireAt, now, uses24HourClock)}`}
          />
          {notifier.requiresExactAlarmAccess && (
            <ListRow
              icon="settings"
              onPress={() => void allowExactAlarms()}
              subtitle="Alerts can be late unless “Alarms & reminders” is allowed"
              title="Keep alerts on time"
              tone="neutral"
            />
          )}
        </ListGroup>
      ) : (
        <Banner
          icon="walk"
          message="Head back to your car now."
          title="Too late for a reminder"
          tone="danger"
        />
      )}
    </ReminderLayout>
  );
}
