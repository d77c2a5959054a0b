import { packTokens } from '@mandarin/content/annotate';
import { textOf } from '@mandarin/content/phrases';
import { englishWords, stemsOf, weightOf, type EnglishForms } from '@mandarin/content/search';
import type { Token } from '@mandarin/content/text';
import { addTo, maxBy, memoized } from '../collections';
import { placesByKey } from './holders';

export interface TranslatedText {
  tokens: readonly Token[];
  translation: string;
}

export interface MinedPair {
  /** Packed. */
  tokens: string;
  english: string;
}

const LONGEST = { english: 5, chinese: 3, sentence: 16 };
/** A pair is kept when it is met this often, and makes up this share of the uses of its two sides (Dice's coefficient). */
const LEAST = { sentences: 3, share: 0.45 };

const edgeOf = (words: string) => new Set(words.split(' '));
const SUBJECTS = 'i you he she we they is are was were am be been has had have do does did will would can could not';
/** A phrase that starts or ends in one of these is a scrap of a longer one. */
const NO_START = edgeOf(
  `${SUBJECTS} it and but or because that of to the a an my your his her our their me him them us so very`,
);
const NO_END = edgeOf(`${SUBJECTS} and but or that the a an my your his her our their this very so in at of about`);
const NO_CHINESE_EDGE = edgeOf(
  '的 了 着 过 得 地 吗 呢 吧 是 我 你 他 她 我们 你们 他们 和 也 都 就 很 个 一个 这 那 把 被',
);

interface Run<Unit> {
  key: string;
  units: readonly Unit[];
}

function runsOf<Unit>(units: readonly Unit[], longest: number, keyOf: (run: readonly Unit[]) => string | null) {
  return units.flatMap((_, start) =>
    units.slice(start, start + longest).flatMap((__, last): Run<Unit> | [] => {
      const run = units.slice(start, start + last + 1);
      const key = keyOf(run);
      return key ? { key, units: run } : [];
    }),
  );
}

/** For each key of one side, the key of the other side that goes with it best. */
function bestPartners(
  places: ReadonlyMap<string, number[]>,
  otherKeys: readonly (readonly string[])[],
  otherPlaces: ReadonlyMap<string, number[]>,
) {
  return memoized((key: string) => {
    const own = places.get(key) ?? [];
    const together = new Map<string, number>();
    for (const place of own) for (const other of otherKeys[place]) addTo(together, other);
    const shareOf = ([other, count]: [string, number]) =>
      (2 * count) / (own.length + (otherPlaces.get(other)?.length ?? 0));
    // Of two that always go together, the longer is the whole phrase.
    const best = maxBy(together, (pair) => shareOf(pair) + pair[0].length * 1e-6);
    return best && best[1] >= LEAST.sentences && shareOf(best) >= LEAST.share ? best[0] : '';
  });
}

/**
 * Finds the English phrases and runs of Chinese words that translate each other: each goes with the other better than
 * with anything else, single words included, so that neither says more than the other.
 */
export function minePairs(texts: readonly TranslatedText[], forms: EnglishForms): MinedPair[] {
  const sentences = texts.filter(({ tokens }) => tokens.length <= LONGEST.sentence);
  const stemsOfWord = memoized((word: string) => stemsOf(word, forms));
  const englishRuns = ({ translation }: TranslatedText) =>
    translation
      .split(/[,.;:!?"“”]\s/)
      .flatMap((clause) =>
        runsOf(englishWords(clause), LONGEST.english, (run) =>
          NO_START.has(run[0]) || NO_END.has(run[run.length - 1]) ? null : run.flatMap(stemsOfWord).join(' '),
        ),
      );
  const chineseRuns = ({ tokens }: TranslatedText) =>
    runsOf(tokens, LONGEST.chinese, (run) =>
      run.every(({ pinyin, entryId }) => entryId && !/^[A-Z]/.test(pinyin ?? '')) &&
      !NO_CHINESE_EDGE.has(run[0].simplified) &&
      !NO_CHINESE_EDGE.has(run[run.length - 1].simplified)
        ? textOf(run)
        : null,
    );
  const keysOf = (runs: readonly { key: string }[]) => [...new Set(runs.map(({ key }) => key))];
  const [english, chinese] = [englishRuns, chineseRuns].map((runs) => sentences.map((one) => keysOf(runs(one))));
  const [englishPlaces, chinesePlaces] = [english, chinese].map(placesByKey);
  const chineseFor = bestPartners(englishPlaces, chinese, chinesePlaces);
  const englishFor = bestPartners(chinesePlaces, english, englishPlaces);

  return [...englishPlaces].flatMap(([key, places]) => {
    const isPhrase = key.split(' ').filter((stem) => weightOf(stem) > weightOf('of')).length > 1;
    const partner = isPhrase && places.length >= LEAST.sentences ? chineseFor(key) : '';
    if (!partner || englishFor(partner) !== key) return [];
    const shared = places.filter((place) => chinese[place].includes(partner)).map((place) => sentences[place]);
    // Translations of one sentence are one witness.
    if (new Set(shared.map(({ translation }) => translation)).size < LEAST.sentences) return [];
    const wordings = new Map<string, number>();
    for (const run of shared.flatMap(englishRuns)) if (run.key === key) addTo(wordings, run.units.join(' '));
    const [wording] = maxBy(wordings, ([text, count]) => count - text.length / 100) ?? [key];
    const tokens = chineseRuns(shared[0]).find((run) => run.key === partner)?.units ?? [];
    return { tokens: packTokens(tokens), english: wording };
  });
}
