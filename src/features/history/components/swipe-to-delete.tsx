import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Opacity, type Palette, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface SwipeToDeleteProps {
  /** True from the start of a swipe until the row has closed. Setting it to false closes the row. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe to the left reveals a Delete button behind `children`. */
export function SwipeToDelete({
  isOpen,
  onOpen,
  onClose,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (isOpen) {
      return () => swipeable?.close();
    }
  }, [isOpen]);

  return (
    <Swipeable
      onSwipeableClose={onClose}
      onSwipeableOpenStartDrag={onOpen}
      overshootRight={false}
      ref={swipeableRef}
      renderRightActions={() => (
        <Pressable
          aria-hidden={!isOpen}
          onPress={onDelete}
          role="button"
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Icon color="onFill" name="trash" />
          <AppText color="onFill" variant="label">
            Delete
          </AppText>
        </Pressable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      minWidth: 88,
      alignItems: 'center',
      justifyContent: 'center',
      gap: Spacing.xxs,
      paddingHorizontal: Spacing.md,
      backgroundColor: colors.destructiveFill,
    },
    pressed: { opacity: Opacity.pressed },
  });
