import { exampleSubject } from '@mandarin/content/character-page';
import type { GlyphInfo } from '@mandarin/content/characters';
import { useScript } from '@/hooks/use-script';
import { ExampleSentences } from './example-sentences';

/** The examples of a glyph. */
export function CharacterSentences({ info }: { info: GlyphInfo }) {
  const subject = exampleSubject(info, useScript());
  return <ExampleSentences subject={subject} readings={info.readings.map(({ pinyin }) => pinyin)} />;
}
