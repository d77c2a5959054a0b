import type { HostInstance, LayoutRectangle } from 'react-native';

/** Where a view is in the window. */
export const frameOf = (view: HostInstance): Promise<LayoutRectangle> =>
  new Promise((resolve) => view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })));
