import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Button } from './Button';

const PAGE_ROW_COUNT = 50;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  initialRowCount: number;
  /** The label of the button that adds the next page. */
  moreLabel: string;
  /** Returns a row with a key. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A list inside a scroll view, where it cannot be virtualized and so grows on request. */
export function PagedRows<Item>({
  items,
  initialRowCount,
  moreLabel,
  renderRow,
}: PagedRowsProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <View style={styles.rows}>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          label={moreLabel}
          variant="plain"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
