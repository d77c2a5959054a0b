import { TIERS, TOPICS, type Tier, type Topic } from '@mandarin/content/passages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoicePills, type Choice } from '@/components/choice-pills';
import { QueryView } from '@/components/query-view';
import { StatePanel } from '@/components/state-panel';
import { useLocks } from '@/features/billing/use-locks';
import { space } from '@/theme';
import { usePassageList } from '../queries';
import { useLibraryFilter } from '../use-library-filter';
import { PassageList } from './passage-list';

/** The tier and topic filters, and the passages that they leave. */
export function Library() {
  const { t } = useTranslation();
  const locks = useLocks();
  const { tier, setTier, topic, setTopic } = useLibraryFilter();
  const query = usePassageList(tier, topic);

  const tiers = TIERS.map((value): Choice<Tier> => {
    const locked = locks.isLocked({ tier: value });
    const name = t(`reading.tierNames.${value}`);
    return {
      value,
      label: t('reading.tier', { tier: value }),
      icon: locked ? 'lock' : undefined,
      spokenLabel: t(locked ? 'reading.library.lockedTier' : 'reading.library.openTier', { tier: value, name }),
    };
  });
  const topics: Choice<Topic | null>[] = [
    { value: null, label: t('reading.library.allTopics') },
    ...TOPICS.map((value) => ({ value, label: t(`reading.topics.${value}`) })),
  ];
  const showAll = { label: t('reading.library.showAll'), onPress: () => setTopic(null) };
  return (
    <>
      <View style={styles.filters}>
        <ChoicePills fills label={t('reading.library.tiers')} choices={tiers} chosen={tier} onChoose={setTier} />
        <ChoicePills scrolls label={t('reading.library.topics')} choices={topics} chosen={topic} onChoose={setTopic} />
      </View>
      <QueryView query={query}>
        {(passages) =>
          passages.length > 0 ? (
            <PassageList passages={passages} />
          ) : (
            <StatePanel glyph="空" accent="reading" message={t('reading.library.empty')} action={showAll} />
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ filters: { gap: space.sm } });
