import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { routes } from '@/common/routes';
import { Markdown } from './markdown';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

test('shows an example as three lines, with escaped marks as text', () => {
  render(<Markdown source={'> 你好。\\\n> *Nǐhǎo.*\\\n> "Hello" & \\*hi\\*.'} />);
  expect(screen.getByText('你好。 Nǐhǎo. "Hello" & *hi*.')).toBeTruthy();
});

test('the links of a list open a word or a character', () => {
  render(<Markdown source={'### Words\n\n- HSK 3 [銀行](<银行|銀行|yin2 hang2>) [隻](<只|隻|zhi1>)'} />);
  for (const link of screen.getAllByRole('link')) fireEvent.press(link);
  expect(jest.mocked(router.push).mock.calls).toEqual([
    [routes.word('银行|銀行|yin2 hang2')],
    [routes.character('隻', 'zhi1')],
  ]);
});
