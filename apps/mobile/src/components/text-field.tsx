import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { corner, layout, raised, raisedSurface, space, textSize, themedStyles, typeface, usePalette } from '@/theme';
import { AppText } from './app-text';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

/** A labelled field, with its error or hint beneath it. */
export function TextField({ label, hint, error, style, onFocus, onBlur, ...rest }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.softText}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, focused && styles.focused, Boolean(error) && styles.refused, style]}
      />
      {error || hint ? (
        <AppText variant="small" color={error ? 'danger' : 'softText'} role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  input: {
    ...raisedSurface(palette),
    minHeight: layout.touchTarget + space.xs,
    paddingHorizontal: space.md,
    borderRadius: corner.button,
    fontFamily: typeface.regular,
    fontSize: textSize.body,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: raised(palette.surface, palette.primary, palette.primary),
  refused: raised(palette.surface, palette.danger, palette.danger),
}));
