import { join } from 'node:path';
import { isProperNoun, type Span, type WordLookup } from '@mandarin/content/annotate';
import { isHan } from '@mandarin/content/text';
import { CORPORA } from '../../corpora/catalogue';
import { readLines } from '../../corpora/files';
import { holds, isSame, overlaps, type Lesson, type Range } from '../../annotator-training/lesson';

interface TaggedWord extends Range {
  tag: string;
}

/** It is the only source that gives every cut of a sentence. */
const WEIGHT = 2;

function readSentences(file: string): { text: string; words: TaggedWord[] }[] {
  const sentences: { text: string; words: TaggedWord[] }[] = [];
  for (const line of readLines(file)) {
    const [number, form, , tag] = line.split('\t');
    if (number === '1') sentences.push({ text: '', words: [] });
    const sentence = sentences.at(-1);
    if (!sentence || !tag) continue;
    sentence.words.push({ from: sentence.text.length, to: sentence.text.length + form.length, tag });
    sentence.text += form;
  }
  return sentences;
}

/**
 * The treebank cuts finer than the dictionary in some places and coarser in others, so it only forbids what is wrong
 * either way: a word that crosses one of its words, or splits a name or a word of the dictionary.
 */
export function treebankLessons(folder: string, lookUp: WordLookup): Lesson[] {
  return readSentences(join(folder, CORPORA['ud-pud'].paths[0])).map(({ text, words }) => {
    const entriesOf = ({ from, to }: Range) => lookUp(text.slice(from, to));
    const isName = (word: TaggedWord) => word.tag === 'PROPN' && !entriesOf(word).some((entry) => !isProperNoun(entry));
    const staysWhole = (word: TaggedWord) => entriesOf(word).length > 0 || (isName(word) && isHan(text[word.from]));

    function allows(range: Range, span: Span): boolean {
      if (span.kind === 'other' && !isHan(text[range.from])) return true;
      const met = words.filter((word) => overlaps(word, range));
      const isWhole = met.every((word) => holds(range, word));
      if (!span.shape) return isWhole || (met.length === 1 && !staysWhole(met[0]));
      const named = span.shape.kind === 'place' && met.length > 1 ? met.slice(0, -1) : met;
      return isWhole && named.every(({ tag }) => tag === 'PROPN') && (isName(met[0]) || !isSame(met[0], range));
    }

    return { text, allows, weight: WEIGHT };
  });
}
