import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, type Palette } from './palette';
import { typeface } from './tokens';

export function paperTheme(palette: Palette, reducedMotion: boolean): MD3Theme {
  const base = palette === PALETTES.dark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = palette;
  return {
    ...base,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: typeface.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      secondaryContainer: palette.primaryTint,
      onSecondaryContainer: palette.primaryInk,
      background: palette.background,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.muted,
      onSurfaceVariant: palette.softText,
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
