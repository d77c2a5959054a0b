import {
  allParts,
  type GlyphStructure,
  type LinkedGlyph,
  type Position,
  type Resemblance,
  type SenseNotes,
} from '@mandarin/content/links';
import { groupBy, uniqueBy } from '../collections';
import { originsOf } from './origins/derive';
import { readWrittenOrigins } from './origins/written-origins';
import { radicalOfForm } from './radical-table';
import { simplifiedOf, traditionalOf, type Sources } from './sources/read-sources';
import type { Anatomy } from './structure-step';

type Containers = GlyphStructure['containers'];

/** For each part, the listed glyphs that hold it, each under the position of its first appearance. */
function containersByPart(
  entries: readonly LinkedGlyph[],
  anatomies: ReadonlyMap<string, Anatomy>,
): Map<string | null, Containers> {
  const uses = entries.flatMap(({ glyph, scripts }) => {
    const { parts = [], positions = [] } = (scripts.length > 0 && anatomies.get(glyph)) || {};
    const own = allParts(parts).map((part, index) => {
      const position: Position = positions[index] ?? 'nested';
      return { part: part.glyph, position, glyph };
    });
    return uniqueBy(own, ({ part }) => part);
  });
  return new Map(
    [...groupBy(uses, ({ part }) => part)].map(([part, own]) => {
      const byPosition = [...groupBy(own, ({ position }) => position)];
      return [
        part,
        Object.fromEntries(byPosition.map(([position, group]) => [position, group.map(({ glyph }) => glyph).join('')])),
      ];
    }),
  );
}

/** A glyph's form in the other script, where simplification broke or made its link by sound. */
function divergentForm(
  sources: Sources,
  entries: ReadonlyMap<string, LinkedGlyph>,
  anatomies: ReadonlyMap<string, Anatomy>,
  entry: LinkedGlyph,
): string | null {
  const other = entries.get(entry.id === entry.glyph ? traditionalOf(sources, entry.glyph) : entry.id);
  if (!other || other === entry) return null;
  const [own, others] = [entry, other].map(({ sounds }) => sounds.map((head) => simplifiedOf(sources, head)));
  // 发 and 髮 are different words, and a simplified form that is its own old sound part (云 for 雲) has lost nothing.
  const isSameWord = entry.readings[0] === other.readings[0] && ![...own, ...others].includes(entry.id);
  if (!isSameWord || own.length + others.length === 0) return null;
  // 丬 is 爿, and a part that is worn or has no role is still there.
  const fullForm = (name: string) => radicalOfForm(name)?.glyph ?? simplifiedOf(sources, name);
  const holdsAny = ({ glyph, sounds }: LinkedGlyph, heads: readonly string[]) =>
    allParts(anatomies.get(glyph)?.parts ?? [])
      .flatMap((part) => [part.glyph, part.role === 'shorthand' ? null : part.standsFor])
      .concat(sounds)
      .some((name) => name !== null && heads.map(fullForm).includes(fullForm(name)));
  return holdsAny(entry, other.sounds) || holdsAny(other, entry.sounds) ? null : other.glyph;
}

export function glyphStructures(
  sources: Sources,
  entries: readonly LinkedGlyph[],
  anatomies: ReadonlyMap<string, Anatomy>,
  resemblances: ReadonlyMap<string, Resemblance[]>,
  senseNotesOf: (glyph: string) => SenseNotes,
): Map<string, GlyphStructure> {
  const containers = containersByPart(entries, anatomies);
  const origins = originsOf(readWrittenOrigins(), sources.glyphs, (glyph) => anatomies.get(glyph)?.parts ?? []);
  const byGlyph = new Map(entries.map((entry) => [entry.glyph, entry]));
  return new Map(
    entries.map((entry) => {
      const { glyph } = entry;
      const structure: GlyphStructure = {
        parts: anatomies.get(glyph)?.parts ?? [],
        radicalStrokes: [...(anatomies.get(glyph)?.radical?.strokes ?? [])],
        origin: origins(glyph),
        resemblances: resemblances.get(glyph) ?? [],
        containers: containers.get(glyph) ?? {},
        divergentForm: divergentForm(sources, byGlyph, anatomies, entry),
        senseNotes: senseNotesOf(glyph),
      };
      return [glyph, structure];
    }),
  );
}
