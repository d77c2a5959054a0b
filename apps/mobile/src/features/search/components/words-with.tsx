import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { useKeptState } from '@/hooks/use-kept-state';
import { useWordsWith } from '../queries';
import { EntryList } from './entry-list';

const ROWS = { first: 5, more: 15 };

/** The commonest words that contain a glyph or a word, in one reading if that is given. It shows nothing where there are none. */
export function WordsWith({ text, pinyin }: { text: string; pinyin?: string }) {
  const { t } = useTranslation();
  const [shown, setShown] = useKeptState('words-with', ROWS.first);
  // One row more than is shown tells whether there are more.
  const words = useWordsWith(text, shown + 1, pinyin);
  if (words.data?.length === 0) return null;
  return (
    <RaisedCard title={t('search.wordsWith', { text })}>
      <QueryView query={words}>
        {(entries) => (
          <>
            <EntryList words={entries.slice(0, shown)} />
            {(entries.length > shown || words.isPlaceholderData) && (
              <RaisedButton kind="plain" label={t('search.moreWords')} onPress={() => setShown(shown + ROWS.more)} />
            )}
          </>
        )}
      </QueryView>
    </RaisedCard>
  );
}
