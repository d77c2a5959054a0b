import type { ReactNode } from 'react';
import { AppText } from '@/components/app-text';
import { GLYPH_TILE_WIDTH } from '@/components/glyph-tile';
import { relief, space } from '@/theme';
import { CellRow, inRows, useColumnCount } from './grid-list';

interface TileRowsProps<Item> {
  title?: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  cellWidth?: number;
  /** Items beyond this many rows are left out. */
  mostRows?: number;
}

export const useCardColumns = (cellWidth: number): number => useColumnCount(cellWidth, space.md + relief.border);

/** A short grid inside a card. */
export function TileRows<Item>({
  title,
  items,
  renderItem,
  cellWidth = GLYPH_TILE_WIDTH,
  mostRows = Infinity,
}: TileRowsProps<Item>) {
  const columns = useCardColumns(cellWidth);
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
