// Prints passages of the pack as it was last built, with what a tap shows on each word. docs/reading.md has the commands.
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { printPassage } from '@mandarin/content-builder/passages/proof';
import { sha256 } from '@mandarin/content-builder/pipeline/fingerprint';
import { listPassages, readPassage, TIERS } from '@mandarin/content/passages';
import { main } from './tasks/main';

main(async () => {
  const [source, count = '30', seed = '1'] = process.argv.slice(2);
  if (!['written', 'wikipedia'].includes(source)) throw new Error('Usage: taps written|wikipedia [COUNT] [SEED]');
  const pack = await openBuiltPack();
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
