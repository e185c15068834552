import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { TextButton, type TextButtonProps } from '@/components/text-button';
import { Spacing, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  action?: TextButtonProps;
}

export function Banner({ icon, tone, title, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = tone === 'neutral' ? colors.borderStrong : colors[tone];
  return (
    <Card style={[styles.banner, { borderColor }]}>
      <Icon color={tone} name={icon} />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {message !== undefined && (
          <AppText color="neutral" variant="caption">
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm, paddingVertical: 0 },
  text: { flex: 1, gap: 2, paddingVertical: Spacing.sm },
  action: { maxWidth: '45%' },
});
