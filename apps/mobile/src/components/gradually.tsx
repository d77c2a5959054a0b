import type { ReactNode } from 'react';
import { AfterFirstPaint } from './after-first-paint';

interface GraduallyProps<Item> {
  items: readonly Item[];
  /** How many it takes to fill a screen. */
  first?: number;
  /** Gives each element its key. */
  children: (item: Item) => ReactNode;
}

/** For rows within a card or a sheet, where no list can scroll: a screenful at once, and the rest in growing batches. */
export function Gradually<Item>({ items, first = 18, children }: GraduallyProps<Item>) {
  return (
    <>
      {items.slice(0, first).map((item) => children(item))}
      {items.length > first && (
        <AfterFirstPaint>
          <Gradually items={items.slice(first)} first={2 * first}>
            {children}
          </Gradually>
        </AfterFirstPaint>
      )}
    </>
  );
}
