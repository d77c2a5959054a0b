import type { LayoutRectangle } from 'react-native';

export async function frameOf(view: HTMLElement): Promise<LayoutRectangle> {
  const { x, y, width, height } = view.getBoundingClientRect();
  return { x, y, width, height };
}
