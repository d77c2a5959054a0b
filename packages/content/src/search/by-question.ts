import { entriesByRank, type Entry } from '../dictionary';
import { hanGlyphs } from '../text';
import { countedNote, usageOf, type MeasureWord, type NearSynonym } from '../usage';
import { foundHits, hasRows, isExact, type Hit, type GroupOrder, type Scope } from './found';
import { parseQuestion } from './question';

/** So many of the words that a subject may mean are asked about. */
const MEANT_WORDS = 4;
const MOST_COMPARED = 5;

const wordHit = (entry: Entry, note?: string): Hit => ({ type: 'word', entry, note });
const measureHit = (measure: MeasureWord) => wordHit(measure.entry, countedNote(measure));

async function wordsMeant({ dictionary }: Scope, subject: string, plan: GroupOrder): Promise<Entry[]> {
  const found = plan.rivals.filter(hasRows).find((one) => isExact(one) && !one.kind.endsWith('sentence'));
  const ranks = found?.ranks.slice(0, hanGlyphs(subject).length ? found.exactCount : undefined) ?? [];
  return [...(await entriesByRank(dictionary, [...new Set(ranks)].slice(0, MEANT_WORDS))).values()];
}

/** The set that has the most of the subjects, with those first, or else just the subjects side by side. */
async function contrast({ dictionary }: Scope, subjects: readonly Entry[][]): Promise<GroupOrder | null> {
  if (subjects.some((entries) => !entries.length)) return null;
  const usages = await Promise.all(subjects.flat().map((entry) => usageOf(dictionary.pack, entry)));
  const placeOf = ({ entry }: NearSynonym) =>
    subjects.findIndex((entries) => entries.some(({ simplified }) => simplified === entry.simplified));
  const coverage = (set: readonly NearSynonym[]) => new Set(set.map(placeOf).filter((place) => place >= 0)).size;
  const [best = []] = usages
    .flatMap(({ contrasts }) => contrasts)
    .sort((a, b) => coverage(b) - coverage(a) || a.length - b.length);
  const set = coverage(best) > 1 ? best : [];
  const asked = subjects.flatMap(([entry], place) => {
    const members = set.filter((member) => placeOf(member) === place);
    return members.length ? members.map((member) => wordHit(member.entry, member.use)) : wordHit(entry);
  });
  const others = set.filter((member) => placeOf(member) < 0).map(({ entry, use }) => wordHit(entry, use));
  const examples = set.map(({ example }): Hit => ({ type: 'phrase', phrase: example }));
  const words = foundHits(set.length ? 'contrast' : 'characters', [...asked, ...others]);
  return { rivals: [words], afterwards: [foundHits('examples', examples)] };
}

/** Answers a question of usage. `planFor` searches for one of the words that it is about. */
export async function answerQuestion(scope: Scope, text: string, planFor: (subject: string) => Promise<GroupOrder>) {
  const question = parseQuestion(text);
  if (!question || question.subjects.length > MOST_COMPARED) return null;
  const subjects = await Promise.all(
    question.subjects.map(async (subject) => wordsMeant(scope, subject, await planFor(subject))),
  );
  if (question.kind === 'contrast') return contrast(scope, subjects);
  for (const entry of subjects[0]) {
    const { measureWords, opposites } = await usageOf(scope.dictionary.pack, entry);
    const hits = question.kind === 'opposites' ? opposites.map((one) => wordHit(one)) : measureWords.map(measureHit);
    if (!hits.length) continue;
    return { rivals: [foundHits(question.kind, hits)], afterwards: [foundHits('characters', [wordHit(entry)])] };
  }
  return null;
}
