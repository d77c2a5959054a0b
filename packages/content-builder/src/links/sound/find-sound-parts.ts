// Finds the sound parts that chinese-lexicon doesn't name.
import { maxBy } from '../../collections';
import { isBoundForm, KANGXI_RADICALS, radicalOfForm } from '../radical-table';
import { simplifiedOf, traditionalOf, type Sources } from '../sources/read-sources';
import { partTree } from '../structure/part-tree';
import { characterOf, soundsOf, type Piece, type Split } from '../structure/split';
import { glyphsUnder, seriesIn } from './series';
import { regroupings, type SoundCandidate, type SplitGlyph } from './regroupings';
import { LIKENESS, soundEvidence, type SoundEvidence } from './sound-evidence';

interface Standing {
  /** chinese-lexicon explains the piece in another way. */
  isExplained: boolean;
  /** It has a meaning of its own to bring, or chinese-lexicon lists it and claims no sound for it. */
  isSuspect: boolean;
  isRadical: boolean;
  /** The rest of the glyph is its radical, as in nearly every phono-semantic character. */
  facesRadical: boolean;
}

/** The less likely a piece is to be a sound part from where it stands, the more has to speak for it. */
function isConvincing(evidence: SoundEvidence, { isExplained, isSuspect, isRadical, facesRadical }: Standing): boolean {
  const { likeness, kinLikeness, sameClass, sameOldSeries, otherClass } = evidence;
  if (isRadical) return sameOldSeries ? likeness >= LIKENESS.close : likeness === LIKENESS.same && !otherClass;
  if (isExplained) return likeness >= (sameOldSeries ? LIKENESS.faint : LIKENESS.same);
  if (sameOldSeries) return facesRadical || likeness >= LIKENESS.faint;
  // A sound class may rest on mere shape (宰 under 辛), so some reading has to bear it out.
  if (sameClass)
    return likeness >= (facesRadical && !isSuspect ? LIKENESS.faint : LIKENESS.rhyme) || kinLikeness === LIKENESS.same;
  if (!facesRadical) return likeness >= LIKENESS.close && !otherClass;
  return otherClass ? likeness >= LIKENESS.close : likeness >= LIKENESS.rhyme || kinLikeness === LIKENESS.same;
}

/** Settles a contest between two convincing pieces. The larger wins among equals: 遂 over 㒸 in 邃. */
const weightOf = ({ likeness, kinLikeness, sameClass, sameOldSeries }: SoundEvidence, piece: Piece) =>
  Math.max(likeness, kinLikeness - 1) + 2 * Number(sameClass || sameOldSeries) + piece.strokes.length / 3;

/** What a radical, or a division that no source makes, gives away in that contest. */
const HANDICAP = 2;

