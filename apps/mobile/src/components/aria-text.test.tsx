import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from './app-text';
import { ErrorText } from './error-text';
import { Icon } from './icon';

const announced = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
beforeEach(() => jest.clearAllMocks());

test('an error is announced when it appears and when it changes, and not at each render', () => {
  render(<ErrorText>Wrong password.</ErrorText>);
  screen.rerender(<ErrorText>Wrong password.</ErrorText>);
  screen.rerender(<ErrorText>Try in {5} minutes.</ErrorText>);
  expect(announced()).toEqual(['Wrong password.', 'Try in 5 minutes.']);
});

test('live text is a live region on Android, and its changes are announced on iOS', () => {
  render(<AppText aria-live="polite">3 passages</AppText>);
  screen.rerender(<AppText aria-live="polite">9 passages</AppText>);
  const heard = [announced(), screen.getByText('9 passages').props.accessibilityLiveRegion];
  expect(heard).toEqual(Platform.OS === 'ios' ? [['9 passages'], 'none'] : [[], 'polite']);
  screen.rerender(<AppText aria-live="off">1 passage</AppText>);
  expect(announced()).not.toContain('1 passage');
});

// The testing library itself heeds aria-hidden on any element, so the native properties are what is checked.
test.each([
  [
    'hidden text',
    <AppText key="text" aria-hidden>
      人
    </AppText>,
  ],
  ['an icon', <Icon key="icon" name="close" />],
])('%s has the properties that hide it from VoiceOver and TalkBack', async (_name, element) => {
  render(element);
  // An icon draws itself once its font has loaded.
  await act(async () => undefined);
  expect(
    screen.UNSAFE_root.findAllByProps({
      accessibilityElementsHidden: true,
      importantForAccessibility: 'no-hide-descendants',
    }),
  ).not.toHaveLength(0);
});
