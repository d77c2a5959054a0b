import type { Ref } from 'react';
import { FlatList, View, type CellRendererProps, type FlatListProps, type LayoutChangeEvent } from 'react-native';
import { reportScrollPosition } from '@/lib/scroll-position';

/**
 * On the web, everything on a covered screen measures nothing. A list that believed that would lose its rows' heights,
 * and be blank or out of place when the learner came back.
 */
function Cell<Item>({ onLayout, style, children }: CellRendererProps<Item>) {
  const measure = (event: LayoutChangeEvent) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
  return (
    <View style={style} onLayout={onLayout && measure}>
      {children}
    </View>
  );
}

/** A long list, which draws only the rows near the view and keeps its place under another screen. */
export function VirtualList<Item>(props: Omit<FlatListProps<Item>, 'onLayout'> & { ref?: Ref<FlatList<Item>> }) {
  return <FlatList {...props} CellRendererComponent={Cell} onLayout={reportScrollPosition} />;
}
