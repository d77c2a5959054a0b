import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import '@/common/i18n';
import { InkSurface } from './ink-surface';

type Touch = [id: number, x: number, y: number];
type Callback = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onFinalize';

/** Plays the callbacks of a phone's gesture handler on a pad of 200 x 200, and returns the finished strokes. */
async function strokesAfter(...events: [Callback, ...Touch[]][]) {
  const onStroke = jest.fn();
  const screen = render(
    <GestureHandlerRootView>
      <InkSurface drawing={[]} onStroke={onStroke} />
    </GestureHandlerRootView>,
  );
  await act(async () =>
    screen.getByRole('img').props.onLayout({ nativeEvent: { layout: { width: 200, height: 200 } } }),
  );
  const { handlers } = getByGestureTestId('pen') as unknown as { handlers: Record<Callback, (event: object) => void> };
  for (const [callback, ...touches] of events) {
    await act(async () => handlers[callback]({ changedTouches: touches.map(([id, x, y]) => ({ id, x, y })) }));
  }
  return onStroke.mock.calls.map(([stroke]) => stroke.join(' '));
}

test('a second finger neither draws nor ends the stroke', async () => {
  const strokes = await strokesAfter(
    ['onTouchesDown', [0, 10, 10]],
    ['onTouchesDown', [1, 150, 150]],
    ['onTouchesMove', [1, 160, 160], [0, 50, 10]],
    ['onTouchesUp', [1, 160, 160]],
    ['onTouchesMove', [0, 90, 10]],
    ['onTouchesUp', [0, 90, 10]],
    ['onFinalize'],
  );
  expect(strokes).toEqual(['10,10 50,10 90,10']);
});

test('a stroke that leaves the pad stops at its edge, and is kept when the system takes the touch', async () => {
  const strokes = await strokesAfter(['onTouchesDown', [0, 10, 10]], ['onTouchesMove', [0, 900, -40]], ['onFinalize']);
  expect(strokes).toEqual(['10,10 200,0']);
});

test('a tap is a dot', async () => {
  expect(await strokesAfter(['onTouchesDown', [3, 70, 80]], ['onTouchesUp', [3, 70, 80]])).toEqual(['70,80']);
});
