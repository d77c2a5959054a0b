import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { corner, layout, relief, space, usePalette } from '@/theme';
import { AppText } from './app-text';

interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A labelled field, with its error or hint beneath it. */
export function TextField({ label, hint, error, style, ...rest }: TextFieldProps) {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        {...rest}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        contentStyle={styles.content}
        style={[{ backgroundColor: palette.surface }, style]}
      />
      {error || hint ? (
        <AppText variant="small" color={error ? 'danger' : 'softText'} role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: corner.button, borderWidth: relief.border, borderBottomWidth: relief.edge },
  content: { minHeight: layout.touchTarget + space.xs },
});
