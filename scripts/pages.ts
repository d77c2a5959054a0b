// Prints and checks the character pages of the pack as it was last built. docs/character-links.md has the commands.
import { seededChance } from '@mandarin/content-builder/handwriting/chance';
import { readPages } from '@mandarin/content-builder/links/proof/pages';
import { printSubject } from '@mandarin/content-builder/links/proof/print-subject';
import { doubtfulParts, explanationFaults } from '@mandarin/content-builder/links/proof/written-faults';
import { readEtymologies } from '@mandarin/content-builder/links/sources/etymologies';
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { taughtCharacters } from '@mandarin/content/characters';
import type { ContentPack } from '@mandarin/content/pack';
import { main } from './tasks/main';
import { printPage } from './tasks/print-page';

const USAGE = 'Usage: pages facts|check 1-200|GLYPHS, or pages random COUNT [SEED], or pages read GLYPHS [traditional]';

/** Half in each script, and no character twice. */
async function printRandomPages(pack: ContentPack, count: number, seed: number): Promise<void> {
  const chance = seededChance(seed);
  const left = [...(await taughtCharacters(pack))];
  for (let page = 0; page < count && left.length; page++) {
    const [character] = left.splice(chance.below(left.length), 1);
    const script = page % 2 ? 'traditional' : 'simplified';
    console.log(`${await printPage(pack, character[script], script)}\n`);
  }
}

/** "1-200" picks by teaching order, and any other text is the glyphs themselves. */
function chosenFrom(subjects: readonly string[][], choice: string): string[][] {
  const [, first, last] = /^(\d+)-(\d+)$/.exec(choice) ?? [];
  if (first) return subjects.slice(Number(first) - 1, Number(last));
  return [...choice].map((glyph) => subjects.find((forms) => forms.includes(glyph)) ?? [glyph]);
}

main(async () => {
  const [command, choice, option] = process.argv.slice(2);
  if (!choice || !['facts', 'check', 'random', 'read'].includes(command)) throw new Error(USAGE);
  const pack = await openBuiltPack();
  if (command === 'random') return printRandomPages(pack, Number(choice), Number(option ?? Date.now() % 2 ** 31));
  if (command === 'read') {
    for (const glyph of choice)
      console.log(`${await printPage(pack, glyph, option === 'traditional' ? option : 'simplified')}\n`);
    return;
  }
  const pages = await readPages(pack);
  const chosen = chosenFrom(pages.subjects, choice);
  if (command === 'facts') {
    const etymologies = readEtymologies();
    for (const forms of chosen) console.log(printSubject(pages, etymologies, forms));
    return;
  }
  const faults = explanationFaults(pages, chosen.flat());
  for (const line of [...(await doubtfulParts(pack, pages, chosen.flat())), ...faults]) console.log(line);
  if (faults.length) throw new Error(`${faults.length} faults`);
  console.log(`${chosen.flat().length} glyphs are explained`);
});
