import type { CharacterLinks } from './character-links';
import { radicalMembers } from './radicals';
import type { LinkedGlyph } from './types';

export const LINK_KINDS = ['radical', 'sound', 'shape'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** The nearest glyphs by each kind of link, at most `count` of each. None is there twice. */
export function neighboursOf(links: CharacterLinks, count: number): Record<LinkKind, LinkedGlyph[]> {
  const { catalogue, glyph, script, radical, families, lookAlikes } = links;
  const taken = new Set([glyph]);
  const take = (candidates: readonly LinkedGlyph[]) => {
    const chosen: LinkedGlyph[] = [];
    for (const candidate of candidates) {
      if (chosen.length === count) break;
      if (!taken.has(candidate.glyph)) chosen.push(candidate);
      taken.add(candidate.glyph);
    }
    return chosen;
  };
  const sameRadical = radical ? radicalMembers(catalogue, radical.radical.glyph, script) : [];
  // Sound goes first: its family is the smallest group, and look-alikes often belong to it.
  const sound = take(families.flatMap(({ head, members }) => [head, ...members]));
  const shape = take(lookAlikes.map(({ entry }) => entry));
  const sameForm = sameRadical.filter(({ radicalForm }) => radicalForm === radical?.form.glyph);
  return { radical: take([...sameForm, ...sameRadical]), sound, shape };
}
