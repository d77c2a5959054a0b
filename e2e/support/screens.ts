interface ScreenVisit {
  /** Its file under app/(app), without the extension. */
  route: string;
  at: string;
  /** Text that is there once its content has loaded, for a new learner on Simplified. */
  shows: RegExp;
}

const visit = (route: string, at: string, shows: RegExp): ScreenVisit => ({ route, at: encodeURI(at), shows });

/** One visit to every screen: for the accessibility, layout and offline tours, and the iOS and Android renders. */
export const SCREENS: readonly ScreenVisit[] = [
  visit('(tabs)/index', '/', /All caught up/),
  visit('(tabs)/read', '/read', /% known/),
  visit('(tabs)/characters', '/characters', /0 of 246 learned/),
  visit('(tabs)/search', '/search', /A whole sentence/),
  visit('about', '/about', /CC-CEDICT/),
  visit('account', '/account', /^Password$/),
  visit('appears-in/[glyph]', '/appears-in/青', /^清$/),
  visit('character/[glyph]', '/character/请', /Words with 请/),
  visit('compare/[glyph]', '/compare/己', /Compare 己 with/),
  visit('downloads', '/downloads', /Tier 3/),
  visit('family/[glyph]', '/family/青', /Same syllable/),
  visit('level/[level]', '/level/1', /^我$/),
  visit('map/[glyph]', '/map/请', /Same radical/),
  visit('packs/index', '/packs', /Saved from reading/),
  visit('packs/import', '/packs/import', /Or paste a list/),
  visit('packs/[id]', '/packs/reading', /This pack is empty/),
  visit('parts', '/parts', /Parts of \d stroke/),
  visit('passage/[id]/index', '/passage/written-1-cats', /Model-written/),
  visit('passage/[id]/rating', '/passage/written-1-cats/rating?tapped=0.0', /Save rating and 1 character/),
  visit('paywall', '/paywall', /Yearly/),
  visit('phrase', '/phrase?text=我迷路了。&english=I am lost.', /Its words/),
  visit('radical/[glyph]', '/radical/水', /By strokes/),
  visit('reading-stats', '/reading-stats', /Last 30 days/),
  visit('review/index', '/review', /Card limit/),
  visit('review/session', '/review/session', /What does it mean/),
  visit('settings', '/settings', /Daily goal/),
  visit('text/[id]/index', '/text/own-gone', /not on this device/),
  visit('text/[id]/rating', '/text/own-gone/rating', /not on this device/),
  visit('word/[id]', '/word/朋友|朋友|peng2 you5', /Words with 朋友/),
  visit('write/[glyph]', '/write/木', /Trace each stroke/),
];
