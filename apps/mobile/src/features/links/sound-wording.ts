import {
  closenessTo,
  mainReading,
  nearestReading,
  reliabilityOf,
  shiftSeries,
  type LinkedGlyph,
  type SoundFamily,
  type SoundGroup,
} from '@mandarin/content/links';
import { markedPinyin, toneless } from '@mandarin/content/pinyin';
import type { TFunction } from 'i18next';
import { joined, printable } from './wording';

/** "Same syllable: qing · 4". `readings` are those that the group was measured against. */
export function titleOfGroup(t: TFunction, readings: readonly string[], { closeness, members }: SoundGroup): string {
  const own = members.map(mainReading);
  const listed = (texts: string[]) => [...new Set(texts)].join(', ');
  const title = t(`links.family.closeness.${closeness}`, {
    syllables: listed(own.map((reading) => toneless(nearestReading(reading, readings)))),
    series: listed(own.map((reading) => shiftSeries(reading).join('/'))),
  });
  return `${title} · ${members.length}`;
}

/** How well a sound part foretells one character's reading. Null where the part has no reading. */
export function predictionOf(t: TFunction, { head }: SoundFamily, entry: LinkedGlyph) {
  const reading = mainReading(entry);
  if (!head.readings.length || !reading) return null;
  const nearest = nearestReading(reading, head.readings);
  const closeness = closenessTo(head.readings, entry);
  const sentence = t(`links.family.predicts.${nearest === reading ? 'exact' : closeness}`, {
    part: joined(' ', printable(head.glyph) || t('links.family.thePart'), markedPinyin(nearest)),
    character: joined(' ', printable(entry.glyph), markedPinyin(reading)),
    series: shiftSeries(reading).join('/'),
  });
  return { closeness, sentence };
}

/** "Of its 9 common characters, 4 have its syllable and 4 more rhyme." */
export function describeFamily(t: TFunction, family: SoundFamily): string {
  const { same, rhyming } = reliabilityOf(family);
  const { core, members, readings } = family;
  const counts = joined(
    ', ',
    same > 0 &&
      t('links.family.same', {
        count: same,
        syllables: [
          ...new Set(
            core
              .filter((member) => closenessTo(readings, member) === 'same')
              .map((member) => toneless(mainReading(member))),
          ),
        ].join(t('links.family.or')),
      }),
    rhyming > 0 && t('links.family.rhyming', { count: rhyming }),
    ...(['near', 'drifted'] as const).map((grade) => {
      const count = core.filter((member) => closenessTo(readings, member) === grade).length;
      return count > 0 && t(`links.family.${grade}`, { count });
    }),
  );
  return t(core.length < members.length ? 'links.family.common' : 'links.family.all', { count: core.length, counts });
}
