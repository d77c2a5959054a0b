import type { GlyphInfo, GlyphReading } from '@mandarin/content/characters';
import { firstSenses, labelledSenses } from '@mandarin/content/senses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { PlayButton } from '@/features/audio';
import { MoreButton } from '@/features/links';
import { useKeptState } from '@/hooks/use-kept-state';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useScript } from '@/hooks/use-script';
import { useSensesInScript } from '@/hooks/use-senses-in-script';
import { space } from '@/theme';
import { SideReadings } from './side-readings';

/** A remark on words. Most characters are bound forms, so here it is only noise. */
const BOUND_FORM = '(bound form) ';

interface ReadingProps {
  glyph: string;
  headline: string;
  reading: GlyphReading;
  straySenses?: readonly string[];
  showsAll: boolean;
  /** The button beside the glyph is enough for a sole reading. */
  isPlayable: boolean;
  /** The line beside the glyph tells how the other side says this one. */
  isMain: boolean;
}

function Reading({ glyph, headline, reading, straySenses, showsAll, isPlayable, isMain }: ReadingProps) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const script = useScript();
  const { pinyin, meanings, measureWords } = reading;
  const labelled = () =>
    labelledSenses(meanings).map(({ text, label }) =>
      label ? `(${t(`word.labels.${label}`).toLowerCase()}) ${text}` : text,
    );
  const shown = useSensesInScript(showsAll ? labelled() : firstSenses(reading, headline, straySenses));
  return (
    <View style={styles.reading}>
      <PinyinText pinyin={pinyin} of={glyph} style={styles.pinyin} />
      <View style={styles.words}>
        <AppText>{shown.join(' · ').replaceAll(BOUND_FORM, '')}</AppText>
        {measureWords.length > 0 && (
          <AppText variant="small" color="softText">
            {t('characters.measureWords', {
              count: measureWords.length,
              words: measureWords.map((word) => word[script]).join(' '),
            })}
          </AppText>
        )}
        {!isMain && <SideReadings glyph={glyph} pinyin={pinyin} />}
      </View>
      {isPlayable && (
        <PlayButton
          speech={{ simplified: glyph, pinyin }}
          label={t('audio.playText', { text: write.word(pinyin, glyph) })}
        />
      )}
    </View>
  );
}

interface MeaningsProps {
  info: GlyphInfo;
  /** The others wait behind "All". Left out where they aren't known. */
  everydayReadings?: readonly string[];
  /** These wait there too. */
  straySenses?: readonly string[];
}

/** Each reading with its meanings. It shows nothing where the line beside the glyph says it all. */
export function Meanings({ info, everydayReadings, straySenses }: MeaningsProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useKeptState('all-meanings', false);
  const readings = info.readings.filter(
    ({ pinyin, writtenSenses }, at) =>
      showsAll || at === 0 || writtenSenses || (everydayReadings?.includes(pinyin) ?? true),
  );
  const addsNothing = ({ meanings, writtenSenses = [], measureWords }: GlyphReading) =>
    [...meanings, ...writtenSenses].every((meaning) => info.meaning.includes(meaning)) && !measureWords.length;
  if (info.readings.length === 1 && addsNothing(readings[0])) return null;
  const hasMore =
    !showsAll &&
    (readings.length < info.readings.length ||
      readings.some(
        (reading) =>
          reading.writtenSenses || reading.meanings.length > firstSenses(reading, info.meaning, straySenses).length,
      ));
  return (
    <RaisedCard
      title={t('characters.meanings')}
      aside={
        hasMore && (
          <MoreButton
            label={t('characters.all')}
            spokenLabel={t('characters.allMeanings')}
            icon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )
      }
    >
      {readings.map((reading) => (
        <Reading
          key={reading.pinyin}
          glyph={info.glyph}
          headline={info.meaning}
          isPlayable={readings.length > 1}
          isMain={reading === readings[0]}
          reading={reading}
          straySenses={straySenses}
          showsAll={showsAll}
        />
      ))}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  pinyin: { minWidth: space.page },
  words: { flex: 1 },
});
