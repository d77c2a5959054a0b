// Prints texts of the pack as it was last built, with what a tap shows on each word. docs/reading.md has the commands.
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { printExample, printPassage } from '@mandarin/content-builder/passages/proof';
import { sha256 } from '@mandarin/content-builder/pipeline/fingerprint';
import { taughtCharacters } from '@mandarin/content/characters';
import type { ContentPack } from '@mandarin/content/pack';
import { listPassages, readPassage, TIERS } from '@mandarin/content/passages';
import { withMeanings } from '@mandarin/content/senses';
import { examplesOf, levelsWithExamples } from '@mandarin/content/sentences';
import { main } from './tasks/main';

const LAST_FREE_LEVEL = 3;
const FIRST_EXAMPLES = 3;

async function printExamples(pack: ContentPack): Promise<void> {
  for (const { simplified, pinyin, level } of await taughtCharacters(pack)) {
    if (level > LAST_FREE_LEVEL) return;
    const levels = (await levelsWithExamples(pack, { simplified, pinyin })).get(pinyin) ?? [];
    console.log(`@ ${simplified}`);
    for (const example of await examplesOf(pack, { simplified, pinyin }, levels, FIRST_EXAMPLES)) {
      console.log(printExample(example, await withMeanings(pack, example.tokens, example.translation)));
    }
  }
}

main(async () => {
  const [source, count = '30', seed = '1'] = process.argv.slice(2);
  const pack = await openBuiltPack();
  if (source === 'examples') return printExamples(pack);
  if (!['written', 'wikipedia'].includes(source))
    throw new Error('Usage: taps examples|written|wikipedia [COUNT] [SEED]');
  const sample = (await Promise.all(TIERS.map((tier) => listPassages(pack, tier))))
    .flat()
    .filter(({ englishTitle }) => (englishTitle === null) === (source === 'wikipedia'))
    .map(({ id }) => ({ id, lot: sha256(seed + id) }))
    .sort((a, b) => (a.lot < b.lot ? -1 : 1))
    .slice(0, Number(count));
  let words = 0;
  for (const { id } of sample) {
    const passage = await readPassage(pack, id);
    if (!passage) continue;
    words += [...passage.titleTokens, ...passage.tokens].filter(({ pinyin }) => pinyin).length;
    console.log(printPassage(passage));
  }
  console.log(`${sample.length} passages, ${words} words`);
});
