import { router, type Href } from 'expo-router';

/** Every address that one feature opens in another. */
export const routes = {
  home: '/',
  read: '/read',
  characters: '/characters',
  search: '/search',
  readingStats: '/reading-stats',
  quizSetup: '/review',
  packs: '/packs',
  settings: '/settings',
  about: '/about',
  account: '/account',
  downloads: '/downloads',
  paywall: '/paywall',
  findByParts: '/parts',
  character: (glyph: string): Href => ({ pathname: '/character/[glyph]', params: { glyph } }),
  level: (level: number): Href => ({ pathname: '/level/[level]', params: { level } }),
  word: (id: string): Href => ({ pathname: '/word/[id]', params: { id } }),
  pack: (id: string): Href => ({ pathname: '/packs/[id]', params: { id } }),
  /** Without parameters it takes everything that is due. */
  reviewSession: (params: { mode?: string; pack?: string; limit?: number } = {}): Href => ({
    pathname: '/review/session',
    params,
  }),
  passage: (id: string): Href => ({ pathname: '/passage/[id]', params: { id } }),
} as const;

/** A screen that was opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.home);
}
