import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';

import { isConnectionError } from '@/api/errors';
import { refreshHistory } from '@/api/scan-cache';
import { useHistory } from '@/api/use-history';
import { Banner } from '@/components/banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionTitle } from '@/components/section';
import { Spacing } from '@/constants/design';
import { HistoryFooter } from '@/features/history/components/history-footer';
import { HistoryPlaceholder } from '@/features/history/components/history-placeholder';
import { HistoryRow } from '@/features/history/components/history-row';
import { useScanDeletion } from '@/features/history/hooks/use-scan-deletion';
import {
  buildSections,
  getMetadata,
  type HistoryEntry,
  type HistorySection,
  isPendingScan,
} from '@/features/history/lib/history-sections';
import { useDiscardScan } from '@/features/scan/hooks/use-discard-scan';
import { usePendingScans } from '@/features/scan/pending-scan-store';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { MINUTE_MS } from '@/lib/time';

// Day names change at midnight, which falls on a UTC quarter hour in every time zone.
const DAY_CHECK_INTERVAL_MS = 15 * MINUTE_MS;
// The height of the mounted rows, in screens.
const WINDOW_SIZE = 7;

export function HistoryPage(): ReactElement {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const now = useNow(DAY_CHECK_INTERVAL_MS);
  const history = useHistory();
  const isOffline = !useIsOnline() || isConnectionError(history.error);
  const pendingScans = usePendingScans();
  const discardScan = useDiscardScan();
  const { deletedScanIds, deleteSavedScan } = useScanDeletion();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [swipedScanId, setSwipedScanId] = useState<string | null>(null);
  const listRef = useRef<SectionList<HistoryEntry, HistorySection>>(null);
  useScrollToTop(listRef);
  // Closes a swiped row when the tab loses focus.
  useFocusEffect(useCallback(() => () => setSwipedScanId(null), []));

  const sections = useMemo(
    () => buildSections(history.data ?? [], pendingScans, deletedScanIds, now),
    [history.data, pendingScans, deletedScanIds, now],
  );
  const hasRows = sections.length > 0;

  function refreshList(): void {
    setIsRefreshing(true);
    void refreshHistory(queryClient).then(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetching && !history.isError) {
      void history.fetchNextPage();
    }
  }

  const staleBanner = (
    <Banner
      action={{ label: 'Retry', onPress: refreshList }}
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      message="Showing saved scans."
      title={isOffline ? 'You’re offline' : 'Couldn’t refresh'}
      tone="neutral"
    />
  );

  return (
    <Screen header={<ScreenHeader isLarge title="History" />} isScrollable={false}>
      <SectionList
        ListEmptyComponent={<HistoryPlaceholder history={history} />}
        ListFooterComponent={hasRows ? <HistoryFooter history={history} /> : null}
        ListFooterComponentStyle={styles.footer}
        ListHeaderComponent={hasRows && (isOffline || history.isError) ? staleBanner : null}
        ListHeaderComponentStyle={styles.header}
        aria-label="Scans"
        contentContainerStyle={styles.content}
        keyExtractor={(entry) => getMetadata(entry).id}
        onEndReached={loadNextPage}
        onScrollBeginDrag={() => setSwipedScanId(null)}
        ref={listRef}
        refreshControl={
          <RefreshControl
            colors={[colors.accent]}
            onRefresh={refreshList}
            progressBackgroundColor={colors.raised}
            refreshing={isRefreshing}
            tintColor={colors.neutral}
          />
        }
        renderItem={({ item, index, section }) => (
          <HistoryRow
            entry={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            isSwiped={getMetadata(item).id === swipedScanId}
            now={now}
            onDelete={isPendingScan(item) ? discardScan : deleteSavedScan}
            setSwipedScanId={setSwipedScanId}
          />
        )}
        renderSectionHeader={({ section }) => (
          <View style={[styles.sectionHeader, section !== sections[0] && styles.laterSection]}>
            <SectionTitle title={section.title} />
          </View>
        )}
        sections={sections}
        stickySectionHeadersEnabled={false}
        windowSize={WINDOW_SIZE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Spacing.md, paddingBottom: Spacing.md },
  header: { marginBottom: Spacing.xs },
  sectionHeader: { paddingVertical: Spacing.xs },
  laterSection: { paddingTop: Spacing.lg },
  footer: { marginTop: Spacing.md },
});
