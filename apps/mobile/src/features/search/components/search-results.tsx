import { PAGE_ROWS, type GroupLengths, type ResultGroup } from '@mandarin/content/search';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { QueryView } from '@/components/query-view';
import { StatePanel } from '@/components/state-panel';
import { useNotationName } from '@/hooks/use-notation';
import { useSearchResults } from '../queries';
import { rememberSearch } from '../recent-searches';
import { ResultList } from './result-list';
import { SearchStart } from './search-start';

const FIRST_LENGTHS: GroupLengths = {};

interface SearchResultsProps {
  text: string;
  onChoose: (text: string) => void;
}

/** All that is below the field. Whatever shows stays until the answer to the next text is there. */
export function SearchResults({ text, onChoose }: SearchResultsProps) {
  const { t } = useTranslation();
  const notationName = useNotationName();
  const [grown, setGrown] = useState({ text, lengths: FIRST_LENGTHS });
  const [height, setHeight] = useState(useWindowDimensions().height);
  const query = useSearchResults(text, grown.text === text ? grown.lengths : FIRST_LENGTHS);
  const shownText = query.data?.text ?? '';

  const showMore = useCallback(
    ({ kind, rows }: ResultGroup) =>
      setGrown((before) => ({
        text: shownText,
        lengths: { ...(before.text === shownText && before.lengths), [kind]: rows.length + PAGE_ROWS },
      })),
    [shownText],
  );
  const remember = useCallback(() => void rememberSearch(shownText), [shownText]);

  const isBlank = !text.trim() || query.data?.text.trim() === '';
  return (
    <View
      testID="search-answer"
      aria-busy={shownText !== text}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.answer}
    >
      {isBlank ? (
        <SearchStart onChoose={onChoose} />
      ) : (
        <QueryView query={query}>
          {(results) =>
            results.groups.length > 0 ? (
              <ResultList results={results} height={height} onMore={showMore} onOpen={remember} />
            ) : (
              <ScrollView role="status" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fills}>
                <StatePanel glyph="找" accent="meaning" message={t('search.noMatches')}>
                  <AppText color="softText" centered>
                    {t('search.noMatchesHint', notationName)}
                  </AppText>
                </StatePanel>
              </ScrollView>
            )
          }
        </QueryView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 }, fills: { flexGrow: 1 } });
