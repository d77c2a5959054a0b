import type { Script } from '@mandarin/content/text';
import { router } from 'expo-router';
import { routes } from '@/lib/routes';

export const openCharacter = (glyph: string): void => router.push(routes.character(glyph));

/** `radical` is the full form, and `form` the one whose characters to show first. */
export const openRadical = (radical: string, form: string, script: Script): void =>
  router.push({ pathname: '/radical/[glyph]', params: { glyph: radical, form, script } });

export const openFamily = (glyph: string, script: Script): void =>
  router.push({ pathname: '/family/[glyph]', params: { glyph, script } });

export const openAppearances = (glyph: string, script: Script): void =>
  router.push({ pathname: '/appears-in/[glyph]', params: { glyph, script } });

export const openComparison = (glyph: string, script: Script): void =>
  router.push({ pathname: '/compare/[glyph]', params: { glyph, script } });

export const openMap = (glyph: string, script: Script): void =>
  router.push({ pathname: '/map/[glyph]', params: { glyph, script } });
