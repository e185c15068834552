import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Box } from '@/api/types';
import { Motion } from '@/constants/design';
import {
  clampTransform,
  type Dimensions,
  fitPhoto,
  focusPanel,
  IDENTITY_TRANSFORM,
  zoomTransform,
} from '@/features/verdict/lib/photo-transform';
import { useTheme } from '@/hooks/use-theme';

const OUTLINE_WIDTH = 3;

interface ZoomablePhotoProps {
  source: ImageSource;
  viewport: Dimensions;
  /** The panel to outline. */
  box: Box;
  /** Each change animates to the panel or to the whole photo. Gestures continue from there. */
  isPanelFocused: boolean;
  onError: () => void;
}

export function ZoomablePhoto({
  source,
  viewport,
  box,
  isPanelFocused,
  onError,
}: ZoomablePhotoProps): ReactElement {
  const { colors } = useTheme();
  const [imageSize, setImageSize] = useState<Dimensions | null>(null);
  const isLoaded = imageSize !== null;
  const layout = useMemo(() => fitPhoto(imageSize ?? viewport, viewport), [imageSize, viewport]);
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  useEffect(() => {
    const target = isLoaded && isPanelFocused ? focusPanel(box, layout) : IDENTITY_TRANSFORM;
    transform.set(withTiming({ ...target }, { duration: Motion.fadeMs }));
  }, [box, isLoaded, isPanelFocused, layout, transform]);

  const pinchGesture = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(zoomTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
    });
  const panGesture = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout));
    });

  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const outlineStyle = {
    left: box.x * layout.photo.width,
    top: box.y * layout.photo.height,
    width: box.width * layout.photo.width,
    height: box.height * layout.photo.height,
    outlineColor: colors.warningFill,
    outlineWidth: OUTLINE_WIDTH / (isPanelFocused ? focusPanel(box, layout).scale : 1),
  };

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
      <View accessible aria-label="Your photo of the sign" role="img" style={styles.viewport}>
        <Animated.View style={[layout.photo, photoStyle]} testID="zoomed-photo">
          <Image
            // A bitmap that is reduced to the view's size blurs when it is zoomed.
            allowDownscaling={false}
            onError={onError}
            onLoad={(event) => setImageSize(event.source)}
            source={source}
            style={StyleSheet.absoluteFill}
            testID="sign-photo"
          />
          {isLoaded && <View style={[styles.outline, outlineStyle]} />}
        </Animated.View>
        {!isLoaded && <ActivityIndicator color={colors.neutral} style={StyleSheet.absoluteFill} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  outline: { position: 'absolute', borderRadius: 2, outlineStyle: 'solid' },
});
