import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { type Palette, Size } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

/** A card with a separator between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separatedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    group: { padding: 0, overflow: 'hidden' },
    separatedRow: { borderTopColor: colors.border, borderTopWidth: Size.border },
  });
