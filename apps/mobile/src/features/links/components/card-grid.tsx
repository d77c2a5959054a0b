import type { ReactNode } from 'react';
import { AppText } from '@/components/app-text';
import { GLYPH_TILE_WIDTH } from '@/components/glyph-tile';
import { relief, space } from '@/theme';
import { CellRow, inRows, useColumnCount } from './grid-list';

interface CardGridProps<Item> {
  title?: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  cellWidth?: number;
  /** Items beyond this many rows are left out. */
  mostRows?: number;
}

/** A short grid inside a card. */
export function CardGrid<Item>({
  title,
  items,
  renderItem,
  cellWidth = GLYPH_TILE_WIDTH,
  mostRows = Infinity,
}: CardGridProps<Item>) {
  const columns = useColumnCount(cellWidth, space.md + relief.border);
  return (
    <>
      {title !== undefined && (
        <AppText variant="overline" color="softText">
          {title}
        </AppText>
      )}
      {inRows(items.slice(0, mostRows * columns), columns).map((row, index) => (
        <CellRow key={index} cells={row.map(renderItem)} columns={columns} />
      ))}
    </>
  );
}
