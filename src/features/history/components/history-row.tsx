import { type Dispatch, memo, type ReactElement, type SetStateAction } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Thumbnail } from '@/components/thumbnail';
import { type Palette, Radius, Size, Spacing } from '@/constants/design';
import { ReminderTime } from '@/features/history/components/reminder-time';
import { SwipeToDelete } from '@/features/history/components/swipe-to-delete';
import { describeEntry } from '@/features/history/lib/describe-entry';
import {
  getMetadata,
  type HistoryEntry,
  isPendingScan,
} from '@/features/history/lib/history-sections';
import { useScanImage } from '@/hooks/use-scan-image';
import { useStyles } from '@/hooks/use-theme';
import { useRootNavigation } from '@/navigation/routes';
import { useServices } from '@/services';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface HistoryRowProps {
  entry: HistoryEntry;
  now: Date;
  /** The first and the last row of a section round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  isSwiped: boolean;
  /** The list holds this state, so that a swipe closes the row that was open before. */
  setSwipedScanId: Dispatch<SetStateAction<string | null>>;
  onDelete: (scanId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  now,
  isFirst,
  isLast,
  isSwiped,
  setSwipedScanId,
  onDelete,
}: HistoryRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useRootNavigation();
  const { locale, photoFiles } = useServices();
  const scanId = getMetadata(entry).id;
  const serverThumbnail = useScanImage(scanId, 'thumbnail');
  const { badge, title, subtitle } = describeEntry(entry, now, locale.uses24HourClock());
  const canOpen = entry.status !== 'analyzing';

  function deleteEntry(): void {
    setSwipedScanId(null);
    onDelete(scanId);
  }

  function openEntry(): void {
    if (isPendingScan(entry)) {
      navigation.navigate('Analyzing', { scanId });
    } else if (entry.status === 'failed') {
      navigation.navigate('Retake');
    } else {
      navigation.navigate('Verdict', { scanId, isReadOnly: true });
    }
  }

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <SwipeToDelete
        isOpen={isSwiped}
        onClose={() => setSwipedScanId((swipedId) => (swipedId === scanId ? null : swipedId))}
        onDelete={deleteEntry}
        onOpen={() => setSwipedScanId(scanId)}
      >
        <Pressable
          accessibilityActions={[DELETE_ACTION]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === DELETE_ACTION.name) {
              deleteEntry();
            }
          }}
          onPress={canOpen && !isSwiped ? openEntry : undefined}
          role="button"
          style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
        >
          <Thumbnail
            source={
              isPendingScan(entry) ? { uri: photoFiles.getPhotoUri(scanId) } : serverThumbnail
            }
          />
          <View style={styles.text}>
            <Badge {...badge} />
            <AppText numberOfLines={2} variant="label">
              {title}
            </AppText>
            <View style={styles.details}>
              <AppText color="neutral" variant="caption">
                {subtitle}
              </AppText>
              {!isPendingScan(entry) && <ReminderTime now={now} scan={entry} />}
            </View>
          </View>
          {canOpen && <Icon color="neutral" name="chevron-forward" size={18} />}
        </Pressable>
      </SwipeToDelete>
    </View>
  );
});

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderColor: colors.border,
      borderWidth: Size.border,
      borderTopWidth: 0,
    },
    firstFrame: {
      borderTopWidth: Size.border,
      borderTopLeftRadius: Radius.card,
      borderTopRightRadius: Radius.card,
    },
    lastFrame: { borderBottomLeftRadius: Radius.card, borderBottomRightRadius: Radius.card },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.sm,
      padding: Spacing.sm,
      backgroundColor: colors.card,
    },
    pressedRow: { backgroundColor: colors.raised },
    text: { flex: 1, gap: 3 },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: Spacing.xs },
  });
