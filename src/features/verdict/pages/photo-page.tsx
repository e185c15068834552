import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { type Palette, Radius, Spacing } from '@/constants/design';
import { ZoomablePhoto } from '@/features/verdict/components/zoomable-photo';
import type { Dimensions } from '@/features/verdict/lib/photo-transform';
import { useScanImage } from '@/hooks/use-scan-image';
import { useStyles } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/routes';

export function PhotoPage({ navigation, route }: RootScreenProps<'Photo'>): ReactElement {
  const { scanId, box, title, signText } = route.params;
  const styles = useStyles(createStyles);
  const source = useScanImage(scanId, 'photo');
  const [viewport, setViewport] = useState<Dimensions | null>(null);
  const [isPanelFocused, setIsPanelFocused] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const header = (
    <ScreenHeader action={{ label: 'Close', onPress: () => navigation.goBack() }} title={title} />
  );

  if (hasFailed) {
    return (
      <Screen header={header}>
        <StateView
          action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
          icon="image-outline"
          message="Check your connection and try again."
          title="The photo didn’t load"
          tone="neutral"
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          {signText && (
            <AppText align="center" color="neutral" numberOfLines={3} variant="caption">
              Read as {signText}
            </AppText>
          )}
          <Button
            icon={isPanelFocused ? 'contract' : 'expand'}
            label={isPanelFocused ? 'Show whole photo' : 'Zoom to this sign'}
            onPress={() => setIsPanelFocused(!isPanelFocused)}
            variant="secondary"
          />
        </>
      }
      header={header}
      isScrollable={false}
    >
      <View
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
        style={styles.frame}
        testID="photo-frame"
      >
        {viewport && (
          <ZoomablePhoto
            box={box}
            isPanelFocused={isPanelFocused}
            onError={() => setHasFailed(true)}
            source={source}
            viewport={viewport}
          />
        )}
      </View>
    </Screen>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      marginHorizontal: Spacing.md,
      overflow: 'hidden',
      backgroundColor: colors.card,
      borderRadius: Radius.hero,
    },
  });
