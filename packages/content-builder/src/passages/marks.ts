import { isProperNoun, readingOf } from '@mandarin/content/annotate';
import type { Entry } from '@mandarin/content/dictionary';
import { inRunningForms, type NameKind, type Token } from '@mandarin/content/text';
import type { Annotator } from '../text/annotator';

/*
 * A mark corrects the annotator in a passage. Braces make one word of what they hold: {地}{点}. After the word
 * may come its traditional form, its reading, a kind of name and a meaning, in that order and each only if needed:
 * {面 麵}, {还 huan2}, {小王 person}, {花 = to spend}.
 */

export interface Mark {
  /** Where it starts in the sentence, in UTF-16 units. */
  at: number;
  word: string;
  form?: string;
  pinyin?: string;
  name?: NameKind;
  meaning?: string;
}

/** A token, with its meaning where a mark fixed that. */
export type MarkedToken = Token & { meaning?: string };

const NAME_KINDS: readonly NameKind[] = ['person', 'surname', 'place', 'foreign'];
const MARK = new RegExp(
  String.raw`^(\p{Script=Han}+)(?: (\p{Script=Han}+))?((?: [A-Za-zü]+[1-5])*)(?: (${NAME_KINDS.join('|')}))?(?: = (.+))?$`,
  'u',
);

/** A sentence without its marks, and those marks. Null if one is malformed. */
export function parseMarks(marked: string): { chinese: string; marks: Mark[] } | null {
  let chinese = '';
  const marks: Mark[] = [];
  for (const [place, piece] of marked.split(/\{([^{}]*)\}/).entries()) {
    if (place % 2 === 0) {
      chinese += piece;
      continue;
    }
    const [, word, form, syllables, kind, meaning] = MARK.exec(piece) ?? [];
    if (!word) return null;
    const pinyin = syllables.trim() || undefined;
    const lengths = [form && [...form].length, pinyin?.split(' ').length];
    if (lengths.some((length) => length && length !== [...word].length)) return null;
    marks.push({ at: chinese.length, word, form, pinyin, name: NAME_KINDS.find((known) => known === kind), meaning });
    chinese += word;
  }
  return /[{}]/.test(chinese) ? null : { chinese, marks };
}

/** A surname and a given name each have a capital. Where a Japanese name divides is not known. */
const capitalised = (pinyin: string, name: NameKind) =>
  pinyin
    .split(' ')
    .map((syllable, at, { length }) =>
      at === 0 || (at === 1 && name === 'person' && length <= 3)
        ? syllable[0].toUpperCase() + syllable.slice(1)
        : syllable,
    )
    .join(' ');

/** A Chinese person with a short name is seldom the dictionary's namesake: 小林 is not Kobayashi. */
function entriesOfKind(entries: readonly Entry[], name: NameKind | undefined): readonly Entry[] {
  if (!name) return entries;
  return entries.filter(
    (entry) => isProperNoun(entry) && (name === 'place' || name === 'foreign' || entry.simplified.length > 2),
  );
}

/** `found` is what the annotator made of the word: its own token if it had one, and else its parts. */
function tokenOf(
  { word, form, pinyin, name, meaning }: Mark,
  found: readonly Token[],
  entries: readonly Entry[],
): MarkedToken {
  const fits = (candidate: Pick<Token, 'traditional' | 'pinyin'>) =>
    (!form || inRunningForms(candidate.traditional) === form) && (!pinyin || candidate.pinyin === pinyin);
  const [own] = found;
  if (found.length === 1 && (name ? own.name === name && !own.entryId : own.entryId && !own.name) && fits(own))
    return { ...own, meaning };
  const candidates = entriesOfKind(entries, name);
  const entry = candidates.find(fits) ?? candidates.find((other) => fits({ ...other, pinyin: readingOf(other) }));
  const reading = entry?.pinyin ?? pinyin ?? found.map((part) => part.pinyin?.toLowerCase()).join(' ');
  return {
    simplified: word,
    traditional: form ?? inRunningForms(entry?.traditional ?? found.map((part) => part.traditional).join('')),
    pinyin: name ? capitalised(reading, name) : reading,
    entryId: entry?.id ?? null,
    name,
    meaning,
  };
}

/** The tokens of a simplified sentence, made to obey its marks. What a mark cuts off a token is annotated anew. */
export function obeyMarks(
  tokens: readonly Token[],
  marks: readonly Mark[],
  annotate: Annotator,
  entriesOf: (simplified: string) => readonly Entry[],
): MarkedToken[] {
  function between(from: number, to: number): Token[] {
    let end = 0;
    return tokens.flatMap((token) => {
      const start = end;
      end += token.simplified.length;
      if (end <= from || start >= to) return [];
      const part = token.simplified.slice(Math.max(0, from - start), to - start);
      return part === token.simplified ? token : part ? annotate(part) : [];
    });
  }
  const ends = [0, ...marks.map(({ at, word }) => at + word.length)];
  return [
    ...marks.flatMap((mark, index) => [
      ...between(ends[index], mark.at),
      tokenOf(mark, between(mark.at, ends[index + 1]), entriesOf(mark.word)),
    ]),
    ...between(ends[marks.length], Infinity),
  ];
}

/** Makes an annotator that obeys marks. `marksOf` is given each text in simplified. */
export function markedAnnotator(
  annotate: Annotator,
  marksOf: (simplified: string) => readonly Mark[] | undefined,
  entriesOf: (simplified: string) => readonly Entry[],
): (text: string) => MarkedToken[] {
  return (text) => {
    const tokens = annotate(text);
    return obeyMarks(tokens, marksOf(tokens.map((token) => token.simplified).join('')) ?? [], annotate, entriesOf);
  };
}
