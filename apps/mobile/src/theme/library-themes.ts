import { DefaultTheme, type Theme } from '@react-navigation/native';
// Paper's Babel plugin bundles the whole library for a name that it has no path for, such as MD3DarkTheme.
import { configureFonts, DefaultTheme as PaperTheme } from 'react-native-paper';
import { PALETTES, type Palette } from './palette';
import { typeface } from './tokens';

export function paperTheme(palette: Palette, reducedMotion: boolean): typeof PaperTheme {
  const { surface } = palette;
  return {
    ...PaperTheme,
    dark: palette === PALETTES.dark,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: typeface.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...PaperTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      secondaryContainer: palette.primaryTint,
      onSecondaryContainer: palette.primaryInk,
      background: palette.background,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.muted,
      onSurfaceVariant: palette.softText,
      surfaceDisabled: palette.muted,
      onSurfaceDisabled: palette.softText,
      inverseSurface: palette.text,
      inverseOnSurface: surface,
      inversePrimary: palette.primaryTint,
      outline: palette.edge,
      outlineVariant: palette.border,
      error: palette.danger,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const navigationTheme = (palette: Palette): Theme => ({
  ...DefaultTheme,
  dark: palette === PALETTES.dark,
  colors: {
    primary: palette.primary,
    background: palette.background,
    card: palette.surface,
    text: palette.text,
    border: palette.border,
    notification: palette.danger,
  },
});
