import type { ReactElement } from 'react';

import type { ScanSide } from '@/api/types';
import { ChipGroup } from '@/components/chip-group';
import { Section } from '@/components/section';
import { PaidTimePicker } from '@/features/reminder/components/paid-time-picker';
import { createPaidDeadline } from '@/features/reminder/lib/paid-time';
import { type Deadline, isUnlimitedMeter, listDeadlines } from '@/lib/deadlines';
import { formatTimeAndDay } from '@/lib/time';
import { useServices } from '@/services';

interface DeadlinePickerProps {
  parkedAt: string;
  sideVerdict: ScanSide;
  postedDeadline: Deadline;
  deadline: Deadline;
  now: Date;
  onChange: (deadline: Deadline) => void;
}

/** Offers an earlier deadline at a meter, and a later one where the limit's hours end first. */
export function DeadlinePicker({
  parkedAt,
  sideVerdict,
  postedDeadline,
  deadline,
  now,
  onChange,
}: DeadlinePickerProps): ReactElement {
  const { locale } = useServices();
  const [, extension] = listDeadlines(sideVerdict);
  const paidDeadline = createPaidDeadline(deadline.timestamp, postedDeadline);

  return (
    <>
      {sideVerdict.isPaymentRequired && (
        <PaidTimePicker
          hasMaximum={!isUnlimitedMeter(sideVerdict)}
          now={now}
          onChange={onChange}
          paidDeadline={paidDeadline}
          parkedAt={parkedAt}
          postedDeadline={postedDeadline}
        />
      )}
      {extension && paidDeadline === postedDeadline && (
        <Section title="Stay until">
          <ChipGroup
            label="Stay until"
            onSelect={(timestamp) =>
              onChange(timestamp === extension.timestamp ? extension : postedDeadline)
            }
            options={[postedDeadline, extension].map(({ timestamp, moveBy }) => ({
              value: timestamp,
              label: formatTimeAndDay(moveBy, now, locale.uses24HourClock()),
            }))}
            selectedValue={deadline.timestamp}
          />
        </Section>
      )}
    </>
  );
}
