import type { ContentPack } from '../pack';
import type { Script } from '../text';
import { entryIn, linkCatalogue, scriptFor, usedIn, writtenIn, type LinkCatalogue } from './catalogue';
import { codeOfGlyph, unpackStructure } from './rows';
import { shareSound, soundFamily, type SoundFamily } from './series';
import {
  POSITIONS,
  type GlyphPart,
  type LinkedGlyph,
  type Origin,
  type Position,
  type Radical,
  type Difference,
  type OldForm,
  type SenseNotes,
} from './types';

export interface LookAlike {
  entry: LinkedGlyph;
  contrast: Difference;
  /** It is in the glyph's sound family, where the learner has met it already. */
  isKin: boolean;
}

export interface ContainerGroup {
  position: Position;
  members: LinkedGlyph[];
}

/** Everything that links a glyph to others. */
export interface CharacterLinks {
  glyph: string;
  /** The script of every list here. */
  script: Script;
  catalogue: LinkCatalogue;
  /** Null for a glyph without strokes, of which only the radical is known. */
  entry: LinkedGlyph | null;
  radical: { radical: Radical; form: LinkedGlyph; strokes: number[] } | null;
  parts: GlyphPart[];
  origin: Origin | null;
  /** Those that it belongs to and the one that it heads, the largest first. */
  families: SoundFamily[];
  /** Its form in the other script, where that takes its sound from elsewhere (鸡 and 雞). */
  divergentForm: LinkedGlyph | null;
  senseNotes: SenseNotes;
  /** The closest first. */
  lookAlikes: LookAlike[];
  appearsIn: ContainerGroup[];
}

function radicalLink(
  catalogue: LinkCatalogue,
  fullForm: string,
  formGlyph: string,
  strokes: number[],
): CharacterLinks['radical'] {
  const radical = catalogue.radicals.get(fullForm);
  const form = catalogue.byGlyph.get(formGlyph) ?? catalogue.byGlyph.get(fullForm);
  return radical && form ? { radical, form, strokes } : null;
}

async function bareLinks(
  pack: ContentPack,
  catalogue: LinkCatalogue,
  glyph: string,
  script: Script,
): Promise<CharacterLinks | null> {
  const database = await pack.database('links');
  const [row] = await database.all<{ radical: string; form: string }>(
    'SELECT radical, form FROM bare_radical WHERE code = ?',
    [codeOfGlyph(glyph)],
  );
  if (!row) return null;
  const radical = radicalLink(catalogue, row.radical, row.form, []);
  return {
    glyph,
    script,
    catalogue,
    entry: null,
    radical,
    parts: [],
    origin: null,
    families: [],
    divergentForm: null,
    senseNotes: { borrowed: [], stray: [] },
    lookAlikes: [],
    appearsIn: [],
  };
}

async function structureOf(pack: ContentPack, glyph: string) {
  const database = await pack.database('links');
  const [row] = await database.all<{ facts: string }>('SELECT facts FROM structure WHERE code = ?', [
    codeOfGlyph(glyph),
  ]);
  return row ? unpackStructure(JSON.parse(row.facts)) : null;
}

/** Null for text that is no known glyph or part. */
export async function characterLinks(
  pack: ContentPack,
  glyph: string,
  preferredScript: Script,
): Promise<CharacterLinks | null> {
  const [catalogue, structure] = await Promise.all([linkCatalogue(pack), structureOf(pack, glyph)]);
  const entry = catalogue.byGlyph.get(glyph);
  if (!entry || !structure) return bareLinks(pack, catalogue, glyph, preferredScript);

  const { parts, radicalStrokes, origin, resemblances, containers, divergentForm, senseNotes } = structure;
  const script = scriptFor(entry, preferredScript);
  const membersAt = (position: Position) =>
    writtenIn(
      script,
      [...(containers[position] ?? '')].flatMap((container) => catalogue.byGlyph.get(container) ?? []),
    );
  return {
    glyph,
    script,
    catalogue,
    entry: usedIn(preferredScript, entry),
    radical: radicalLink(catalogue, entry.radical, entry.radicalForm, radicalStrokes),
    parts,
    origin,
    families: [...entry.sounds, glyph]
      .flatMap((head) => soundFamily(catalogue, head, script) ?? [])
      .sort((a, b) => b.core.length - a.core.length),
    divergentForm: catalogue.byGlyph.get(divergentForm ?? '') ?? null,
    senseNotes,
    lookAlikes: resemblances.flatMap(({ glyph: other, scripts, contrast }) => {
      const lookAlike = entryIn(catalogue, script, other);
      return lookAlike && scripts.includes(script)
        ? { entry: lookAlike, contrast, isKin: shareSound(entry, lookAlike) }
        : [];
    }),
    appearsIn: POSITIONS.map((position) => ({ position, members: membersAt(position) })).filter(
      ({ members }) => members.length > 0,
    ),
  };
}

/** The glyphs, of either script, that are easily mistaken for this one. */
export async function lookAlikeGlyphs(pack: ContentPack, glyph: string): Promise<string[]> {
  return ((await structureOf(pack, glyph))?.resemblances ?? []).map((resemblance) => resemblance.glyph);
}

/** The oldest first. Few glyphs have any. */
export async function oldFormsOf(pack: ContentPack, glyph: string): Promise<OldForm[]> {
  const database = await pack.database('links');
  const [row] = await database.all<{ forms: string }>('SELECT forms FROM old_forms WHERE code = ?', [
    codeOfGlyph(glyph),
  ]);
  return row ? JSON.parse(row.forms) : [];
}
