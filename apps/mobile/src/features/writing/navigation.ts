import { router } from 'expo-router';
import { pathSafe } from '@/common/routes';

export const openPractice = (glyph: string): void =>
  router.push({ pathname: '/write/[glyph]', params: { glyph: pathSafe(glyph) } });
