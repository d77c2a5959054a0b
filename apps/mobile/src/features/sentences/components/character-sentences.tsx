import type { GlyphInfo } from '@mandarin/content/characters';
import { useScript } from '@/hooks/use-script';
import { ExampleSentences } from './example-sentences';

/** The examples of a glyph. A traditional form keeps to its own: 麵 has none with the 面 of 面前. */
export function CharacterSentences({ info }: { info: GlyphInfo }) {
  const script = useScript();
  const isTraditionalForm = info.glyph !== info.id || (script === 'traditional' && info.inTraditional !== null);
  const subject = { simplified: info.id, traditional: isTraditionalForm ? info.glyph : undefined };
  return <ExampleSentences subject={subject} readings={info.readings.map(({ pinyin }) => pinyin)} />;
}
