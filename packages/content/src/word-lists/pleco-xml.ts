import { Parser } from 'htmlparser2';
import { fieldText } from './field-text';
import { checkRowCount, WordListError } from './limits';
import type { Pace } from './pace';
import type { ListRow, RowProgress } from './types';

const CHUNK_LENGTH = 50_000;
/** Pleco's default for spaced repetition is 100 points a day. */
const MS_PER_POINT = 864_000;

function progressOf({ score, lastreviewedtime }: Record<string, string>): RowProgress | undefined {
  const [interval, reviewedAt] = [Number(score) * MS_PER_POINT, Number(lastreviewedtime) * 1000];
  return interval > 0 && reviewedAt > 0 ? { interval, dueAt: reviewedAt + interval } : undefined;
}

export async function plecoRows(xml: string, pace: Pace): Promise<ListRow[]> {
  const rows: ListRow[] = [];
  let [line, countedTo, text, isWhole] = [1, 0, '', false];

  function lineAt(position: number): number {
    for (; countedTo < position; countedTo++) if (xml[countedTo] === '\n') line++;
    return line;
  }

  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        if (name === 'card') checkRowCount(rows.push({ line: lineAt(parser.startIndex), groups: [], word: '' }));
        const card = rows.at(-1);
        if (!card) return;
        if (['headword', 'pron', 'defn'].includes(name)) text = '';
        if (name === 'catassign' && attributes.category) card.groups = [...card.groups, fieldText(attributes.category)];
        // A card has a score for each profile that tested it.
        const progress = name === 'scoreinfo' ? progressOf(attributes) : undefined;
        if (progress && progress.interval > (card.progress?.interval ?? 0)) card.progress = progress;
      },
      ontext: (piece) => (text += piece),
      onclosetag(name, isImplied) {
        isWhole ||= name === 'plecoflash' && !isImplied;
        const card = rows.at(-1);
        if (!card) return;
        if (name === 'headword') card[card.word ? 'twin' : 'word'] = fieldText(text);
        if (name === 'pron') card.pinyin ??= fieldText(text);
        if (name === 'defn') card.meaning = fieldText(text);
      },
    },
    { xmlMode: true },
  );
  for (let start = 0; start < xml.length; start += CHUNK_LENGTH) {
    parser.write(xml.slice(start, start + CHUNK_LENGTH));
    await pace();
  }
  parser.end();
  if (!isWhole) throw new WordListError('damaged');
  return rows;
}
