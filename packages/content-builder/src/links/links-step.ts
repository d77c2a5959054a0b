import { codeOfGlyph, LINKS_SCHEMA, packBareGlyph, packLinkedGlyph, packStructure } from '@mandarin/content/links';
import type { Credit } from '@mandarin/content/pack';
import { glyphsStep } from '../lexicon/glyphs-step';
import { lexiconStep } from '../lexicon/lexicon-step';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { strokesStep } from '../strokes/strokes-step';
import { bareGlyphs, linkedGlyphs, radicalsInUse } from './catalogue';
import { lookAlikesStep } from './look-alikes-step';
import { readOldForms } from './old-forms';
import { ORIGINS_FOLDER } from './origins/written-origins';
import { rosterStep } from './roster-step';
import { senseNotesFrom } from './sense-notes';
import { PART_NOTES_FOLDER } from './sources/part-notes';
import { readSources } from './sources/read-sources';
import { structureStep } from './structure-step';
import { glyphStructures } from './structures';

const CREDITS: Credit[] = [
  {
    what: 'Parts of characters',
    credit: 'Gavin Grover and Aaron Madlon-Kay, cjk-decomp',
    licence: 'MIT',
    url: 'https://github.com/amake/cjk-decomp',
  },
  {
    what: 'Roles of parts, and tracings of early forms',
    credit: 'Peter Olson, chinese-lexicon',
    licence: 'ISC',
    url: 'https://github.com/peterolson/chinese-lexicon',
  },
  {
    what: 'Kangxi radicals and sound classes',
    credit: 'Unicode, Inc., the Unihan database',
    licence: 'Unicode licence',
    url: 'https://www.unicode.org/charts/unihan.html',
  },
  { what: 'Mainland radicals', credit: 'theajack, cnchar', licence: 'MIT', url: 'https://github.com/theajack/cnchar' },
];

export const linksStep: Step<null> = {
  name: 'links',
  module: import.meta.url,
  needs: [lexiconStep, glyphsStep, strokesStep, rosterStep, structureStep, lookAlikesStep],
  inputs: [ORIGINS_FOLDER, PART_NOTES_FOLDER],
  async run({ dataOf }) {
    const sources = await readSources(dataOf(glyphsStep).glyphs, dataOf(strokesStep));
    const anatomies = dataOf(structureStep);
    const entries = linkedGlyphs(sources, dataOf(rosterStep), anatomies);
    const senseNotes = senseNotesFrom(dataOf(lexiconStep).entries, sources.glyphs);
    const structures = glyphStructures(sources, entries, anatomies, dataOf(lookAlikesStep), senseNotes);
    const listed = new Set(entries.flatMap(({ glyph, scripts }) => (scripts.length ? glyph : [])));
    const bare = bareGlyphs(sources, listed);
    const oldForms = readOldForms([...structures.keys()], sources.glyphs);

    const bytes = await writeDatabase(LINKS_SCHEMA, {
      catalogue: [[JSON.stringify(entries.map(packLinkedGlyph)), JSON.stringify(radicalsInUse(entries, bare))]],
      structure: [...structures].map(([glyph, structure]) => [
        codeOfGlyph(glyph),
        JSON.stringify(packStructure(structure)),
      ]),
      bare_radical: bare.map(packBareGlyph),
      old_forms: [...oldForms].map(([glyph, forms]) => [codeOfGlyph(glyph), JSON.stringify(forms)]),
    });
    return { data: null, parts: [{ file: 'links.db', bytes, bundled: true }], credits: CREDITS };
  },
};
