// A character's page as text, in the app's own words, for a reader who is to check its facts.
import { characterPage } from '@mandarin/content/character-page';
import {
  byCloseness,
  freshLookAlikes,
  mainReading,
  type CharacterLinks,
  type GlyphPart,
  type LinkedGlyph,
} from '@mandarin/content/links';
import { readingWriter } from '@mandarin/content/notation';
import type { ContentPack } from '@mandarin/content/pack';
import { markedPinyin } from '@mandarin/content/pinyin';
import { firstSenses } from '@mandarin/content/senses';
import { strokesOfGlyphs } from '@mandarin/content/strokes';
import type { Script } from '@mandarin/content/text';
import { createInstance } from 'i18next';
import { describeDifference } from '../../apps/mobile/src/features/links/difference-wording';
import { describeFamily, predictionOf, titleOfGroup } from '../../apps/mobile/src/features/links/sound-wording';
import { describeOtherScript, describePart, firstMeaning, joined } from '../../apps/mobile/src/features/links/wording';
import { links as wording } from '../../apps/mobile/src/locales/en/links';

const MOST_LOOK_ALIKES = 3;

const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: { links: wording } } },
  interpolation: { escapeValue: false },
});
const write = readingWriter('pinyin');

const tile = (entry: LinkedGlyph) => `${entry.glyph} ${markedPinyin(mainReading(entry))}`;

function partLine(links: CharacterLinks, part: GlyphPart): string {
  const within = part.parts.map((inner) => inner.glyph ?? '?').join(' ');
  const role = t(`links.role.${part.role}`);
  return `  [${part.glyph ?? 'drawn'}] ${role}: ${describePart(t, write, links, part)}${within && ` (opens to ${within})`}`;
}

function familyLines({ families }: CharacterLinks, entry: LinkedGlyph): string[] {
  return families.flatMap((family) => {
    const isHead = family.head.glyph === entry.glyph;
    if (isHead && !family.members.some(({ common }) => common)) return [];
    const readings = isHead ? family.readings : entry.readings.slice(0, 1);
    const relatives = family.core.filter(({ glyph }) => glyph !== entry.glyph);
    return [
      isHead
        ? `Gives its sound to. ${describeFamily(t, write, family)}`
        : `Sound family ${family.head.glyph}. ${predictionOf(t, write, family, entry)?.sentence ?? ''}`,
      ...byCloseness(readings, relatives).map(
        (group) => `  ${titleOfGroup(t, write, readings, group)}: ${group.members.map(tile).join(', ')}`,
      ),
    ];
  });
}

async function lookAlikeLines(pack: ContentPack, links: CharacterLinks): Promise<string[]> {
  const { glyph, catalogue } = links;
  const shown = freshLookAlikes(links).slice(0, MOST_LOOK_ALIKES);
  const drawings = await strokesOfGlyphs(pack, [glyph, ...shown.map(({ entry }) => entry.glyph)]);
  return shown.flatMap(({ entry, contrast }) => {
    const [own, other] = [drawings.get(glyph), drawings.get(entry.glyph)];
    const how = own && other ? describeDifference(t, catalogue, contrast, [own, other]) : '';
    return `Look-alike ${tile(entry)} "${firstMeaning(entry.meaning)}": ${how}`;
  });
}

export async function printPage(pack: ContentPack, glyph: string, script: Script): Promise<string> {
  const { info, links, level } = (await characterPage(pack, glyph, script)) ?? {};
  const entry = links?.entry;
  if (!info || !links || !entry) return `${glyph} has no page`;
  const { radical, origin } = links;
  const { mainlandCount, drawnAs } = (await strokesOfGlyphs(pack, [glyph])).get(glyph) ?? {};
  const everyday = info.readings.filter(
    ({ pinyin, writtenSenses }) => writtenSenses || entry.readings.includes(pinyin),
  );
  return joined(
    '\n',
    joined(
      ' | ',
      `## ${tile(entry)} "${info.meaning}"`,
      script,
      level !== null && `HSK ${level}`,
      `${entry.strokeCount} strokes`,
      mainlandCount !== undefined && `an older form; the mainland's has ${mainlandCount}`,
      drawnAs && `drawn as ${drawnAs}`,
      info.siblings.length > 0 && `forms of simplified ${info.id}: also ${info.siblings.join(' ')}`,
    ),
    ...everyday.map((reading) =>
      joined(
        ' | measure words ',
        `${markedPinyin(reading.pinyin)}: ${firstSenses(reading, info.meaning, links.senseNotes.stray).join(' · ')}`,
        reading.measureWords.map((word) => word[script]).join(' '),
      ),
    ),
    joined(
      '. ',
      t(`links.layout.${entry.layout}`),
      radical &&
        `Radical ${radical.form.glyph} "${radical.radical.name}"${radical.form.glyph === radical.radical.glyph ? '' : `, a form of ${radical.radical.glyph}`}`,
    ),
    ...links.parts.map((part) => partLine(links, part)),
    describeOtherScript(t, write, links),
    origin && `${t(`links.origin.${origin.kind}.title`)}: ${origin.text}`,
    ...familyLines(links, entry),
    ...(await lookAlikeLines(pack, links)),
  );
}
