import { cardId } from '@mandarin/study/records';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { IconAction } from '@/components/icon-action';
import { Meaning } from '@/components/meaning';
import { Tappable } from '@/components/tappable';
import { StageBadge } from '@/study/stage-badge';
import { useSnapshot } from '@/study/store';
import { space, textSize } from '@/theme';
import { t } from '@/common/i18n';
import { useSubject } from '../use-subject';
import { SubjectReading } from './subject-reading';

const LONGEST_BESIDE_ITS_MEANING = 2;

interface SubjectRowProps {
  subjectId: string;
  /** Left out for a level pack, which can't be changed. */
  onRemove?: (subjectId: string, text: string) => void;
}

export const SubjectRow = memo(function SubjectRow({ subjectId, onRemove }: SubjectRowProps) {
  const card = useSnapshot(({ cards }) => cards.get(cardId(subjectId, 'recognise')));
  const { text, form, pinyin, words, meaning, page } = useSubject(subjectId);
  const isLong = [...text].length > LONGEST_BESIDE_ITS_MEANING;
  return (
    <View style={styles.row}>
      <Tappable style={[styles.row, styles.link]} disabled={!page} onPress={() => page && router.push(page)}>
        {!isLong && <HanText size={textSize.display}>{text}</HanText>}
        <View style={styles.words}>
          {isLong && <HanText>{text}</HanText>}
          <View style={styles.reading}>
            {pinyin !== null && <SubjectReading words={words} pinyin={pinyin} of={text} style={styles.shrinks} />}
            {form !== text && (
              <HanText script="traditional" size={textSize.body} color="softText">
                {form}
              </HanText>
            )}
          </View>
          <AppText variant="small" color="softText" numberOfLines={1}>
            <Meaning text={meaning} />
          </AppText>
        </View>
        {card && <StageBadge stage={card.stage} />}
      </Tappable>
      {onRemove && (
        <IconAction
          icon="minus-circle-outline"
          color="softText"
          label={t('packs.remove', { glyph: text })}
          onPress={() => onRemove(subjectId, text)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  shrinks: { flexShrink: 1 },
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
