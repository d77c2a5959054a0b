import {
  closeness as closenessOf,
  closenessTo,
  mainReading,
  nearestReading,
  reliabilityOf,
  shiftSeries,
  type LinkedGlyph,
  type SoundFamily,
  type SoundGroup,
} from '@mandarin/content/links';
import type { ReadingWriter } from '@mandarin/content/notation';
import type { TFunction } from 'i18next';
import { joined, printable } from './wording';

/** "b/p/f". */
const seriesOf = (write: ReadingWriter, reading: string): string => shiftSeries(reading).map(write.initial).join('/');

/** "Same syllable: qing · 4". `readings` are those that the group was measured against. */
export function titleOfGroup(
  t: TFunction,
  write: ReadingWriter,
  readings: readonly string[],
  { closeness, members }: SoundGroup,
): string {
  const own = members.map(mainReading);
  const listed = (texts: string[]) => [...new Set(texts)].join(', ');
  const title = t(`links.family.closeness.${closeness}`, {
    syllables: listed(own.map((reading) => write.toneless(nearestReading(reading, readings)))),
    series: listed(own.map((reading) => seriesOf(write, reading))),
  });
  return `${title} · ${members.length}`;
}

/** How well a sound part foretells one character's reading. Null where the part has no reading. */
export function predictionOf(t: TFunction, write: ReadingWriter, { head }: SoundFamily, entry: LinkedGlyph) {
  const reading = write.local(mainReading(entry), entry.glyph);
  if (!head.readings.length || !reading) return null;
  const nearest = nearestReading(
    reading,
    head.readings.map((own) => write.local(own, head.glyph)),
  );
  const closeness = closenessOf(reading, nearest);
  const sentence = t(`links.family.predicts.${nearest === reading ? 'exact' : closeness}`, {
    part: joined(' ', printable(head.glyph) || t('links.family.thePart'), write.word(nearest, null)),
    character: joined(' ', printable(entry.glyph), write.word(reading, null)),
    series: seriesOf(write, reading),
  });
  return { closeness, sentence };
}

/** "Of its 9 common characters, 4 have its syllable and 4 more rhyme." */
export function describeFamily(t: TFunction, write: ReadingWriter, family: SoundFamily): string {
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
              .map((member) => write.toneless(mainReading(member))),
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