function bestCandidate(
  sources: Sources,
  subject: SplitGlyph,
  traditionalSounds: readonly string[],
  kinOf: (head: string) => string[],
) {
  const { glyph, split, radicalForms } = subject;
  const isRadical = (piece: Piece) => radicalForms.includes(piece.glyph ?? '');
  const inherited = traditionalSounds.flatMap((head) => [head, simplifiedOf(sources, head)]);
  const told = sources.etymologies.get(glyph);
  const isPicture = Boolean(told?.isPicture || told?.parts.some(({ role }) => role === 'picture'));
  const isAccountedFor = isPicture || split.pieces.every(({ role }) => role === 'meaning');

  function weigh(candidate: SoundCandidate): number | null {
    const { piece } = candidate;
    const head = piece.role === 'shorthand' ? piece.glyph : characterOf(piece);
    const others = candidate.split.pieces.filter((other) => other !== piece);
    if (!head || head === glyph || others.some((other) => other.glyph === piece.glyph)) return null;
    if (inherited.includes(head)) return Infinity;

    const evidence = soundEvidence(sources, glyph, head, kinOf(head));
    const isRegrouped = candidate.split !== split;
    const isExplained = piece.role === 'meaning' || isPicture;
    // 習 sounds like 习, and 開 like 开, only because simplification kept that piece for the whole.
    if (head === simplifiedOf(sources, glyph) && (isExplained || isRegrouped)) return null;
    if (piece.strokes.length < 2 && evidence.likeness < LIKENESS.same) return null;
    if (isRegrouped && (isRadical(piece) || !(evidence.sameClass || evidence.sameOldSeries))) return null;
    // Simplification often chose a new part for its modern sound: 元 in 远, for 袁.
    if (inherited.length && (isRegrouped || evidence.likeness < LIKENESS.rhyme)) return null;
    const standing: Standing = {
      isExplained,
      isSuspect: Boolean(told?.parts.length || radicalOfForm(head)),
      // The forms of common radicals are meaning parts nearly everywhere: 攵 in 牧.
      isRadical: isRadical(piece) || isBoundForm(piece.glyph ?? ''),
      facesRadical: others.length === 1 && (isRadical(others[0]) || others[0].glyph === sources.mainlandRadical(glyph)),
    };
    if (!isConvincing(evidence, standing)) return null;
    return weightOf(evidence, piece) - HANDICAP * Number(isRegrouped || standing.isRadical);
  }

  const candidates = [
    ...split.pieces.map((piece) => ({ split, piece })),
    ...(isAccountedFor ? [] : regroupings(sources, subject)),
  ];
  const convincing = candidates.flatMap((candidate) => {
    const weight = weigh(candidate);
    return weight === null ? [] : { candidate, weight };
  });
  return maxBy(convincing, ({ weight }) => weight)?.candidate;
}

function withSound({ split, piece: sound }: SoundCandidate): Split {
  const pieces = split.pieces.map((piece): Piece => {
    if (piece === sound)
      return { ...piece, role: 'sound', standsFor: piece.role === 'shorthand' ? null : piece.standsFor };
    // Once the sound is known, a radical that faces it is there for its meaning.
    const isRadical = piece.strokes.length > 1 && radicalOfForm(piece.glyph ?? '');
    return piece.role === 'shape' && split.pieces.length === 2 && isRadical ? { ...piece, role: 'meaning' } : piece;
  });
  return { ...split, pieces };
}

/** Adds sound parts to the splits. Running it again finds more, as each member vouches for its series. */
export function findSoundParts(sources: Sources, splits: Map<string, Split>): void {
  const classesOf = (glyph: string) => sources.unihan.get(glyph)?.soundClasses ?? [];
  const seriesOf = seriesIn(splits);
  const membersOfClass = glyphsUnder(splits.keys(), classesOf);

  // Traditional forms come first, so that simplified ones can inherit from them.
  const isSimplified = (glyph: string) => Number(traditionalOf(sources, glyph) !== glyph);
  for (const [glyph, split] of [...splits].sort(([a], [b]) => isSimplified(a) - isSimplified(b))) {
    const lines = sources.drawings.get(glyph)?.lines;
    if (
      !lines ||
      split.isCorrected ||
      !split.pieces.length ||
      soundsOf(split.pieces).length ||
      !sources.glyphs.has(glyph)
    )
      continue;
    const traditional = traditionalOf(sources, glyph);
    const mates = [glyph, traditional].flatMap(classesOf).flatMap(membersOfClass);
    const subject: SplitGlyph = {
      glyph,
      lines,
      split,
      parts: partTree(sources, splits, glyph, lines),
      radicalForms: sources.unihan.get(glyph)?.radicals.flatMap((number) => KANGXI_RADICALS[number - 1].forms) ?? [],
      classmates: [...new Set(mates.flatMap((mate) => [mate, simplifiedOf(sources, mate)]))],
    };
    // Before a series has any member, the classmates that share the piece speak for it: 卷 and 券 for the top of 拳.
    const sharing = (head: string) =>
      mates.filter((mate) => splits.get(mate)?.pieces.some((piece) => piece.glyph === head));
    const kinOf = (head: string) =>
      seriesOf(head).length || sources.glyphs.has(head) ? seriesOf(head) : sharing(head);
    const found = bestCandidate(sources, subject, soundsOf(splits.get(traditional)?.pieces), kinOf);
    if (found) splits.set(glyph, withSound(found));
  }
}
