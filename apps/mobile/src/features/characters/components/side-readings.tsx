import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useSideReadings } from '@/hooks/use-taiwan-readings';

/** How the other side says one of a character's readings. It shows nothing where both say the same. */
export function SideReadings({ glyph, pinyin }: { glyph: string; pinyin: string }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  return useSideReadings()(glyph, pinyin).map((side) => (
    <AppText key={side.kind} variant="small" color="softText">
      {t('characters.sideReading', {
        where: t(`word.sides.reading.${side.kind}`),
        reading: write.word(side.pinyin, null),
      })}
    </AppText>
  ));
}
