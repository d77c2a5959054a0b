/** A piece of one token. `offset` counts code points from the token's start. */
export interface TokenPiece {
  token: number;
  offset: number;
  text: string;
}

const HAN_OR_RUN = /\p{Script=Han}|[A-Za-z\d]+(?:[.,]\d+)*%?|[^]/gu;
/** Marks that never start a line, and marks that never end one. */
const CLOSING = /^[，。、；：！？）》〉」』”’…—·－%,.;:!?)\s]/;
const OPENING = /[（《〈「『“‘(]$/;

/**
 * Splits the tokens from `start` up to `end` into the groups between which a line may break. A word stays whole, and
 * punctuation stays with the word that it belongs to. Each Chinese character is a piece of its own.
 */
export function unbreakableGroups(texts: readonly string[], start = 0, end = texts.length): TokenPiece[][] {
  const groups: TokenPiece[][] = [];
  let previous = '';
  for (let token = start; token < end; token++) {
    let offset = 0;
    for (const text of texts[token].match(HAN_OR_RUN) ?? []) {
      const continuesWord = offset > 0 && !CLOSING.test(previous) && !OPENING.test(text);
      if (groups.length === 0 || !(continuesWord || CLOSING.test(text) || OPENING.test(previous))) groups.push([]);
      groups[groups.length - 1].push({ token, offset, text });
      offset += [...text].length;
      previous = text;
    }
  }
  return groups;
}
