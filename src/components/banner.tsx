import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { TextButton, type TextButtonProps } from '@/components/text-button';
import { Spacing, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

// The action moves below the text if less than this, times the font scale, is left for the text.
const MIN_TEXT_WIDTH = 140;

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  action?: TextButtonProps;
}

export function Banner({ icon, tone, title, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const borderColor = tone === 'neutral' ? colors.borderStrong : colors[tone];
  return (
    <Card style={[styles.banner, { borderColor }]}>
      <Icon color={tone} name={icon} />
      <View style={styles.body}>
        <View
          accessible
          role="alert"
          style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
          <AppText variant="label">{title}</AppText>
          {message !== undefined && (
            <AppText color="neutral" variant="caption">
              {message}
            </AppText>
          )}
        </View>
        {action && <TextButton {...action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm, paddingVertical: 0 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: Spacing.sm },
});
