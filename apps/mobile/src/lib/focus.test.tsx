import { render } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { moveFocusTo } from './focus';

test('a phone moves its screen reader to the view', () => {
  const send = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockImplementation(() => undefined);
  render(<View testID="target" ref={(view) => void (view && moveFocusTo(view))} />);
  expect(send).toHaveBeenCalledTimes(1);
  expect(send.mock.calls[0]).toMatchObject([{ props: { testID: 'target' } }, 'focus']);
});
