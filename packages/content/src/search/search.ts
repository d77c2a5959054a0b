import { openDictionary } from '../dictionary';
import type { ContentPack } from '../pack';
import { sentencesPart } from '../sentences';
import type { Region } from '../text';
import { answerQuestion } from './by-question';
import { hasRows, type Found, type GroupOrder, type Scope } from './found';
import { PAGE_ROWS, pageOf, RIVAL_ROWS, type GroupLengths, type ResultGroup } from './page';
import { parseQuery, type Query } from './query';
import { withRegionFirst } from './region-first';
import { planChinese } from './search-chinese';
import { planLatin } from './search-latin';
import { stopIfOvertaken } from './strategy';

export interface SearchResults {
  groups: ResultGroup[];
}

export interface SearchOptions {
  lengths?: GroupLengths;
  /** The levels whose sentences are searched. The bundled ones if this is left out. */
  sentenceLevels?: readonly number[];
  /** Whose words and readings come first. The mainland's if this is left out. */
  region?: Region;
  /** Once it is aborted, the search fails at its next step. */
  signal?: AbortSignal;
}

const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

/** The levels whose sentences are in a part that passes a test. */
export const sentenceLevelsWhere = (isOpen: (part: string, level: number) => boolean): number[] =>
  LEVELS.filter((level) => isOpen(sentencesPart(level), level));

async function planOf(scope: Scope, query: Query): Promise<GroupOrder> {
  if (query.kind === 'blank' || query.kind === 'too-long') return { rivals: [] };
  const answer = await answerQuestion(scope, query.text, (subject) => planOf(scope, parseQuery(subject)));
  if (answer) return answer;
  if (query.kind === 'chinese') return planChinese(scope, query);
  return withRegionFirst(scope, query, await planLatin(scope, query));
}

const worthShowing = (all: GroupOrder['rivals'] = []) =>
  all.filter((found): found is Found => Boolean(found?.further?.length) || hasRows(found));

/** Finds the words, phrases and sentences that a text may mean, whether it is characters, pinyin, zhuyin, English or a mix. */
export async function search(pack: ContentPack, text: string, options: SearchOptions = {}): Promise<SearchResults> {
  const { lengths = {}, region = 'mainland', signal } = options;
  const scope: Scope = {
    dictionary: await openDictionary(pack),
    // Enough for the longest group even if the others took their rows from it, and one more to tell if that is all.
    limit: Object.values(lengths).reduce((total, length) => total + length, PAGE_ROWS + 2 * RIVAL_ROWS + 1),
    sentenceLevels: options.sentenceLevels ?? sentenceLevelsWhere((part) => pack.manifest.parts[part]?.bundled),
    region,
    signal,
  };
  const plan = await planOf(scope, parseQuery(text));
  stopIfOvertaken(scope);
  const [rivals, afterwards] = [plan.rivals, plan.afterwards].map(worthShowing);
  return {
    groups: await pageOf(scope.dictionary, rivals, afterwards, lengths),
  };
}
