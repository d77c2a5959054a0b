import { layout, space, themedStyles } from '@/theme';

/** Every kind of row starts its Chinese at the left edge and ends in its buttons, so that a list lines up. */
export const useRowStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.xs },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
  link: { flex: 1, minHeight: layout.touchTarget + space.lg, justifyContent: 'center', paddingVertical: space.sm },
}));
