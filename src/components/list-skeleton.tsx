import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { Skeleton } from '@/components/skeleton';
import { THUMBNAIL_SIZE } from '@/components/thumbnail';
import { Radius, Spacing } from '@/constants/design';

export function ListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <View accessible aria-label="Loading" role="progressbar">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton {...THUMBNAIL_SIZE} />
            <View style={styles.text}>
              <Skeleton borderRadius={Radius.pill} height={20} width={96} />
              <Skeleton height={14} width="70%" />
              <Skeleton height={12} width="40%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm, padding: Spacing.sm },
  text: { flex: 1, gap: Spacing.xs },
});
