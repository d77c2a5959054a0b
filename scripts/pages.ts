// Prints and checks the character pages of the pack as it was last built. docs/character-links.md has the commands.
import { readPages } from '@mandarin/content-builder/links/proof/pages';
import { printSubject } from '@mandarin/content-builder/links/proof/print-subject';
import { doubtfulParts, explanationFaults } from '@mandarin/content-builder/links/proof/written-faults';
import { readEtymologies } from '@mandarin/content-builder/links/sources/etymologies';
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { main } from './tasks/main';

/** "1-200" picks by teaching order, and any other text is the glyphs themselves. */
function chosenFrom(subjects: readonly string[][], choice: string): string[][] {
  const [, first, last] = /^(\d+)-(\d+)$/.exec(choice) ?? [];
  if (first) return subjects.slice(Number(first) - 1, Number(last));
  return [...choice].map((glyph) => subjects.find((forms) => forms.includes(glyph)) ?? [glyph]);
}

main(async () => {
  const [command, choice] = process.argv.slice(2);
  if (!choice || !['facts', 'check'].includes(command)) throw new Error('Usage: pages facts|check 1-200|GLYPHS');
  const pack = await openBuiltPack();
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
