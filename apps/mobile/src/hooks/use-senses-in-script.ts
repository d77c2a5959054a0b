import { readText } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { hanGlyphs } from '@mandarin/content/text';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useMemo } from 'react';
import { contentQuery, useContentPack } from './use-content';
import { useRareQuery } from './use-rare-query';
import { useScript } from './use-script';

const quotesChinese = (sense: string) => hanGlyphs(sense).length > 0;

async function inTraditional(pack: ContentPack, sense: string): Promise<string> {
  return quotesChinese(sense) ? (await readText(pack, sense)).map((token) => token.traditional).join('') : sense;
}

/** The dictionary's senses quote other words in simplified and pinyin: "abbr. for 环保 (huánbǎo)". This respells both for the learner. */
export function useSensesInScript(senses: readonly string[]): readonly string[] {
  const isNeeded = useScript() === 'traditional' && senses.some(quotesChinese);
  const pack = useContentPack();
  const lines = isNeeded ? senses.join('\n') : null;
  const query = useMemo(() => {
    if (lines === null) return null;
    const respell = () => Promise.all(lines.split('\n').map((sense) => inTraditional(pack, sense)));
    return contentQuery(pack, ['senses-in-traditional', lines], respell);
  }, [lines, pack]);
  const data = useRareQuery(query)?.data;
  const write = useReadingWriter();
  return (data ?? senses).map(write.sense);
}
