import { entriesSpelled } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { textOf } from '@mandarin/content/phrases';
import { examplesOf, levelsWithExamples } from '@mandarin/content/sentences';
import { wordDetails } from '@mandarin/content/usage';
import { z } from 'zod';

/** As many as the Word screen shows at first. */
const EXAMPLES = 3;

/** The commonest entry with this spelling. */
export async function answerWord(pack: ContentPack, value: unknown) {
  const spelling = z.string().trim().parse(value);
  const [commonest] = await entriesSpelled(pack, spelling);
  const details = commonest && (await wordDetails(pack, commonest.id));
  if (!details) return { error: `The dictionary has no word ${spelling}` };
  const { entry, classes, usage } = details;
  const subject = { simplified: entry.simplified, pinyin: entry.pinyin };
  const levels = (await levelsWithExamples(pack, subject)).get(entry.pinyin.toLowerCase()) ?? [];
  const contrasted = usage.contrasts.flat().map((member) => member.entry.simplified);
  return {
    classes,
    measureWords: usage.measureWords.map((measure) => measure.entry.simplified),
    collocations: usage.collocations.map(({ tokens }) => textOf(tokens)),
    opposites: usage.opposites.map(({ simplified }) => simplified),
    contrasts: [...new Set(contrasted)].filter((word) => word !== entry.simplified),
    examples: (await examplesOf(pack, subject, levels, EXAMPLES)).map(({ id }) => id),
  };
}
