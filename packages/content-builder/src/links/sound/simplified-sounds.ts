// Where simplification put another shape in the place of a sound part.
import { groupBy } from '../../collections';
import { radicalOfForm } from '../radical-table';
import { traditionalOf, simplifiedOf, type Sources } from '../sources/read-sources';
import { characterOf, soundsOf, type Piece, type Split } from '../structure/split';
import { seriesIn } from './series';
import { LIKENESS, rhymesLoosely, soundEvidence } from './sound-evidence';

/** A character that replaces one sound part this often, and seldom another, has taken over its series: 亦 in 弯 and 恋. */
const LEAST_FAITHFUL_USES = 4;
const FAITHFUL_SHARE = 0.8;
/** A shape without a name that has this share of the sound part's strokes is that part, cut short: 鸟 in 岛. */
const TRIMMED_SHARE = 0.65;

interface Replacement {
  glyph: string;
  split: Split;
  piece: Piece;
  /** The sound part of the traditional form. */
  lost: string;
  /** The traditional form writes it with as many strokes, so it is worn in both and not replaced. */
  isUnchanged: boolean;
}

function replacementIn(
  sources: Sources,
  splits: ReadonlyMap<string, Split>,
  glyph: string,
  split: Split,
): Replacement[] {
  const traditional = splits.get(traditionalOf(sources, glyph));
  const [lost] = soundsOf(traditional?.pieces);
  if (split.isCorrected || !traditional || !lost || soundsOf(split.pieces).length || split.pieces.length !== 2)
    return [];
  const kept = traditional.pieces.flatMap(({ glyph: name, role }) =>
    name && role !== 'sound' ? [name, simplifiedOf(sources, name), ...(radicalOfForm(name)?.forms ?? [])] : [],
  );
  const changed = split.pieces.filter((piece) => piece.role !== 'meaning' && !kept.includes(piece.glyph ?? ''));
  if (changed.length !== 1) return [];
  const [piece] = changed;
  const isUnchanged = traditional.pieces.some(
    (old) =>
      old.role === 'sound' &&
      (piece.glyph === null || old.glyph === piece.glyph) &&
      old.strokes.length === piece.strokes.length,
  );
  return [{ glyph, split, piece, lost, isUnchanged }];
}

/** A part that simplification brought in has no history to excuse it: unless it sounds right today, it is shorthand. */
export function demoteSilentReplacements(sources: Sources, splits: Map<string, Split>): void {
  const seriesOf = seriesIn(splits);
  function soundsRight(glyph: string, head: string): boolean {
    const oldMembers = seriesOf(head).filter((member) => traditionalOf(sources, member) === member);
    const { likeness, kinLikeness, sameOldSeries } = soundEvidence(sources, glyph, head, oldMembers);
    return (
      sameOldSeries ||
      likeness >= LIKENESS.rhyme ||
      kinLikeness >= LIKENESS.close ||
      rhymesLoosely(sources, glyph, head)
    );
  }
  for (const [glyph, split] of splits) {
    const traditional = splits.get(traditionalOf(sources, glyph));
    if (split.isCorrected || !traditional || traditional === split) continue;
    const oldNames = traditional.pieces
      .flatMap((piece) => [piece.glyph ?? [], piece.standsFor ?? []].flat())
      .flatMap((name) => [name, simplifiedOf(sources, name)]);
    const isSilent = (piece: Piece) => {
      const head = piece.role === 'sound' ? characterOf(piece) : null;
      return head !== null && !oldNames.includes(head) && !soundsRight(glyph, head);
    };
    const pieces = split.pieces.map((piece): Piece => (isSilent(piece) ? { ...piece, role: 'shorthand' } : piece));
    splits.set(glyph, { ...split, pieces });
  }
}

/**
 * A shape that was made to shorten one sound part still predicts the sound, as the right of 经, 轻 and 颈 does for 巠.
 * An everyday character that was pressed into service, such as the 又 of 鸡, 汉 and 对, is only shorthand.
 */
export function settleReplacedSounds(sources: Sources, splits: Map<string, Split>): void {
  const replacements = [...splits].flatMap(([glyph, split]) => replacementIn(sources, splits, glyph, split));
  const strokeCount = (glyph: string) => sources.drawings.get(glyph)?.lines.length ?? NaN;
  const byShape = groupBy(replacements, ({ piece }) => piece.glyph);
  for (const group of groupBy(replacements, ({ lost, piece }) => lost + piece.strokes.length).values()) {
    for (const { glyph, split, piece, lost, isUnchanged } of group) {
      const head = strokeCount(simplifiedOf(sources, lost)) < strokeCount(lost) ? simplifiedOf(sources, lost) : lost;
      const isTrimmed = piece.strokes.length >= TRIMMED_SHARE * strokeCount(head);
      const uses = byShape.get(piece.glyph) ?? [];
      const isFaithful =
        uses.filter((use) => use.lost === lost).length >= Math.max(LEAST_FAITHFUL_USES, FAITHFUL_SHARE * uses.length);
      const stillPredicts =
        isUnchanged || (sources.drawings.has(piece.glyph ?? '') ? isFaithful : group.length > 1 || isTrimmed);
      const settled: Piece = stillPredicts
        ? { ...piece, role: 'sound', standsFor: head }
        : { ...piece, role: 'shorthand', standsFor: lost };
      const pieces = split.pieces.map((other): Piece => {
        if (other === piece) return settled;
        return other.role === 'shape' ? { ...other, role: 'meaning' } : other;
      });
      splits.set(glyph, { ...split, pieces });
    }
  }
}
