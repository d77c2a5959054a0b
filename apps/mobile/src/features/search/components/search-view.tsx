import { isTooLong, MAX_QUERY_LENGTH } from '@mandarin/content/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '@/components/error-text';
import { HandwritingPad, PadToggle } from '@/features/handwriting';
import { OpenInReader } from '@/features/own-texts';
import { rememberSearch } from '../recent-searches';
import { useReadAhead } from '../use-read-ahead';
import { useSearchText } from '../use-search-text';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';

/** The search field with its results, and the pad that can stand in for the keyboard. */
export function SearchView() {
  const { t } = useTranslation();
  const text = useSearchText();
  useReadAhead();
  const searched = text.typed + text.previewed;
  const isInvalid = isTooLong(searched);
  const [input, setInput] = useState<'keyboard' | 'pad' | null>(null);
  const isDrawing = input === 'pad';
  const swapInput = () => {
    // As with an input method, leaving the pad accepts its best guess.
    text.append(text.previewed);
    setInput(isDrawing ? 'keyboard' : 'pad');
  };
  return (
    <>
      <SearchField
        text={text}
        isDrawing={isDrawing}
        autoFocus={input === 'keyboard'}
        isInvalid={isInvalid}
        onSubmit={() => void rememberSearch(searched)}
      >
        <PadToggle isDrawing={isDrawing} onPress={swapInput} />
      </SearchField>
      <View style={styles.results}>
        {isInvalid ? (
          <>
            <ErrorText>{t('search.tooLong', { most: MAX_QUERY_LENGTH })}</ErrorText>
            <OpenInReader key={searched.length} pasted={searched} onAdded={() => text.replace('')} />
          </>
        ) : (
          <SearchResults text={searched} onChoose={text.replace} />
        )}
      </View>
      {isDrawing && (
        <HandwritingPad
          key={text.replacements}
          onPreview={text.preview}
          onChoose={text.append}
          onDelete={text.typed ? text.deleteLast : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
