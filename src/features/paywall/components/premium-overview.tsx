import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FadeInView } from '@/components/fade-in-view';
import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Spacing } from '@/constants/design';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { PaywallReason } from '@/navigation/routes';

const REASON_TEXT: Record<PaywallReason, { title: string; message?: string }> = {
  upgrade: { title: 'Scan every sign,\nevery time' },
  quota: {
    title: 'Keep scanning',
    message: 'You’ve used today’s 3 free scans. They reset at midnight.',
  },
  history: { title: 'Keep every scan', message: 'Free scans are deleted after 7 days.' },
  car_finder: { title: 'Always find your car', message: 'Your 30-day car finder trial has ended.' },
};

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'scan', title: 'Unlimited scans', detail: 'Free: 3 a day' },
  { icon: 'time', title: 'Unlimited history', detail: 'Free: 7 days' },
  { icon: 'car', title: 'Unlimited car finder', detail: 'Free: 30-day trial' },
  { icon: 'flash', title: 'Priority reading', detail: 'Your scans go first' },
];

export function PremiumOverview({ reason }: { reason: PaywallReason }): ReactElement {
  const { title, message } = REASON_TEXT[reason];
  // On a small phone, the overview shrinks so that both plans stay in view.
  const isCompact = useIsCompact();

  return (
    <View style={isCompact ? styles.compactOverview : styles.overview}>
      <View style={styles.heading}>
        <AppText color="accent" variant="eyebrow">
          Curbsight Premium
        </AppText>
        <AppText role="heading" variant={isCompact ? 'headline' : 'display'}>
          {title}
        </AppText>
        {message && (
          <AppText color="neutral" variant={isCompact ? 'detail' : 'body'}>
            {message}
          </AppText>
        )}
      </View>
      {BENEFITS.map((benefit, index) => (
        <FadeInView accessible index={index} key={benefit.title} style={styles.benefit}>
          {isCompact ? (
            <Icon color="accent" name={benefit.icon} size={18} />
          ) : (
            <IconTile name={benefit.icon} />
          )}
          <View style={styles.benefitText}>
            <AppText variant="label">{benefit.title}</AppText>
            {!isCompact && (
              <AppText color="neutral" variant="caption">
                {benefit.detail}
              </AppText>
            )}
          </View>
        </FadeInView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: Spacing.sm, marginBottom: Spacing.xs },
  compactOverview: { gap: Spacing.xxs },
  heading: { gap: Spacing.xs, marginBottom: Spacing.xxs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  benefitText: { flex: 1 },
});
