import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text, TextInput, View } from 'react-native';
import { letterlessFace } from '@/components/han-faces';
import { HanText } from '@/components/han-text';
import { IconAction } from '@/components/icon-action';
import { useNotationName } from '@/hooks/use-notation';
import { useScript } from '@/hooks/use-script';
import { corner, layout, raised, space, textSize, themedStyles, usePalette } from '@/theme';
import type { SearchText } from '../use-search-text';

interface SearchFieldProps {
  text: SearchText;
  /** While the pad stands in for the keyboard, the field only shows its text. */
  isDrawing: boolean;
  /** Whether the keyboard comes up when the field starts to take text. */
  autoFocus: boolean;
  isInvalid: boolean;
  onSubmit: () => void;
  /** The button that swaps the keyboard for the pad. */
  children?: ReactNode;
}

export function SearchField({ text, isDrawing, autoFocus, isInvalid, onSubmit, children }: SearchFieldProps) {
  const { t } = useTranslation();
  const notationName = useNotationName();
  const script = useScript();
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const clear = () => {
    text.replace('');
    input.current?.focus();
  };
  return (
    <View style={[styles.field, isInvalid && styles.invalid]}>
      {isDrawing ? (
        <HanText size={textSize.lead} numberOfLines={1} ellipsizeMode="head" aria-live="polite" style={styles.drawn}>
          {text.typed}
          <Text style={styles.previewed}>{text.previewed}</Text>
        </HanText>
      ) : (
        // The text goes back exactly as it came: any change to it would cut short an input method's composition.
        <TextInput
          ref={input}
          role="searchbox"
          aria-label={t('search.field')}
          aria-invalid={isInvalid}
          placeholder={t(`search.placeholder.${script}`, notationName)}
          placeholderTextColor={palette.softText}
          value={text.typed}
          onChangeText={text.replace}
          onSubmitEditing={onSubmit}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.input, { fontFamily: letterlessFace(script) }]}
        />
      )}
      {text.typed || text.previewed ? <IconAction icon="close" label={t('search.clear')} onPress={clear} /> : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    ...raised(palette.surface, palette.primary, palette.primary),
    minHeight: layout.touchTarget + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: corner.card,
  },
  invalid: raised(palette.surface, palette.danger, palette.danger),
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: space.md,
    fontSize: textSize.lead,
    color: palette.text,
    // The caret shows the focus, and the browser's own ring would cut across the rounded border.
    ...Platform.select({ web: { outlineStyle: 'solid', outlineWidth: 0 } }),
  },
  drawn: { flex: 1, paddingLeft: space.md },
  previewed: { textDecorationLine: 'underline' },
}));
