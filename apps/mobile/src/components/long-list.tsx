import { memo, useCallback, type ReactNode, type Ref } from 'react';
import { Dimensions, FlatList, InteractionManager, Platform, type FlatListProps } from 'react-native';

/** No list starts higher than the bottom of a title bar. */
const ABOVE_ANY_LIST = 68;
const FRAME_MS = 16;

// Without a deadline, a list on the web draws further rows only when the browser is idle, which a wheel never lets it be.
if (Platform.OS === 'web') InteractionManager.setDeadline(FRAME_MS);

interface LongListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  ref?: Ref<FlatList<Item>>;
  data: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
  /** The least that a row takes. It sets how many are drawn before the screen first shows. */
  rowHeight: number;
  /** The least that the header, the tabs and whatever else shares the screen take. */
  takenHeight?: number;
}

const Row = memo(function Row({ render, index }: { render: (index: number) => ReactNode; index: number }) {
  return render(index);
});

/** Draws a screenful at once and the rest as it nears the view. Scrolling never draws a row again. */
export function LongList<Item>({ data, renderRow, rowHeight, takenHeight = 0, ...rest }: LongListProps<Item>) {
  const room = Dimensions.get('window').height - ABOVE_ANY_LIST;
  const rowsIn = (height: number) => Math.max(1, Math.ceil(height / rowHeight));
  const render = useCallback((index: number) => renderRow(data[index], index), [renderRow, data]);
  const renderItem = useCallback(({ index }: { index: number }) => <Row render={render} index={index} />, [render]);
  return (
    <FlatList
      initialNumToRender={rowsIn(room - takenHeight)}
      maxToRenderPerBatch={rowsIn(room / 2)}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      {...rest}
      data={data}
      renderItem={renderItem}
    />
  );
}
