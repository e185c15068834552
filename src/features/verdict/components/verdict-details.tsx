import type { ReactElement } from 'react';

import type { ScanDetail, Side } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Disclaimer } from '@/components/disclaimer';
import { FadeInView } from '@/components/fade-in-view';
import { LowConfidenceBanner } from '@/components/low-confidence-banner';
import { Section } from '@/components/section';
import { ReminderRow } from '@/features/reminder/components/reminder-row';
import { usePaidScan } from '@/features/reminder/hooks/use-paid-scan';
import { RuleList } from '@/features/verdict/components/rule-list';
import { SidePicker } from '@/features/verdict/components/side-picker';
import { VerdictCard } from '@/features/verdict/components/verdict-card';
import { WeekGrid } from '@/features/verdict/components/week-grid';
import { isRecentScan } from '@/features/verdict/lib/scan-age';
import { summarizeVerdict, type VerdictSummary } from '@/features/verdict/lib/verdict-summary';
import { useNow } from '@/hooks/use-now';
import { findSideVerdict } from '@/lib/sides';
import { formatTimeAndDay } from '@/lib/time';
import { useServices } from '@/services';

interface VerdictDetailsProps {
  scan: ScanDetail;
  side: Side;
  isReadOnly: boolean;
  onSelectSide: (side: Side) => void;
}

export function VerdictDetails({
  scan,
  side,
  isReadOnly,
  onSelectSide,
}: VerdictDetailsProps): ReactElement {
  const now = useNow();
  const uses24HourClock = useServices().locale.uses24HourClock();
  const paidScan = usePaidScan(scan);
  const sideVerdict = findSideVerdict(scan, side);
  const isRecent = isRecentScan(scan, now);

  function getSummary(summarizedSide: Side): VerdictSummary {
    return summarizeVerdict(paidScan, summarizedSide, now, uses24HourClock);
  }

  return (
    <>
      {!isRecent && (
        <AppText color="neutral" variant="detail">
          For a car parked at {formatTimeAndDay(scan.takenAt, now, uses24HourClock)}
        </AppText>
      )}
      {scan.isLowConfidence && <LowConfidenceBanner />}
      <VerdictCard isLowConfidence={scan.isLowConfidence} side={side} summary={getSummary(side)} />
      <Disclaimer />
      {sideVerdict && sideVerdict.usedPermitZones.length > 0 && (
        <Banner
          icon="id-card"
          message="Zone names repeat between cities. Make sure that yours is valid here."
          title={`Relies on your zone ${sideVerdict.usedPermitZones.join(' and ')} permit`}
          tone="accent"
        />
      )}
      {side !== 'both' && (
        <FadeInView>
          <Section title={isReadOnly ? 'Sides of the pole' : 'Which side is your car on?'}>
            <SidePicker
              getSummary={getSummary}
              isLowConfidence={scan.isLowConfidence}
              onSelect={onSelectSide}
              selectedSide={side}
            />
          </Section>
        </FadeInView>
      )}
      <ReminderRow isReadOnly={isReadOnly} now={now} scanId={scan.id} side={side} />
      {!isReadOnly && scan.lat === null && (
        <Banner
          icon="location"
          message="Find Car needs your precise location."
          title="Spot not saved"
          tone="neutral"
        />
      )}
      <FadeInView index={1}>
        <Section title="On this pole · tap to zoom">
          <RuleList now={now} scan={scan} />
        </Section>
      </FadeInView>
      {sideVerdict && (
        <FadeInView index={2}>
          <Section title={isRecent ? 'Next 7 days' : '7 days from the scan'}>
            <WeekGrid now={now} schedule={sideVerdict.schedule} />
          </Section>
        </FadeInView>
      )}
    </>
  );
}
