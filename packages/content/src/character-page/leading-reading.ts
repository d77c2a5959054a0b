import { inScript, lookUpGlyph, type GlyphInfo } from '../characters';
import { characterLinks, type CharacterLinks, type LinkedGlyph } from '../links';
import type { ContentPack } from '../pack';
import { headline } from '../senses';
import type { Script } from '../text';

/** A mere part has links but no entry in the dictionary, and the rarest glyphs have an entry but no links. */
export interface Character {
  /** In the learner's script, with the reading first that the page leads with. */
  info: GlyphInfo | null;
  links: CharacterLinks | null;
  /** What the learner's cards call the glyph in that reading. */
  subject: string;
  level: number | null;
  /** It leads with another reading than its main one. */
  isUnderReading: boolean;
}

/** A glyph that is met mostly as a part goes by our name for it, unless the dictionary knows only some other word. */
function asPartNamed(info: GlyphInfo, entry: LinkedGlyph | null | undefined): GlyphInfo | null {
  if (!entry?.asPart || info.level !== null) return info;
  const own = info.readings.find(({ pinyin }) => pinyin === entry.readings[0]);
  if (own) return { ...info, meaning: entry.asPart, readings: [...new Set([own, ...info.readings])] };
  return entry.common ? info : null;
}

/** A reading that has only the senses of one word names that word. */
function withLenders(info: GlyphInfo, links: CharacterLinks | null): GlyphInfo {
  const borrowed = new Map(links?.senseNotes.borrowed);
  const readings = info.readings.map((reading) => {
    const sense = borrowed.get(reading.pinyin);
    return sense ? { ...reading, meanings: [sense] } : reading;
  });
  return { ...info, readings };
}

function characterUnder(
  glyphInfo: GlyphInfo | null,
  links: CharacterLinks | null,
  script: Script,
  reading?: string,
): Character {
  const entry = links?.entry;
  const info = glyphInfo && asPartNamed(withLenders(inScript(glyphInfo, script), links), entry);
  // The traditional 著 mostly writes 着 and 覆 mostly 复, but each in its own reading is a taught character too.
  const isOwnCharacter = glyphInfo?.readings[0].pinyin === reading && glyphInfo?.traditional === glyphInfo?.glyph;
  const isOtherThanMain = isOwnCharacter && info?.id !== glyphInfo?.id;
  const chosen = info?.readings.slice(isOtherThanMain ? 0 : 1).find(({ pinyin }) => pinyin === reading);
  if (!glyphInfo || !info || !chosen) {
    const meaning = script === 'traditional' ? entry?.inTraditional?.meaning : undefined;
    return {
      info: info && meaning ? { ...info, meaning } : info,
      links,
      subject: entry?.subject ?? info?.id ?? '',
      level: entry?.level ?? null,
      isUnderReading: false,
    };
  }
  const readings = [chosen, ...info.readings.filter((other) => other !== chosen)];
  const led = isOwnCharacter ? { ...glyphInfo, readings } : { ...info, readings, meaning: headline(chosen.meanings) };
  return {
    info: led,
    isUnderReading: true,
    links: links && {
      ...links,
      entry: entry ? { ...entry, readings: [...new Set([chosen.pinyin, ...entry.readings])] } : null,
    },
    subject: isOwnCharacter ? led.id : chosen.entryIds[0].toLowerCase(),
    level: isOwnCharacter ? led.level : (entry?.level ?? null),
  };
}

/** A glyph's page under one of its readings, or under its main one if it has no such reading. */
export async function characterPage(
  pack: ContentPack,
  glyph: string,
  script: Script,
  reading?: string,
): Promise<Character | null> {
  const [info, links] = await Promise.all([lookUpGlyph(pack, glyph), characterLinks(pack, glyph, script)]);
  return info || links ? characterUnder(info, links, script, reading) : null;
}
