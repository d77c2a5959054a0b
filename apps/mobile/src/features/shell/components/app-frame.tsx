import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ICON_FONT } from '@/components/icon';
import { GestureRoot } from '@/lib/gesture-root';
import { useReducedMotion } from '@/lib/reduced-motion';
import { chooseAnimationDriver } from '@/lib/animation-driver';
import { i18n } from '@/common/i18n';
import { queryClient } from '@/common/query-client';
import { navigationTheme, PaletteContext, PALETTES, paperTheme } from '@/theme';
import { NoticeHost } from './notice-host';

chooseAnimationDriver();

const FONTS = { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold, ...ICON_FONT };

/** What every screen needs, the fault screens too: fonts, text, themes, gestures and queries. */
export function AppFrame({ children }: { children: ReactNode }) {
  const palette = PALETTES[useColorScheme() ?? 'light'];
  const reducedMotion = useReducedMotion();
  const themes = useMemo(
    () => ({ paper: paperTheme(palette, reducedMotion), navigation: navigationTheme(palette) }),
    [palette, reducedMotion],
  );
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: palette.background }}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={themes.navigation}>
            <PaletteContext value={palette}>
              <PaperProvider theme={themes.paper}>
                <StatusBar style="auto" />
                {(fontsLoaded || fontError) && children}
                <NoticeHost />
              </PaperProvider>
            </PaletteContext>
          </ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureRoot>
  );
}
