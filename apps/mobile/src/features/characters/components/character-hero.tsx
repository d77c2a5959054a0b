import { readingsIn, type GlyphInfo } from '@mandarin/content/characters';
import { markedPinyin } from '@mandarin/content/pinyin';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { PlayButton } from '@/features/audio/components/play-button';
import { AddToPackButton } from '@/features/packs/components/add-to-pack-button';
import { StrokeOrder } from '@/features/strokes/components/stroke-order';
import { useLearnedIds } from '@/features/study/queries';
import { useScript } from '@/hooks/use-script';
import { space, textSize } from '@/theme';
import { SiblingForms } from './sibling-forms';

export type StrokeLook = Pick<ComponentProps<typeof StrokeOrder>, 'colors' | 'lit'>;

export function CharacterHero({ info, ...look }: StrokeLook & { info: GlyphInfo }) {
  const { t } = useTranslation();
  const [reading, ...others] = readingsIn(info, useScript());
  const isLearned = useLearnedIds().has(info.id);
  return (
    <RaisedCard>
      <StrokeOrder
        {...look}
        glyph={info.glyph}
        actions={
          <>
            <PlayButton speech={{ simplified: info.glyph, pinyin: reading.pinyin }} />
            <AddToPackButton glyphs={[info.glyph]} style={styles.add} />
          </>
        }
      >
        <View style={styles.line}>
          <PinyinText pinyin={reading.pinyin} size={textSize.title} />
          <SiblingForms info={info} />
        </View>
        <AppText variant="strong">{info.meaning}</AppText>
        {others.length > 0 && (
          <AppText variant="small" color="softText">
            {t('characters.alsoRead', { readings: others.map(({ pinyin }) => markedPinyin(pinyin)).join(', ') })}
          </AppText>
        )}
        {isLearned && (
          <View style={styles.line}>
            <Badge icon="check-circle" label={t('characters.learned')} />
          </View>
        )}
      </StrokeOrder>
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  // Slim enough to share a row with the stroke controls on most phones.
  add: { flexGrow: 1, paddingHorizontal: space.xs },
});
