// Grades files of written passages, and prints their taps, without building the pack. docs/reading.md has the command.
import { readFileSync } from 'node:fs';
import { basename, dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createAnnotator } from '@mandarin/content-builder/text/annotator';
import { annotatorStep } from '@mandarin/content-builder/annotate/annotator-step';
import { buildSteps } from '@mandarin/content-builder/build-pack';
import { lexiconStep } from '@mandarin/content-builder/lexicon/lexicon-step';
import { annotateDraft } from '@mandarin/content-builder/library/annotate-draft';
import { entryFinder } from '@mandarin/content-builder/library/entry-finder';
import { gradeFault, listedRows } from '@mandarin/content-builder/library/grading';
import { markedAnnotator } from '@mandarin/content-builder/passages/marks';
import { printGrade, printPassage } from '@mandarin/content-builder/passages/proof';
import { parseWritten } from '@mandarin/content-builder/passages/written';
import { glossesStep } from '@mandarin/content-builder/senses/glosses-step';
import { glossPassage, TIERS, TOPICS, wordListOf } from '@mandarin/content/passages';
import { entrySensesOf, meaningsFrom } from '@mandarin/content/senses';
import { main } from './tasks/main';

function readFile(file: string) {
  const tier = TIERS.find((known) => basename(dirname(resolve(file))) === `tier-${known}`);
  const topic = TOPICS.find((known) => basename(file) === `${known}.txt`);
  if (!tier || !topic) throw new Error(`${file}: expected a path that ends in tier-N/<topic>.txt`);
  return parseWritten(readFileSync(file, 'utf8'), file, tier, topic);
}

main(async () => {
  const { values, positionals } = parseArgs({
    options: { taps: { type: 'boolean' }, faults: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error('Usage: proof [--taps] [--faults] FILE...');
  const drafts = positionals.flatMap(readFile);
  const dataOf = await buildSteps([lexiconStep, glossesStep, annotatorStep], console.error);
  const [{ entries }, glosses] = [dataOf(lexiconStep), dataOf(glossesStep)];
  const [finder, list] = [entryFinder(entries), wordListOf(listedRows(entries))];
  const marksByText = new Map(drafts.flatMap(({ marks }) => marks));
  const annotate = markedAnnotator(
    createAnnotator(entries, dataOf(annotatorStep)),
    (text) => marksByText.get(text),
    finder.bySimplified,
  );

  let faults = 0;
  for (const draft of drafts) {
    const stored = annotateDraft(draft, annotate, list);
    const fault = gradeFault(stored, list);
    if (values.faults && !fault) continue;
    const senses = entrySensesOf([...stored.titleTokens, ...stored.tokens], finder);
    const passage = glossPassage(stored, meaningsFrom(senses, glosses));
    console.log(printGrade(passage, list));
    if (fault) console.log(`  FAULT ${++faults}, ${draft.file}:${draft.line}: ${fault}`);
    if (values.taps) console.log(printPassage(passage));
  }
  console.log(`${drafts.length} passages, ${faults} with a fault`);
});
