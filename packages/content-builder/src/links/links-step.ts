import { codeOfGlyph, LINKS_SCHEMA, packLinkedGlyph, packStructure } from '@mandarin/content/links';
import type { Credit } from '@mandarin/content/pack';
import { glyphsStep } from '../lexicon/glyphs-step';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { strokesStep } from '../strokes/strokes-step';
import { linkedGlyphs, radicalsInUse } from './catalogue';
import { lookAlikesStep } from './look-alikes-step';
import { ORIGINS_FOLDER } from './origins/written-origins';
import { rosterStep } from './roster-step';
import { PART_NOTES_FOLDER } from './sources/part-notes';
import { readSources } from './sources/read-sources';
import { structureStep } from './structure-step';
import { chooseRadical } from './structure/radical-choice';
import { glyphStructures } from './structures';

const CREDITS: Credit[] = [
  {
    what: 'Parts of characters',
    credit: 'Gavin Grover and Aaron Madlon-Kay, cjk-decomp',
    licence: 'MIT',
    url: 'https://github.com/amake/cjk-decomp',
  },
  {
    what: 'Roles of parts',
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
  needs: [glyphsStep, strokesStep, rosterStep, structureStep, lookAlikesStep],
  inputs: [ORIGINS_FOLDER, PART_NOTES_FOLDER],
  async run({ dataOf }) {
    const sources = await readSources(dataOf(glyphsStep).glyphs, dataOf(strokesStep));
    const anatomies = dataOf(structureStep);
    const entries = linkedGlyphs(sources, dataOf(rosterStep), anatomies);
    const structures = glyphStructures(sources, entries, anatomies, dataOf(lookAlikesStep));
    const undrawn = [...sources.glyphs.keys()].filter((glyph) => !structures.has(glyph));

    const bytes = await writeDatabase(LINKS_SCHEMA, {
      catalogue: [[JSON.stringify(entries.map(packLinkedGlyph)), JSON.stringify(radicalsInUse(entries))]],
      structure: [...structures].map(([glyph, structure]) => [
        codeOfGlyph(glyph),
        JSON.stringify(packStructure(structure)),
      ]),
      bare_radical: undrawn.flatMap((glyph) => {
        const choice = chooseRadical(sources, glyph, []);
        return choice ? [[codeOfGlyph(glyph), choice.radical, choice.form]] : [];
      }),
    });
    return { data: null, parts: [{ file: 'links.db', bytes, bundled: true }], credits: CREDITS };
  },
};
