// chinese-lexicon now and then swaps the roles of two parts, or misnames one.
import { isBoundForm, radicalOfForm } from '../radical-table';
import type { Sources } from '../sources/read-sources';
import { characterOf, type Piece, type Split } from '../structure/split';
import { LIKENESS, soundEvidence } from './sound-evidence';

function corrected(sources: Sources, glyph: string, { pieces }: Split): Piece[] {
  const evidenceFor = (head: string | null) => soundEvidence(sources, glyph, head ?? '', []);
  const isAttested = (head: string | null) => evidenceFor(head).sameClass || evidenceFor(head).sameOldSeries;
  const sound = pieces.find(({ role }) => role === 'sound');
  if (!sound) return pieces;
  const head = characterOf(sound);
  const { likeness, otherClass } = evidenceFor(head);
  const isBound = isBoundForm(sound.glyph ?? '');
  const isDoubtful = head === glyph || (!isAttested(head) && likeness < (isBound ? LIKENESS.same : LIKENESS.close));
  if (!isDoubtful) return pieces;

  // 抓 is told to have 瓜 for its sound, where 爪 is written and sounds right.
  if (
    sound.standsFor &&
    sound.glyph &&
    (head === glyph || isAttested(sound.glyph)) &&
    !radicalOfForm(sound.standsFor)?.forms.includes(sound.glyph)
  ) {
    return pieces.map((piece) => (piece === sound ? { ...piece, standsFor: null } : piece));
  }
  // 仍 is told to have 亻 for its sound and 乃 for its meaning.
  const [other] = pieces.filter((piece) => piece !== sound);
  const isRadical = Boolean(radicalOfForm(sound.glyph ?? '')) && likeness < LIKENESS.rhyme;
  const hasRival = !radicalOfForm(other.glyph ?? '') && isAttested(characterOf(other));
  const isSwapped = pieces.length === 2 && (isBound || (isRadical && hasRival));
  if (isSwapped) return pieces.map((piece) => ({ ...piece, role: piece === other ? 'sound' : 'meaning' }));

  // 家 is told to have 豕, a radical that neither sounds like it nor is filed with it.
  const isBaseless = isRadical && !sound.standsFor && otherClass;
  return isBaseless ? pieces.map((piece) => (piece === sound ? { ...piece, role: 'shape' } : piece)) : pieces;
}

/** Overrules a told sound part that nothing bears out. */
export function correctDoubtfulSounds(sources: Sources, splits: Map<string, Split>): void {
  for (const [glyph, split] of splits) {
    if (!split.isCorrected) splits.set(glyph, { ...split, pieces: corrected(sources, glyph, split) });
  }
}
