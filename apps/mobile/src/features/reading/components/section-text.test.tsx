import { readablePassage, type Passage } from '@mandarin/content/passages';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScriptContext } from '@/hooks/use-script';
import { SectionText } from './section-text';

const token = (simplified: string, traditional = simplified, pinyin: string | null = null) => ({
  simplified,
  traditional,
  pinyin,
  entryId: null,
});
const TITLE = { simplified: '钱', traditional: '錢' };
const PASSAGE: Passage = {
  id: 'money',
  tier: 1,
  topic: 'society',
  title: TITLE,
  englishTitle: 'Money',
  opening: TITLE,
  characterCount: 3,
  isStarter: false,
  isDialogue: false,
  series: null,
  titleTokens: [token('钱', '錢')],
  tokens: [token('去', '去', 'qu4'), token('银行', '銀行', 'yin2 hang2'), token('。')],
  translations: [{ start: 0, end: 3, english: 'Go to the bank.' }],
  meanings: new Map(),
  sourceUrl: null,
};

const [onTap, onSpoken] = [jest.fn(), jest.fn()];
const [section] = readablePassage(PASSAGE).atHand;
const showsReading = ({ simplified }: { simplified: string }) => simplified !== '去';
const text = (spokenToken: number | null) => (
  <ScriptContext value="traditional">
    <SectionText
      {...{ section, showsReading, spokenToken, onTap, onSpoken }}
      isFirst
      translated={false}
      selected={null}
    />
  </ScriptContext>
);

beforeEach(() => jest.clearAllMocks());

test('each character, and no punctuation, is a button that reports its place', () => {
  render(text(null));
  expect(screen.getAllByRole('button').map(({ props }) => props.children)).toEqual([...'錢去銀行']);
  fireEvent.press(screen.getByText('行'));
  expect(onTap).toHaveBeenCalledWith({ token: 2, offset: 1 }, expect.anything());
});

test('the spoken token is marked without its punctuation, and asks once to be kept in view', () => {
  render(text(null));
  screen.rerender(text(1));
  screen.rerender(text(1));
  expect(screen.getAllByTestId('spoken').map(({ props }) => props.children)).toEqual([...'銀行']);
  expect(onSpoken).toHaveBeenCalledTimes(1);
});

test('a reading stands only over the words that are to have one', () => {
  render(text(null));
  expect(screen.getAllByTestId('reading', { includeHiddenElements: true }).map(({ props }) => props.children)).toEqual([
    'yínháng',
  ]);
});
