import type { Character } from '@mandarin/content/character-page';
import type { GlyphInfo } from '@mandarin/content/characters';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { PlayButton } from '@/features/audio';
import { AddToPackButton } from '@/features/packs';
import { StrokeOrder, useGlyphStrokes } from '@/features/strokes';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useLearnedIds } from '@/study/queries';
import { openPractice } from '@/features/writing';
import { space, textSize } from '@/theme';
import { SiblingForms } from './sibling-forms';
import { SideReadings } from './side-readings';

export type StrokeLook = Pick<ComponentProps<typeof StrokeOrder>, 'colors' | 'lit'>;

type CharacterHeroProps = StrokeLook & Character & { info: GlyphInfo };

export function CharacterHero({ info, links, subject, colors, lit }: CharacterHeroProps) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const [reading] = info.readings;
  const listed = links?.entry?.readings ?? info.readings.map(({ pinyin }) => pinyin);
  // Taiwan says some of them alike: 差 is chā for both chā and chà.
  const [, ...others] = new Set([reading.pinyin, ...listed].map((pinyin) => write.local(pinyin, info.glyph)));
  const isLearned = useLearnedIds().has(subject);
  const [simplified, traditional] = reading.entryIds[0].split('|');
  const drawing = useGlyphStrokes(info.glyph).data;
  // The links tell before the strokes have loaded, but they don't know the few glyphs that only Taiwan's data draws.
  const hasStrokes = Boolean(links?.entry ? !links.entry.excerpt : links && drawing);
  return (
    <RaisedCard>
      <StrokeOrder
        colors={colors}
        lit={lit}
        glyph={info.glyph}
        actions={
          <>
            <PlayButton speech={{ simplified: info.glyph, pinyin: reading.pinyin }} />
            <AddToPackButton word={{ simplified, traditional, pinyin: reading.pinyin }} style={styles.add} />
          </>
        }
      >
        <View style={styles.line}>
          <PinyinText pinyin={reading.pinyin} of={info.glyph} size={textSize.title} />
          <SiblingForms info={info} />
        </View>
        <AppText variant="strong">
          <Meaning text={info.meaning} />
        </AppText>
        <SideReadings glyph={info.glyph} pinyin={reading.pinyin} />
        {others.length > 0 && (
          <AppText variant="small" color="softText">
            {t('characters.alsoRead', { readings: others.map((pinyin) => write.word(pinyin, null)).join(', ') })}
          </AppText>
        )}
        {isLearned && (
          <View style={styles.line}>
            <Badge icon="check-circle" label={t('characters.learned')} />
          </View>
        )}
      </StrokeOrder>
      {hasStrokes && (
        <RaisedButton kind="plain" icon="draw" label={t('writing.open')} onPress={() => openPractice(info.glyph)} />
      )}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  // Slim enough to share a row with the stroke controls on most phones.
  add: { flexGrow: 1, paddingHorizontal: space.xs },
});
