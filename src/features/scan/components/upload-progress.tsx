import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ScanStage } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { type Palette, Radius, Spacing } from '@/constants/design';
import { ScanLine } from '@/features/scan/components/scan-line';
import { useScanStage } from '@/features/scan/hooks/use-scan-stage';
import { useStyles, useTheme } from '@/hooks/use-theme';
import { useServices } from '@/services';

const STEP_ICON_SIZE = 24;

const STEPS = [
  { label: 'Sending photo', completedLabel: 'Photo sent' },
  { label: 'Reading words and arrows', completedLabel: 'Words and arrows read' },
  { label: 'Checking the time', completedLabel: 'Time checked' },
];

const COMPLETED_STEP_COUNTS: Record<ScanStage, number> = {
  queued: 1,
  reading: 1,
  failed: 1,
  evaluating: 2,
  done: 3,
};

export function UploadProgress({ scanId }: { scanId: string }): ReactElement {
  const { photoFiles } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const stage = useScanStage(scanId);
  const activeIndex = stage === null ? 0 : COMPLETED_STEP_COUNTS[stage];

  return (
    <>
      <View style={styles.photo}>
        <Image
          accessibilityLabel="Your photo of the signs"
          cachePolicy="none"
          source={photoFiles.getPhotoUri(scanId)}
          style={StyleSheet.absoluteFill}
        />
        <ScanLine />
      </View>
      <ListGroup>
        {STEPS.map(({ label, completedLabel }, index) => (
          <View accessible aria-busy={index === activeIndex} key={label} style={styles.step}>
            <View style={styles.stepIcon}>
              {index === activeIndex ? (
                <ActivityIndicator color={colors.accent} />
              ) : (
                <Icon
                  color={index < activeIndex ? 'success' : 'neutral'}
                  name={index < activeIndex ? 'checkmark-circle' : 'ellipse-outline'}
                  size={STEP_ICON_SIZE}
                />
              )}
            </View>
            <AppText
              color={index > activeIndex ? 'neutral' : 'text'}
              style={styles.stepLabel}
              variant="label"
            >
              {index < activeIndex ? completedLabel : label}
            </AppText>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    photo: {
      flexGrow: 1,
      minHeight: 200,
      overflow: 'hidden',
      backgroundColor: colors.raised,
      borderRadius: Radius.hero,
    },
    step: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.sm,
      paddingHorizontal: Spacing.md,
      paddingVertical: Spacing.sm,
    },
    stepIcon: { width: STEP_ICON_SIZE, height: STEP_ICON_SIZE, justifyContent: 'center' },
    stepLabel: { flex: 1 },
  });
