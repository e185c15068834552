import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { ChipGroup } from '@/components/chip-group';
import { IconButton } from '@/components/icon-button';
import { Section } from '@/components/section';
import { Spacing } from '@/constants/design';
import { createPaidDeadline, PAID_TIME_PRESETS } from '@/features/reminder/lib/paid-time';
import type { Deadline } from '@/lib/deadlines';
import { addMinutes, formatTimeAndDay, hasPassed } from '@/lib/time';
import { useServices } from '@/services';

const STEP_MINUTES = 5;

interface PaidTimePickerProps {
  /** The presets count from this timestamp. */
  parkedAt: string;
  postedDeadline: Deadline;
  paidDeadline: Deadline;
  hasMaximum: boolean;
  now: Date;
  onChange: (deadline: Deadline) => void;
}

export function PaidTimePicker({
  parkedAt,
  postedDeadline,
  paidDeadline,
  hasMaximum,
  now,
  onChange,
}: PaidTimePickerProps): ReactElement {
  const { locale } = useServices();
  const options = PAID_TIME_PRESETS.map(({ minutes, label }) => {
    const { timestamp } = createPaidDeadline(addMinutes(parkedAt, minutes), postedDeadline);
    return { value: timestamp, label, isDisabled: hasPassed(timestamp, now) };
  }).filter(({ value }) => value !== postedDeadline.timestamp);
  const maximumOption = { value: postedDeadline.timestamp, label: 'Max' };
  const earlierTimestamp = addMinutes(paidDeadline.timestamp, -STEP_MINUTES);
  // Time that is added after the paid time has run out counts from now.
  const overdueMinutes = Math.max(0, moment(now).diff(paidDeadline.timestamp, 'minutes'));
  const laterTimestamp = addMinutes(paidDeadline.timestamp, overdueMinutes + STEP_MINUTES);

  function selectTimestamp(timestamp: string): void {
    onChange(createPaidDeadline(timestamp, postedDeadline));
  }

  return (
    <Section title="Time you paid for">
      <ChipGroup
        label="Time you paid for"
        onSelect={selectTimestamp}
        options={hasMaximum ? [...options, maximumOption] : options}
        selectedValue={paidDeadline.timestamp}
      />
      <Card style={styles.stepper}>
        <IconButton
          icon="remove"
          isDisabled={hasPassed(earlierTimestamp, now)}
          label={`${STEP_MINUTES} minutes less`}
          onPress={() => selectTimestamp(earlierTimestamp)}
        />
        <View aria-live="polite" style={styles.value}>
          <AppText align="center" variant="label">
            Paid until {formatTimeAndDay(paidDeadline.timestamp, now, locale.uses24HourClock())}
          </AppText>
        </View>
        <IconButton
          icon="add"
          isDisabled={paidDeadline.timestamp === postedDeadline.timestamp}
          label={`${STEP_MINUTES} minutes more`}
          onPress={() => selectTimestamp(laterTimestamp)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: Spacing.xxs },
  value: { flex: 1 },
});
