import { randomInt, randomLcg } from 'd3-random';
import { groupBy } from '../../collections';
import type { ListedName } from '../name-lists';
import type { Marked } from './written';

const SEED = 0.29;
const COPIES = 5;

/**
 * Copies of the sentences that have names, with other names in their places, so that the model learns the places and
 * not the names. Most are spliced from two real ones, since the names that it must find are on no list.
 */
export function withOtherNames(sentences: readonly Marked[], names: readonly ListedName[]): Marked[] {
  const random = randomLcg(SEED);
  const pick = <Item>(items: readonly Item[]) => items[randomInt.source(random)(items.length)()];
  const alike = groupBy(names, ({ shape }) => shape);
  const surnames = names.filter(({ shape }) => shape.roles[0] === 'surname').map(({ simplified }) => simplified[0]);
  const byKindAndLength = groupBy(names, ({ shape }) => shape.kind + shape.roles.length);

  function inventedLike(name: string, kind: string): string {
    if (kind === 'surname') return pick(surnames);
    if (kind === 'person' && /^[小老].$/.test(name)) return name[0] + pick(surnames);
    const first = pick(byKindAndLength.get(kind + name.length) ?? []);
    if (!first) return name;
    const joint = 1 + Math.floor(random() * name.length);
    return first.simplified.slice(0, joint) + pick(alike.get(first.shape) ?? [first]).simplified.slice(joint);
  }

  function copyOf(sentence: Marked): Marked {
    const named = sentence.words.filter(({ name }) => name);
    const text = named.reduce(
      (whole, { from, to, name = '' }) =>
        whole.slice(0, from) + inventedLike(whole.slice(from, to), name) + whole.slice(to),
      sentence.text,
    );
    return { ...sentence, text, labels: [] };
  }

  const withNames = sentences.filter(({ words }) => words.some(({ name }) => name));
  return withNames.flatMap((sentence) => Array.from({ length: COPIES }, () => copyOf(sentence)));
}
