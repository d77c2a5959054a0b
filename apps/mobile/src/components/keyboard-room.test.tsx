import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardRoom } from './keyboard-room';

const HEIGHT = 800;
const SYSTEM_BARS = 72;

/** Sends what the platform sends: iOS tells before and after, and Android only after. */
const keyboard = (change: 'Show' | 'Hide', screenY: number) =>
  act(async () => {
    for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
      DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates: { screenY, height: HEIGHT - screenY } });
    }
  });

test('makes room each time the keyboard opens, and leaves no strip when it closes', async () => {
  render(<KeyboardRoom testID="room" />);
  const layout = { x: 0, y: 0, width: 400, height: HEIGHT };
  await act(async () => fireEvent(screen.getByTestId('room'), 'layout', { persist() {}, nativeEvent: { layout } }));
  for (let time = 0; time < 2; time++) {
    await keyboard('Show', 500);
    expect(screen.getByTestId('room')).toHaveStyle({ paddingBottom: 300 });
    // ReactRootView gives the height of the area between the system bars.
    await keyboard('Hide', Platform.OS === 'android' ? HEIGHT - SYSTEM_BARS : HEIGHT);
    expect(screen.getByTestId('room')).toHaveStyle({ paddingBottom: 0 });
  }
});
