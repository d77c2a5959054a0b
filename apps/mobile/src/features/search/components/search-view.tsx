import { isTooLong, MAX_QUERY_LENGTH } from '@mandarin/content/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '@/components/error-text';
import { rememberSearch } from '../recent-searches';
import { useSearchText } from '../use-search-text';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';

/** The search field with its results. */
export function SearchView() {
  const { t } = useTranslation();
  const text = useSearchText();
  const searched = text.typed + text.previewed;
  const isInvalid = isTooLong(searched);
  return (
    <>
      <SearchField text={text} isDrawing={false} isInvalid={isInvalid} onSubmit={() => void rememberSearch(searched)} />
      <View style={styles.results}>
        {isInvalid ? (
          <ErrorText>{t('search.tooLong', { most: MAX_QUERY_LENGTH })}</ErrorText>
        ) : (
          <SearchResults text={searched} onChoose={text.replace} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
