import { act, renderHook } from '@testing-library/react-native';
import { useClock } from './use-clock';

test('one timer serves every listener, and stops with the last', () => {
  jest.useFakeTimers({ now: 0 });
  const [started, stopped] = [jest.spyOn(globalThis, 'setInterval'), jest.spyOn(globalThis, 'clearInterval')];
  const [first, second] = [1, 2].map(() => renderHook(() => useClock((now) => Math.floor(now / 1000))));
  expect(started).toHaveBeenCalledTimes(1);

  first.unmount();
  act(() => jest.advanceTimersByTime(2000));
  expect(second.result.current).toBe(2);
  expect(stopped).not.toHaveBeenCalled();
  second.unmount();
  expect(stopped).toHaveBeenCalledTimes(1);
});
