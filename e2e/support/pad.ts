import type { Page } from '@playwright/test';

type Stroke = readonly (readonly [x: number, y: number])[];

const parseStrokes = (text: string): Stroke[] =>
  text.split('/').map((stroke) => [...stroke.matchAll(/(\d+),(\d+)/g)].map(([, x, y]) => [Number(x), Number(y)]));

/** Model-written drawings, in hundredths of the pad. They owe nothing to the stroke data. */
export const DRAWINGS = {
  你: parseStrokes(`32,10 25,30 10,50 / 23,36 23,90 / 53,10 48,28 39,44 / 48,30 88,29 80,44 / 63,40 64,88 55,82
    / 50,55 40,76 / 75,55 88,75`),
  好: parseStrokes(`30,10 24,38 16,60 42,82 / 40,34 32,64 10,88 / 6,38 46,35 / 54,18 85,17 70,36 / 70,36 73,60 71,90 59,84
    / 48,54 95,53`),
};

export const padOf = (page: Page) => page.getByRole('img', { name: /^Drawing pad/ });
export const candidatesOf = (page: Page) =>
  page.getByRole('group', { name: 'Matching characters' }).getByRole('button');

/** Where on the page each point of some strokes lies. */
export async function onPad(
  page: Page,
  strokes: readonly Stroke[],
  pad = padOf(page),
): Promise<{ x: number; y: number }[][]> {
  const box = await pad.boundingBox();
  if (!box) throw new Error('The pad is not showing');
  return strokes.map((stroke) =>
    stroke.map(([x, y]) => ({ x: box.x + (box.width * x) / 100, y: box.y + (box.height * y) / 100 })),
  );
}

export async function drawWithMouse(page: Page, strokes: readonly Stroke[], pad = padOf(page)): Promise<void> {
  for (const [first, ...rest] of await onPad(page, strokes, pad)) {
    await page.mouse.move(first.x, first.y);
    await page.mouse.down();
    for (const { x, y } of rest) await page.mouse.move(x, y, { steps: 3 });
    await page.mouse.up();
  }
}
