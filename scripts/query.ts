import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { answerLines } from '@mandarin/content-builder/query/answer-lines';
import { ensureContent } from './tasks/content';
import { main } from './tasks/main';

main(async () => {
  await ensureContent();
  await answerLines(await openBuiltPack(), process.stdin, process.stdout);
});
