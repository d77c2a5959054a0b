import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import '@/common/i18n';
import { SwipeCard } from './swipe-card';

async function swiped(revealed: boolean, end: Record<string, number>) {
  const handlers = { onReveal: jest.fn(), onGrade: jest.fn() };
  render(
    <GestureHandlerRootView>
      <SwipeCard revealed={revealed} leavesAs={null} sidewaysOnly={false} {...handlers}>
        {null}
      </SwipeCard>
    </GestureHandlerRootView>,
  );
  const still = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('card-swipe'), [
      { ...still, state: State.BEGAN },
      { ...still, state: State.ACTIVE },
      { ...still, state: State.END, ...end },
    ]),
  );
  return handlers;
}

test.each([
  ['right', { translationX: 120, translationY: 30 }, ['good']],
  ['left', { translationX: -120, translationY: -60 }, ['again']],
  ['up', { translationX: 40, translationY: -120 }, ['easy']],
  ['a short, fast flick', { translationX: 40, velocityX: 900 }, ['good']],
  ['down', { translationX: 40, translationY: 200 }, []],
  ['too short', { translationX: 60 }, []],
  ['a twitch', { translationX: 10, velocityX: 3000 }, []],
  ['on its way back', { translationX: 120, velocityX: -900 }, []],
  ['cancelled by the system', { translationX: 200, state: State.CANCELLED }, []],
])('a swipe: %s', async (_name, end, grades) => {
  expect((await swiped(true, end)).onGrade.mock.calls.flat()).toEqual(grades);
});

test('a swipe before the answer shows only reveals it', async () => {
  const { onGrade, onReveal } = await swiped(false, { translationX: 200 });
  expect(onGrade).not.toHaveBeenCalled();
  expect(onReveal).toHaveBeenCalledTimes(1);
});
