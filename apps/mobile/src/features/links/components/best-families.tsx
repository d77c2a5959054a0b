import { bestFamilies, type FamilyOffer, type LinkCatalogue } from '@mandarin/content/links';
import { LEVELS } from '@mandarin/study/records';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { HanText } from '@/components/han-text';
import { Icon } from '@/components/icon';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { StatePanel } from '@/components/state-panel';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useLearnedIds } from '@/study/queries';
import { useScript } from '@/hooks/use-script';
import { space, textSize } from '@/theme';
import { openFamily } from '../navigation';
import { joined, printable } from '../wording';
import { GridList } from './grid-list';
import { PartGlyph } from './part-glyph';

const CARD_WIDTH = 300;

function OfferCard({ family: { head, readings, script }, unlocks }: FamilyOffer) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const offer = t('links.family.unlocks', { count: unlocks.length });
  const glyphs = unlocks.map(({ glyph }) => glyph).join(' ');
  return (
    <RaisedCard
      aria-label={joined(', ', printable(head.glyph), write.word(readings[0], null), offer, glyphs)}
      onPress={() => openFamily(head.glyph, script)}
      style={styles.card}
    >
      <View style={styles.head}>
        <PartGlyph entry={head} size={space.page} color="sound" />
        <PinyinText pinyin={readings[0]} of={null} size={textSize.small} />
      </View>
      <View style={styles.words}>
        <HanText numberOfLines={1}>{glyphs}</HanText>
        <AppText variant="small" color="softText">
          {offer}
        </AppText>
      </View>
      <Icon name="chevron-right" color="softText" />
    </RaisedCard>
  );
}

/** The sound families that give away most of what the learner has yet to learn, up to a level. */
export function BestFamilies({ catalogue, learnerLevel }: { catalogue: LinkCatalogue; learnerLevel: number }) {
  const { t } = useTranslation();
  const script = useScript();
  const learnedIds = useLearnedIds();
  const [chosenLevel, setChosenLevel] = useState<number>();
  const level = chosenLevel ?? learnerLevel;
  const sections = useMemo(
    () => [{ key: 'offers', items: bestFamilies(catalogue, script, level, learnedIds) }],
    [catalogue, script, level, learnedIds],
  );
  const levels = LEVELS.map((value) => ({ value, label: t('common.level', { level: value }) }));
  return (
    <GridList
      sections={sections}
      cellWidth={CARD_WIDTH}
      header={
        <>
          <AppText variant="small" color="softText">
            {t('links.family.intro', { level })}
          </AppText>
          <ChoicePills
            scrolls
            label={t('links.family.upToLevel')}
            choices={levels}
            chosen={level}
            onChoose={setChosenLevel}
          />
        </>
      }
      empty={<StatePanel glyph="音" accent="sound" message={t('links.family.noneLeft')} />}
      renderItem={(offer) => <OfferCard {...offer} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  head: { minWidth: space.page + space.sm, alignItems: 'center' },
  words: { flex: 1 },
});
