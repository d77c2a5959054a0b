// Prints random lines of the model-written search content, for a reader who has not seen them.
// From the root: npx tsx packages/content-builder/src/written/sample.ts [count] [folder or file under written]...
import { join, relative } from 'node:path';
import { readLines } from '../corpora/files';
import { WRITTEN_FOLDER } from '../paths';
import { filesUnder } from '../pipeline/fingerprint';

const SEARCH_CONTENT = ['phrasebook', 'entries', 'english', 'usage'];

const [count = '200', ...named] = process.argv.slice(2);
const kinds = named.length ? named : SEARCH_CONTENT;
for (const kind of kinds) {
  const lines = filesUnder(join(WRITTEN_FOLDER, kind)).flatMap((file) =>
    readLines(file).flatMap((text, index) =>
      /^(?:#|$)/.test(text)
        ? []
        : { place: Math.random(), text: `${relative(WRITTEN_FOLDER, file)}:${index + 1}  ${text}` },
    ),
  );
  const drawn = lines.sort((a, b) => a.place - b.place).slice(0, Number(count) / kinds.length);
  for (const { text } of drawn) console.log(text);
}
