import { glyphIndex, type AnnotatorModel } from './model';
import { NAME_SHAPES, nameLogProbability, placeCosts, type NameShape } from './names';
import {
  extendCheck,
  extendKey,
  isInDictionary,
  listingOf,
  logProbabilityOf,
  LONGEST_WORD,
  packFacts,
} from './spellings';
import { hashOf, valueIn } from './table';
import type { Unit } from './units';
import { remembered } from './word';

/** A stretch of units that may be one token. */
export interface Span {
  start: number;
  end: number;
  kind: 'word' | 'number' | 'name' | 'other';
  shape: NameShape | null;
  /** Stands for it in features. All numbers share one, and so do all names of a kind. */
  identity: number;
  /** See spellings.ts. */
  facts: number;
  /** Its log probability, before any context is weighed. */
  prior: number;
}

/** Every way to cut a text. */
export interface Lattice {
  /** With their margins. */
  units: readonly Unit[];
  /** By start. The first and the last are the margins. */
  spans: Span[];
  /** The facts of the spelling of each length from each start; see `factsAt`. */
  facts: Int16Array;
}

export const factsAt = ({ facts }: Pick<Lattice, 'facts'>, start: number, length: number): number =>
  length > LONGEST_WORD || start < 0 ? 0 : facts[start * LONGEST_WORD + length - 1];

const standIn = (wordClasses: string, frequency: number) => packFacts({ listing: 'word', frequency, wordClasses });
const UNIT_FACTS: Record<Unit['type'], number> = {
  glyph: standIn('', 0),
  figures: standIn('m', 1e7),
  letters: standIn('x', 1e4),
  signs: standIn('w', 1e8),
};
const NAME_FACTS = standIn('N', 1e6);
const [NUMBER, LETTERS] = ['number', 'letters'].map(hashOf);
const NAME_IDENTITIES = NAME_SHAPES.map(({ kind }) => hashOf(kind));

const NUMERALS = new Set([...'〇零一二两三四五六七八九十百千万亿'].map((glyph) => glyph.charCodeAt(0)));
const LONGEST_NUMBER = 20;
/** Log probabilities of a number, of each of its numerals, and of a name of any one shape. Training corrects them. */
const [NUMBER_PRIOR, NUMERAL_PRIOR, NAME_PRIOR] = [-6, -1.2, -7];
/** Of a glyph that makes one word as a prefix or suffix. */
const AFFIX_PRIOR = -12.5;
/** A name is weighed only if the text is at most this much less likely with it, in nats, than with words alone. */
const NAME_BEAM = 8;

function lookUpSpellings({ spellings }: AnnotatorModel, units: readonly Unit[]): Lattice {
  const facts = new Int16Array(units.length * LONGEST_WORD);
  const spans: Span[] = [];
  units.forEach((first, start) => {
    let key = 0;
    let check = 0;
    let isNumber = true;
    for (let end = start + 1; end - start <= LONGEST_NUMBER && end <= units.length; end++) {
      const length = end - start;
      const unit = units[end - 1];
      isNumber &&= NUMERALS.has(unit.code);
      if (unit.type === 'signs' ? length > 1 : length > LONGEST_WORD && !isNumber) break;
      key = extendKey(key, unit);
      check = extendCheck(check, unit);
      const found = length > LONGEST_WORD ? 0 : valueIn(spellings, key, check);
      if (found !== 0) facts[start * LONGEST_WORD + length - 1] = found;

      if (isNumber && length > 1) {
        const prior = NUMBER_PRIOR + NUMERAL_PRIOR * length;
        spans.push({ start, end, kind: 'number', shape: null, identity: NUMBER, facts: UNIT_FACTS.figures, prior });
      }
      if (isInDictionary(found)) {
        spans.push({
          start,
          end,
          kind: 'word',
          shape: null,
          identity: key,
          facts: found,
          prior: logProbabilityOf(found),
        });
      } else if (length === 1) {
        const identity = first.type === 'figures' ? NUMBER : first.type === 'letters' ? LETTERS : key;
        const own = UNIT_FACTS[first.type];
        spans.push({ start, end, kind: 'other', shape: null, identity, facts: own, prior: logProbabilityOf(own) });
      }
      if (first.type === 'signs') break;
    }
  });
  return { units, facts, spans };
}

const costsOfShapes = remembered((model: AnnotatorModel) => NAME_SHAPES.map((shape) => placeCosts(model, shape)));

/** The names that aren't hopeless beside the likeliest cut into words. */
function nameSpans(model: AnnotatorModel, lattice: Lattice): Span[] {
  const { units, spans } = lattice;
  const upTo = new Float64Array(units.length + 1).fill(-Infinity, 1);
  const from = new Float64Array(units.length + 1).fill(-Infinity, 0, units.length);
  for (const { start, end, prior } of spans) upTo[end] = Math.max(upTo[end], upTo[start] + prior);
  for (const { start, end, prior } of [...spans].reverse()) from[start] = Math.max(from[start], from[end] + prior);

  const shapeCosts = costsOfShapes(model);
  const names: Span[] = [];
  for (let start = 0; start < units.length; start++) {
    if (units[start].type !== 'glyph') continue;
    for (let at = 0; at < NAME_SHAPES.length; at++) {
      const shape = NAME_SHAPES[at];
      const spelled = NAME_PRIOR + nameLogProbability(shapeCosts[at], units, start);
      if (spelled === -Infinity) continue;
      const end = start + shape.roles.length;
      const listed = factsAt(lattice, start, end - start);
      const prior =
        listingOf(listed) === 'name' ? Math.max(spelled, (spelled + logProbabilityOf(listed)) / 2) : spelled;
      if (upTo[start] + prior + from[end] < from[0] - NAME_BEAM) continue;
      names.push({ start, end, kind: 'name', shape, identity: NAME_IDENTITIES[at], facts: NAME_FACTS, prior });
    }
  }
  return names;
}

/** Frequency counts a glyph only where it stands alone, so it would cut 运兵船 as 运 + 兵船 though 船 ends hundreds of words. */
function favourAffixes({ suffixUses, prefixUses }: AnnotatorModel, lattice: Lattice): void {
  const isPair = (start: number) => start < lattice.units.length && isInDictionary(factsAt(lattice, start, 2));
  for (const span of lattice.spans) {
    if (span.kind !== 'word' || span.end - span.start > 1) continue;
    const glyph = glyphIndex(lattice.units[span.start].code);
    const uses = Math.max(isPair(span.start - 2) ? suffixUses[glyph] : 0, isPair(span.end) ? prefixUses[glyph] : 0);
    if (uses > 0) span.prior = Math.max(span.prior, AFFIX_PRIOR + uses);
  }
}

export function latticeOf(model: AnnotatorModel, units: readonly Unit[]): Lattice {
  const words = lookUpSpellings(model, units);
  const spans = [...words.spans, ...nameSpans(model, words)];
  favourAffixes(model, words);
  return { units, facts: words.facts, spans: spans.sort((a, b) => a.start - b.start) };
}
