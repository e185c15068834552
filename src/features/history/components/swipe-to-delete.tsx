import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Opacity, type Palette, Spacing } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe to the left reveals a Delete button behind `children`. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Swipeable
      onSwipeableWillClose={() => setIsOpen(false)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      overshootRight={false}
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
