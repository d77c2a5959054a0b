import { router, type Href } from 'expo-router';

/**
 * expo-router escapes a path one UTF-16 unit at a time, and throws on half of a glyph such as 𥁕. It unescapes a
 * parameter once more when a screen reads it, so such glyphs can travel escaped.
 */
export const pathSafe = (text: string): string => text.replace(/[\u{10000}-\u{10ffff}]/gu, encodeURIComponent);

/** Every address that one feature opens in another. */
export const routes = {
  home: '/',
  read: '/read',
  characters: '/characters',
  search: '/search',
  readingStats: '/reading-stats',
  quizSetup: '/review',
  packs: '/packs',
  importWords: '/packs/import',
  settings: '/settings',
  about: '/about',
  account: '/account',
  downloads: '/downloads',
  paywall: '/paywall',
  findByParts: '/parts',
  /** `reading`, in numbered pinyin, is the one to lead with. */
  character: (glyph: string, reading?: string): Href => ({
    pathname: '/character/[glyph]',
    params: { glyph: pathSafe(glyph), ...(reading && { reading }) },
  }),
  level: (level: number): Href => ({ pathname: '/level/[level]', params: { level } }),
  word: (id: string): Href => ({ pathname: '/word/[id]', params: { id: pathSafe(id) } }),
  /** `text` is simplified. */
  phrase: (text: string, english: string): Href => ({ pathname: '/phrase', params: { text, english } }),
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
