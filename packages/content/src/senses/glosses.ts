import { oncePerPack } from '../pack';

export const GLOSSES_PART = 'glosses';

/**
 * The neighbours that point to a sense, written "left _ right". Each place lists its choices with commas. A choice is a
 * simplified word, a word class as in `Entry.wordClasses` or `x` for 是, 有 and the modal verbs, `^` or `$` for the
 * edge of a clause, `?` for the end of a question, or `*地` for any word that ends so.
 * A place `…` stands for any further words of the clause.
 */
export interface Cue {
  /** The nearest first. */
  left: string[][];
  right: string[][];
}

export interface Sense {
  text: string;
  cues: Cue[];
}

function parseCue(written: string): Cue {
  const [left, right, extra] = written.split('_').map((side) => side.split(' ').filter(Boolean));
  if (!right || extra) throw new Error(`The cue [${written}] needs one _`);
  const choices = (place: string) => place.split(',');
  return { left: left.reverse().map(choices), right: right.map(choices) };
}

/** "flower / to spend [_ 钱,时间]": senses between slashes, each followed by its cues. */
export const parseGloss = (gloss: string): Sense[] =>
  gloss.split(' / ').map((sense) => ({
    text: sense.replace(/ ?\[[^\]]*\]/g, ''),
    cues: [...sense.matchAll(/\[([^\]]*)\]/g)].map(([, cue]) => parseCue(cue)),
  }));

/** What the app says in place of the dictionary's senses, by entry id. */
export interface Glosses {
  /** Of a word in running text, unparsed. */
  ofWords: ReadonlyMap<string, string>;
  /** The headline of each taught character. */
  ofCharacters: ReadonlyMap<string, string>;
}

export const packGlosses = ({ ofWords, ofCharacters }: Glosses): Uint8Array =>
  new TextEncoder().encode(JSON.stringify([[...ofWords], [...ofCharacters]]));

export const writtenGlosses = oncePerPack(async (pack): Promise<Glosses> => {
  const [ofWords, ofCharacters] = JSON.parse(new TextDecoder().decode(await pack.bytes(GLOSSES_PART)));
  return { ofWords: new Map(ofWords), ofCharacters: new Map(ofCharacters) };
});
