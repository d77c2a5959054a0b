import { toneless } from '../pinyin';
import type { Script, Token } from '../text';
import type { ExampleSubject } from './examples';

interface TextRun {
  text: string;
  isSubject: boolean;
}

/** A word may weaken a character's tone, and then it still has that reading: 头发 tóufa has fà. */
const soundsAs = (syllable: string, reading: string) =>
  syllable === reading || (syllable.endsWith('5') && toneless(syllable) === toneless(reading));

/** A sentence in one script, cut where its subject starts and ends. The 行 of 银行 is no example of xíng. */
export function highlightedText(tokens: readonly Token[], subject: ExampleSubject, script: Script): TextRun[] {
  const length = [...subject.simplified].length;
  const runs: TextRun[] = [];
  for (const token of tokens) {
    const [simplified, traditional] = [[...token.simplified], [...token.traditional]];
    const syllables = token.pinyin?.toLowerCase().split(' ') ?? [];
    const isSubjectAt = (at: number) => {
      if (length > 1) return at < length && token.simplified.startsWith(subject.simplified);
      const hasForm = (subject.traditional ?? traditional[at]) === traditional[at];
      return (
        simplified[at] === subject.simplified &&
        hasForm &&
        (!subject.pinyin || soundsAs(syllables[at] ?? '', subject.pinyin))
      );
    };
    (script === 'simplified' ? simplified : traditional).forEach((text, at) => {
      const [last, isSubject] = [runs.at(-1), isSubjectAt(at)];
      if (last?.isSubject === isSubject) last.text += text;
      else runs.push({ text, isSubject });
    });
  }
  return runs;
}
