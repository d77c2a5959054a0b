import { TIERS, TOPICS, type Tier, type Topic } from '@mandarin/content/passages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ChoicePills, type Choice } from '@/components/choice-pills';
import { QueryView } from '@/components/query-view';
import { useLocks } from '@/features/billing';
import { space } from '@/theme';
import { usePassageList } from '../queries';
import { useLibraryFilter } from '../use-library-filter';
import { PassageList } from './passage-list';

/** The tier and topic filters, and the passages that they leave. */
export function Library() {
  const { t } = useTranslation();
  const locks = useLocks();
  const { filter, change } = useLibraryFilter();
  const { tier, topic } = filter;
  const query = usePassageList(tier, topic);

  const tiers = TIERS.map((value): Choice<Tier> => {
    const locked = locks.isLocked({ tier: value });
    const name = t(`reading.tierNames.${value}`);
    return {
      value,
      label: String(value),
      icon: locked ? 'lock' : undefined,
      spokenLabel: t(locked ? 'reading.library.lockedTier' : 'reading.library.openTier', { tier: value, name }),
    };
  });
  const topics: Choice<Topic | null>[] = [
    { value: null, label: t('reading.library.allTopics') },
    ...TOPICS.map((value) => ({ value, label: t(`reading.topics.${value}`) })),
  ];
  return (
    <>
      <View style={styles.filters}>
        <View style={styles.tiers}>
          <AppText aria-hidden variant="smallStrong" color="softText">
            {t('reading.library.tiers')}
          </AppText>
          <View style={styles.pills}>
            <ChoicePills
              fills
              label={t('reading.library.tiers')}
              choices={tiers}
              chosen={tier}
              onChoose={(value) => change({ tier: value })}
            />
          </View>
        </View>
        <ChoicePills
          scrolls
          label={t('reading.library.topics')}
          choices={topics}
          chosen={topic}
          onChoose={(value) => change({ topic: value })}
        />
      </View>
      <QueryView query={query}>
        {(passages) => <PassageList passages={passages} filter={filter} onChange={change} />}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm },
  tiers: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pills: { flex: 1 },
});
