import type { GlyphInfo } from '@mandarin/content/characters';
import type { Entry } from '@mandarin/content/dictionary';
import { inBothScripts } from '@mandarin/content/notes';
import { markedPinyin } from '@mandarin/content/pinyin';
import { headline } from '@mandarin/content/senses';
import { groupBy, uniqueBy } from '../collections';
import { glyphUses, isSingleGlyph } from '../entries/draft';
import { ownReading } from '../lexicon/glyph-readings';
import { ADVANCED_BAND } from '../lexicon/hsk';
import { escapeMarkdown, wordLink } from './markdown';

const WORDS_IN_A_LINE = 3;
const MOST_LEVELS = 3;
const MOST_COUNTED = 6;
/** Uses per billion words. An unlisted word below this is too rare to learn a reading or a form from. */
const LEAST_FREQUENCY = 1000;

/** A longer word with the character in it. */
interface Host {
  entry: Entry;
  reading: string;
  form: string;
}

const line = (label: string, words: readonly Entry[], most = WORDS_IN_A_LINE) =>
  `- ${label} ${uniqueBy(words, (word) => word.simplified)
    .slice(0, most)
    .map(wordLink)
    .join(' ')}`.trimEnd();

const section = (heading: string, lines: readonly string[]) =>
  lines.length > 0 ? [`### ${heading}`, lines.join('\n')] : [];

const entriesOf = (hosts: readonly Host[]) => hosts.map(({ entry }) => entry);
const isKnown = ({ hskLevel, frequency }: Entry) => hskLevel !== null || frequency >= LEAST_FREQUENCY;

function wordLines(hosts: readonly Host[]): string[] {
  const byLevel = groupBy(entriesOf(hosts), (entry) => entry.hskLevel);
  const levels = [...byLevel.keys()].filter((level) => level !== null).sort((a, b) => a - b);
  const listed = levels.map((level) =>
    line(`HSK ${level === ADVANCED_BAND ? '7–9' : level}`, byLevel.get(level) ?? []),
  );
  const unlisted = (byLevel.get(null) ?? []).filter((entry) => levels.length === 0 || isKnown(entry));
  // Names teach little, but some characters are used in nothing else.
  const ordinary = unlisted.filter((entry) => !/^[A-Z]/.test(entry.pinyin));
  const others = levels.length > 0 || ordinary.length > 0 ? ordinary : unlisted;
  return [...listed, ...(others.length > 0 ? [line('Beyond HSK', others)] : [])].slice(0, MOST_LEVELS);
}

function readingLines(info: GlyphInfo, hosts: readonly Host[], standsAlone: (pinyin: string) => boolean): string[] {
  const lines = info.readings.flatMap(({ pinyin, meanings }) => {
    const words = entriesOf(hosts.filter(({ reading }) => reading === pinyin)).filter(isKnown);
    if (words.length === 0 && !standsAlone(pinyin)) return [];
    const label = pinyin === 'r5' ? '-r' : markedPinyin(pinyin);
    const meaning = pinyin === info.readings[0].pinyin ? info.meaning : headline(meanings);
    return [line(`**${label}** ${escapeMarkdown(meaning)}`, words)];
  });
  return lines.length > 1 ? lines : [];
}

function formLines(info: GlyphInfo, hosts: readonly Host[]): string[] {
  const lines = [info.glyph, ...info.siblings].flatMap((form) => {
    const words = entriesOf(hosts.filter((host) => host.form === form)).filter(isKnown);
    return words.length > 0 ? [line(`Traditional **${form}** in`, words)] : [];
  });
  return lines.length > 1 ? lines : [];
}

/**
 * Makes the writer of vocabulary notes, over `entries` with the commonest first. Given a traditional form, a note keeps
 * to that form's words, except where it tells the forms apart.
 */
export function vocabularyWriter(
  entries: readonly Entry[],
  glyphs: ReadonlyMap<string, GlyphInfo>,
): (info: GlyphInfo, form?: string) => string {
  // Listed words first, and the easier among them.
  const words = entries
    .filter((entry) => entry.source === 'cedict' && (entry.variantOf.length === 0 || entry.hskLevel !== null))
    .sort((a, b) => (a.hskLevel ?? ADVANCED_BAND + 1) - (b.hskLevel ?? ADVANCED_BAND + 1));
  const uses = words
    .filter((entry) => !isSingleGlyph(entry))
    .flatMap((entry) => glyphUses(entry).map((use) => ({ entry, use })));
  const usesByGlyph = groupBy(uses, ({ use }) => use.simplified);
  const countedBy = groupBy(
    words
      .filter(isKnown)
      .flatMap((entry) =>
        entry.measureWords.map(({ simplified, traditional }) => ({ entry, simplified, traditional })),
      ),
    ({ simplified }) => simplified,
  );
  const singles = groupBy(words.filter(isSingleGlyph), (entry) => entry.simplified);

  return (info, form) => {
    const isOwn = (traditional: string) => form === undefined || traditional === form;
    const ofAllForms = (usesByGlyph.get(info.id) ?? []).map(({ entry, use }) => ({
      entry,
      reading: ownReading(use, glyphs),
      form: use.traditional,
    }));
    const hosts = ofAllForms.filter((host) => isOwn(host.form));
    const standsAlone = (pinyin: string) =>
      (singles.get(info.id) ?? []).some(
        (entry) => entry.pinyin === pinyin && entry.hskLevel !== null && isOwn(entry.traditional),
      );
    const counted = (countedBy.get(info.id) ?? [])
      .filter(({ traditional }) => isOwn(traditional))
      .map(({ entry }) => entry);
    const measureWords = uniqueBy(
      info.readings.flatMap((reading) => reading.measureWords),
      (word) => word.simplified,
    );
    const counters = measureWords.flatMap(({ simplified, traditional }) =>
      (singles.get(simplified) ?? []).filter((entry) => entry.traditional === traditional),
    );
    const name = inBothScripts(info);

    const sections = [
      ...section('Which reading when', readingLines(info, hosts, standsAlone)),
      ...section('Which form when', formLines(info, ofAllForms)),
      ...section('Measure words', [
        ...(counted.length > 0 ? [line(`${name} counts`, counted, MOST_COUNTED)] : []),
        ...(counters.length > 0 ? [line(`${name} is counted with`, counters)] : []),
      ]),
      ...section('Words by level', wordLines(hosts)),
    ];
    return sections.length > 0 ? sections.join('\n\n') : `${name} is used on its own, and not inside longer words.`;
  };
}
