import { join } from 'node:path';
import type { Entry } from '@mandarin/content/dictionary';
import { groupBy, maxBy, uniqueBy } from '../collections';
import { glyphUses, isSingleGlyph, newEntry, type Draft, type GlyphInWord } from '../entries/draft';
import { alignReading } from './marked-readings';
import { everydayFirst } from '../entries/senses';
import { readStarDict } from './stardict';

const HAN_WORD = /^\p{Script=Han}{2,}$/u;
const LABELS = /^\(([^)]*)\)/;
const OTHER_LANGUAGE =
  /Cantonese|Hokkien|Hakka|Teochew|Taishanese|Shanghainese|Sichuanese|Hainanese|Dungan|Pinghua|\b(?:Min|Wu|Gan|Xiang|Jin|Yue|Hui)\b|dialectal/;
const CROSS_REFERENCE =
  /^(?:\([^)]*\) )?(?:(?:[\w-]+ ){1,3}(?:form|spelling|name) (?:of|for)|Synonym of|Short for|Abbreviation of|Only used in|Used in|See|Misspelling of) \p{Script=Han}[^“]*$/u;
/** A pointer that quotes the meaning: Short for 皮影戏 (píyǐngxì, “shadow play”). */
const QUOTING_REFERENCE =
  /(Short for|Synonym of|Alternative (?:form|name) (?:of|for)) (\p{Script=Han}+) \([^“()]*“([^“”]+)”\)$/u;
const UNFINISHED = /\{\{|rfdef|needs a translation|Used other than figuratively|[<>|[\]]/;

export const dictionaryPath = (folder: string, language: string) =>
  join(folder, `${language}-English Wiktionary dictionary stardict`, `${language}-English Wiktionary dictionary`);

/** The Mandarin senses of an article, as plain text. */
export function wiktionarySenses(article: string): string[] {
  const senses = [...article.matchAll(/<li>(.*?)<\/li>/gs)].map(([, sense]) =>
    sense
      .replace(/\s*\(Classifier: [^)]*\)/g, '')
      .replace(/\p{Script=Han}+[／/](?=\p{Script=Han})/gu, '')
      .replace(/^\((?:formerly )?～[^)]*\) /, '')
      .replace(/\s+/g, ' ')
      .replace(/(?<!etc)\.$/, '')
      .trim()
      .replace(
        QUOTING_REFERENCE,
        (_, kind: string, word: string, meaning: string) => `${meaning} (${kind.toLowerCase()} ${word})`,
      ),
  );
  const isMandarin = (sense: string) => {
    const labels = LABELS.exec(sense)?.[1] ?? '';
    return !OTHER_LANGUAGE.test(labels) || /(?:^|, )(?:Mandarin|literary)/.test(labels);
  };
  return everydayFirst(
    senses.filter((sense) => sense && isMandarin(sense) && !CROSS_REFERENCE.test(sense) && !UNFINISHED.test(sense)),
  );
}

/** Marked pinyin by traditional spelling. */
function attestedReadings(folder: string): Map<string, string> {
  const readings = new Map<string, string>();
  for (const [marked, article] of readStarDict(dictionaryPath(folder, 'Mandarin'))) {
    if (/\d/.test(marked)) continue;
    for (const [, spelling] of article.matchAll(/Hanyu Pinyin reading of (\p{Script=Han}{2,})/gu)) {
      if (!readings.has(spelling)) readings.set(spelling, marked);
    }
  }
  return readings;
}

/** A reading that a character has in fewer of its words than this doesn't put a new word's reading in doubt. */
const STRAY_READING_SHARE = 0.03;

interface GlyphHabits {
  /** Each distinct use, the commonest first. */
  uses: GlyphInWord[];
  soleReading: string | null;
}

function habitsByTraditional(known: readonly Entry[]): Map<string, GlyphHabits> {
  const habits = new Map<string, GlyphHabits>();
  for (const [glyph, all] of groupBy(known.flatMap(glyphUses), (use) => use.traditional)) {
    const kinds = [...groupBy(all, (use) => use.simplified + use.syllable).values()].sort(
      (a, b) => b.length - a.length,
    );
    const usual = kinds.filter((kind) => kind.length >= STRAY_READING_SHARE * all.length).map(([use]) => use.syllable);
    const [main] = usual;
    const isSole = usual.every((syllable) => syllable === main || syllable === `${main.slice(0, -1)}5`);
    habits.set(glyph, { uses: kinds.map(([use]) => use), soleReading: isSole ? main : null });
  }
  return habits;
}

/** The words that `known` lacks, where their reading is attested or each of their characters has only one. */
export function wiktionaryDrafts(folder: string, known: readonly Entry[]): Draft[] {
  const spellings = new Set(
    known.flatMap((entry) => (isSingleGlyph(entry) ? [] : [entry.simplified, entry.traditional])),
  );
  const habits = habitsByTraditional(known);
  const attested = attestedReadings(folder);
  const drafts: Draft[] = [];

  for (const [traditional, article] of readStarDict(dictionaryPath(folder, 'Chinese'))) {
    if (spellings.has(traditional) || !HAN_WORD.test(traditional)) continue;
    const glyphs = [...traditional].flatMap((glyph) => habits.get(glyph) ?? []);
    const senses = wiktionarySenses(article);
    if (glyphs.length < [...traditional].length || senses.length === 0) continue;

    const marked = attested.get(traditional);
    const choices = glyphs.map(({ uses }) => uses.map(({ syllable }) => syllable));
    const syllables = (marked && alignReading(marked, choices)) || glyphs.flatMap((glyph) => glyph.soleReading ?? []);
    if (syllables.length < glyphs.length) continue;

    const simplified = glyphs
      .map(({ uses }, at) => maxBy(uses, (use) => Number(use.syllable === syllables[at].toLowerCase()))?.simplified)
      .join('');
    if (spellings.has(simplified)) continue;
    const isName = article.startsWith('<i>name</i>');
    const pinyin = syllables.join(' ').replace(/^./, (initial) => (isName ? initial.toUpperCase() : initial));
    const entry = newEntry({ simplified, traditional, pinyin }, 'wiktionary', senses);
    drafts.push({ entry, standing: isName ? 'name' : 'word' });
  }
  return uniqueBy(drafts, ({ entry }) => entry.id);
}
