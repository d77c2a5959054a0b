import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { GLYPH_TILE_WIDTH } from '@/components/glyph-tile';
import { KeptScrollView } from '@/components/kept-scroll-view';
import { layout, space } from '@/theme';
import { LongList } from '@/components/long-list';

/** The least that a row takes, with the gap below it. */
const ROW_HEIGHT = 70;

interface GridSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface GridListProps<Item> {
  sections: readonly GridSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  /** The least width of a cell, at the usual text size. */
  cellWidth?: number;
  header?: ReactElement;
  /** The least height of the header, and of any bars around the grid but the title's. */
  takenHeight?: number;
  empty?: ReactElement;
}

/** How many cells fit side by side on a screen, less `inset` at each side. */
export function useColumnCount(cellWidth: number, inset = 0): number {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, layout.contentMaxWidth) - 2 * (space.lg + inset);
  return Math.max(1, Math.floor((room + space.sm) / (cellWidth * fontScale + space.sm)));
}

export function inRows<Item>(items: readonly Item[], columns: number): Item[][] {
  const count = Math.ceil(items.length / columns);
  return Array.from({ length: count }, (_, row) => items.slice(row * columns, (row + 1) * columns));
}

/** One row of a grid. Empty cells keep a short row in line with the others. */
export function CellRow({ cells, columns }: { cells: readonly ReactNode[]; columns: number }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} style={styles.cell}>
          {cells[column]}
        </View>
      ))}
    </View>
  );
}

/** A long grid in titled sections, which renders only the rows near the screen. */
export function GridList<Item>({
  sections,
  renderItem,
  cellWidth = GLYPH_TILE_WIDTH,
  header,
  takenHeight,
  empty,
}: GridListProps<Item>) {
  const columns = useColumnCount(cellWidth);
  const rows = useMemo(
    () =>
      sections.flatMap(({ title, items }) =>
        inRows(items, columns).map((cells, row) => ({
          title: row === 0 ? title : undefined,
          items: cells,
        })),
      ),
    [sections, columns],
  );
  return (
    <LongList
      data={rows}
      renderScrollComponent={(props) => <KeptScrollView {...props} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      // Keyed by place, another order rewrites the cells that are there instead of building new ones.
      keyExtractor={(_, index) => String(index)}
      rowHeight={ROW_HEIGHT}
      takenHeight={takenHeight}
      renderRow={(row) => (
        <View style={styles.item}>
          {row.title !== undefined && (
            <AppText variant="overline" color="softText" role="heading" aria-level={2} style={styles.title}>
              {row.title}
            </AppText>
          )}
          <CellRow cells={row.items.map(renderItem)} columns={columns} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.xxl },
  header: { gap: space.md, paddingBottom: space.sm },
  item: { gap: space.sm, paddingBottom: space.sm },
  title: { paddingTop: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1, minWidth: 0 },
});
