const MOST_SENSES = 3;
const ROOM_ON_A_CARD = 70;
// Notes for a dictionary's reader that would bury the meaning on a card. Short labels such as "(of food)" stay.
const LEADING_NOTES = /^(\((bound form|[^()]{20,})\) )+(?=[^(])/;
const LONG_CLOSING_NOTE = / \([^()]{45,}\)$/;

/** The first sense, and those after it that still fit on a card. */
export function briefMeaning(senses: readonly string[], most = MOST_SENSES): string {
  const plain = senses.slice(0, most).map((sense) => sense.replace(LEADING_NOTES, '').replace(LONG_CLOSING_NOTE, ''));
  const fits = (index: number) => index === 0 || plain.slice(0, index + 1).join('; ').length <= ROOM_ON_A_CARD;
  return plain.filter((_, index) => fits(index)).join('; ');
}

/** The glosses of a meaning without their notes, so that "to see (sb)" and "see" compare equal. */
export const glossesOf = (meaning: string): string[] =>
  meaning
    .toLowerCase()
    .replace(/\([^)]*\)/g, '')
    .split(/[;,]/)
    .map((gloss) => gloss.trim().replace(/^to /, ''))
    .filter(Boolean);
