import type { Entry } from '@mandarin/content/dictionary';
import { createContentPack, type Manifest } from '@mandarin/content/pack';
import { search, type SearchResults as Results } from '@mandarin/content/search';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { ContentPackContext } from '@/hooks/use-content';
import '@/common/i18n';
import { SearchResults } from './search-results';

jest.mock('@mandarin/content/search', () => ({ ...jest.requireActual('@mandarin/content/search'), search: jest.fn() }));
jest.mock('expo/fetch', () => ({}));
jest.mock('@/features/billing/use-locks', () => ({ useLocks: () => ({ isLocked: () => false }) }));
jest.mock('@/features/downloads/use-parts', () => ({ usePresentParts: () => new Set() }));

function found(simplified: string): Results {
  const entry: Entry = {
    id: simplified,
    simplified,
    traditional: simplified,
    pinyin: 'hao3',
    senses: [],
    measureWords: [],
    variantOf: [],
    seeAlso: [],
    taiwanPinyin: null,
    otherPinyin: [],
    hskLevel: null,
    frequency: 0,
    wordClasses: '',
    source: 'cedict',
  };
  return { groups: [{ kind: 'pinyin', rows: [{ type: 'word', entry }], hasMore: false }] };
}

test('the last answer stays until the next is there, and a slow one never replaces a newer one', async () => {
  jest.useFakeTimers();
  const answerers = new Map<string, (results: Results) => void>();
  jest.mocked(search).mockImplementation((_, text) => new Promise((resolve) => answerers.set(text, resolve)));
  const answer = (text: string, word: string) =>
    act(async () => {
      answerers.get(text)?.(found(word));
      await jest.advanceTimersByTimeAsync(1000);
    });
  const pack = createContentPack({} as Manifest, { openDatabase: jest.fn(), readBytes: jest.fn() });
  const client = new QueryClient();
  const resultsFor = (text: string) => (
    <QueryClientProvider client={client}>
      <ContentPackContext value={pack}>
        <SearchResults text={text} onChoose={jest.fn()} />
      </ContentPackContext>
    </QueryClientProvider>
  );

  render(resultsFor('h'));
  await answer('h', '和');
  screen.rerender(resultsFor('ha'));
  screen.rerender(resultsFor('hao'));
  expect(screen.getByText('和')).toBeTruthy();

  await answer('hao', '好');
  await answer('ha', '哈');
  expect(screen.getByText('好')).toBeTruthy();
  expect(screen.queryByText('哈')).toBeNull();
});
