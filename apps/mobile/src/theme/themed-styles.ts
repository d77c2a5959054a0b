import { StyleSheet, type TextStyle } from 'react-native';
import { usePalette, type Palette } from './palette';
import { relief } from './tokens';

/** Declares styles that depend on the palette. The hook that it returns builds them once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(describe: (palette: Palette) => Styles) {
  const built = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(describe(palette));
    built.set(palette, styles);
    return styles;
  };
}

/** Declares a style that depends on a few values, such as a size and a colour. It is built once for each set of them. */
export function styleFor<Values extends (string | number)[]>(describe: (...values: Values) => TextStyle) {
  const built = new Map<string, TextStyle>();
  return (...values: Values): TextStyle => {
    const key = values.join();
    let style = built.get(key);
    if (!style) built.set(key, (style = StyleSheet.create({ style: describe(...values) }).style));
    return style;
  };
}

export const ink = styleFor((color: string) => ({ color }));

export const raised = (fill: string, border: string, edge: string) => ({
  backgroundColor: fill,
  borderColor: border,
  borderWidth: relief.border,
  borderBottomColor: edge,
  borderBottomWidth: relief.edge,
});

export const raisedSurface = (palette: Palette) => raised(palette.surface, palette.border, palette.edge);

/** A raised surface that is chosen or learned. */
export const raisedTint = (palette: Palette) =>
  raised(palette.primaryTint, palette.primaryTintEdge, palette.primaryTintEdge);
