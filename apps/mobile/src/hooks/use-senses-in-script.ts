import { readText } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { hanGlyphs } from '@mandarin/content/text';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useContentQuery } from './use-content';
import { useScript } from './use-script';

const quotesChinese = (sense: string) => hanGlyphs(sense).length > 0;

async function inTraditional(pack: ContentPack, sense: string): Promise<string> {
  return quotesChinese(sense) ? (await readText(pack, sense)).map((token) => token.traditional).join('') : sense;
}

/** The dictionary's senses quote other words in simplified and pinyin: "abbr. for 环保 (huánbǎo)". This respells both for the learner. */
export function useSensesInScript(senses: readonly string[]): readonly string[] {
  const isNeeded = useScript() === 'traditional' && senses.some(quotesChinese);
  const { data } = useContentQuery(
    ['senses-in-traditional', isNeeded ? senses : null],
    (pack) => Promise.all(senses.map((sense) => inTraditional(pack, sense))),
    { enabled: isNeeded },
  );
  const write = useReadingWriter();
  return (data ?? senses).map(write.sense);
}
