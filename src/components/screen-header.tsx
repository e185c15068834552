import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, FontScaleLimit } from '@/components/app-text';
import { TextButton, type TextButtonProps } from '@/components/text-button';
import { Size, Spacing } from '@/constants/design';

interface ScreenHeaderProps {
  title?: string;
  /** Tabs have a large title; the screens above them have a compact one. */
  isLarge?: boolean;
  action?: TextButtonProps;
}

export function ScreenHeader({ title, isLarge = false, action }: ScreenHeaderProps): ReactElement {
  return (
    <FontScaleLimit>
      <View style={styles.header}>
        {title !== undefined && (
          <AppText
            numberOfLines={2}
            role="heading"
            style={styles.title}
            variant={isLarge ? 'headline' : 'title'}
          >
            {title}
          </AppText>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: Size.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Spacing.md,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xxs,
  },
  title: { flex: 1 },
  action: { maxWidth: '55%' },
});
