import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Tappable } from './tappable';

test('a raised button sinks by degrees, and rises again', async () => {
  jest.useFakeTimers();
  const depths = () =>
    jest.mocked(View.prototype.setNativeProps).mock.calls.map(([{ style }]) => style.transform[0].translateY);
  const send = async (event: string) => {
    fireEvent(screen.getByRole('button'), event);
    await act(() => jest.advanceTimersByTimeAsync(200));
  };
  render(<Tappable sinks />);
  expect(depths()).toEqual([]);

  await send('pressIn');
  expect(depths().some((depth) => depth > 0 && depth < 2)).toBe(true);
  expect(depths().at(-1)).toBe(2);
  await send('pressOut');
  expect(depths().at(-1)).toBe(0);
});
