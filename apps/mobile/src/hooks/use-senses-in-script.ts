import { readText } from '@mandarin/content/dictionary';
import type { ContentPack } from '@mandarin/content/pack';
import { hanGlyphs } from '@mandarin/content/text';
import { useContentQuery } from './use-content';
import { useScript } from './use-script';

const quotesChinese = (sense: string) => hanGlyphs(sense).length > 0;

async function inTraditional(pack: ContentPack, sense: string): Promise<string> {
  return quotesChinese(sense) ? (await readText(pack, sense)).map((token) => token.traditional).join('') : sense;
}

/** The dictionary's senses quote other words in simplified ("abbr. for 环境保护"). This respells them for the learner. */
export function useSensesInScript(senses: readonly string[]): readonly string[] {
  const isNeeded = useScript() === 'traditional' && senses.some(quotesChinese);
  const { data } = useContentQuery(
    ['senses-in-traditional', isNeeded ? senses : null],
    (pack) => Promise.all(senses.map((sense) => inTraditional(pack, sense))),
    { enabled: isNeeded },
  );
  return data ?? senses;
}
