import type { SavedCharacter } from '@mandarin/study/packs';
import { cardId } from '@mandarin/study/records';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { IconAction } from '@/components/icon-action';
import { PinyinText } from '@/components/pinyin-text';
import { Tappable } from '@/components/tappable';
import { StageBadge } from '@/features/study/components/stage-badge';
import { useSnapshot } from '@/features/study/store';
import { routes } from '@/lib/routes';
import { space, textSize } from '@/theme';
import { useStudiedForm } from '../queries';

interface PackCharacterRowProps {
  characterId: string;
  /** Left out for a level pack, which can't be changed. */
  onRemove?: (character: SavedCharacter, glyph: string) => void;
}

export const PackCharacterRow = memo(function PackCharacterRow({ characterId, onRemove }: PackCharacterRowProps) {
  const { t } = useTranslation();
  const card = useSnapshot(({ cards }) => cards.get(cardId(characterId, 'recognise')));
  const form = card?.form ?? null;
  const { text: glyph = characterId, pinyin, meaning } = useStudiedForm({ characterId, form }).data ?? {};
  const source = form ?? glyph;
  return (
    <View style={styles.row}>
      <Tappable style={[styles.row, styles.link]} onPress={() => router.push(routes.character(source))}>
        <HanText size={textSize.display}>{glyph}</HanText>
        <View style={styles.words}>
          <View style={styles.reading}>
            {pinyin ? <PinyinText pinyin={pinyin} /> : null}
            {source !== glyph && (
              <HanText script="traditional" size={textSize.body} color="softText">
                {source}
              </HanText>
            )}
          </View>
          <AppText variant="small" color="softText" numberOfLines={1}>
            {meaning}
          </AppText>
        </View>
        {card && !card.deleted && <StageBadge stage={card.stage} />}
      </Tappable>
      {onRemove && (
        <IconAction
          icon="minus-circle-outline"
          color="softText"
          label={t('packs.remove', { glyph })}
          onPress={() => onRemove({ characterId, form }, glyph)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
