import type { Script } from '@mandarin/content/text';
import { router } from 'expo-router';
import { pathSafe, routes } from '@/common/routes';

export const openCharacter = (glyph: string, reading?: string): void => router.push(routes.character(glyph, reading));

/** `radical` is the full form, and `form` the one whose characters to show first. */
export const openRadical = (radical: string, form: string, script: Script): void =>
  router.push({ pathname: '/radical/[glyph]', params: { glyph: radical, form, script } });

const opener =
  (pathname: `/${'family' | 'appears-in' | 'compare' | 'map'}/[glyph]`) =>
  (glyph: string, script: Script): void =>
    router.push({ pathname, params: { glyph: pathSafe(glyph), script } });

export const openFamily = opener('/family/[glyph]');
export const openAppearances = opener('/appears-in/[glyph]');
export const openComparison = opener('/compare/[glyph]');
export const openMap = opener('/map/[glyph]');
