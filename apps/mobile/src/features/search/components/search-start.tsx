import { inOneScript } from '@mandarin/content/notes';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { Icon } from '@/components/icon';
import { RaisedCard } from '@/components/raised-card';
import { Tappable } from '@/components/tappable';
import { FindByPartsCard } from '@/features/links';
import { useNotation, useNotationName } from '@/hooks/use-notation';
import { useScript } from '@/hooks/use-script';
import { showNotice } from '@/common/notices';
import { corner, layout, raisedSurface, space, textSize, themedStyles } from '@/theme';
import { clearRecentSearches, useRecentSearches } from '../recent-searches';

const EXAMPLES = [
  { kind: 'pinyin', text: 'ni hao', zhuyin: 'ㄋㄧ ㄏㄠ' },
  { kind: 'tones', text: 'mai3', zhuyin: 'ㄇㄞˇ' },
  { kind: 'english', text: 'to learn' },
  { kind: 'phrase', text: 'I’m lost' },
  { kind: 'grammar', text: '太…了' },
  { kind: 'contrast', text: '{会|會} vs 能' },
  { kind: 'sentence', text: '{我去银行取钱|我去銀行取錢}' },
  { kind: 'mixed', text: '{图shu馆|圖shu館}', zhuyin: '{图ㄕㄨ馆|圖ㄕㄨ館}' },
  { kind: 'wildcard', text: '*生' },
  { kind: 'parts', text: '木木木' },
] as const;

function RecentSearches({ onChoose }: { onChoose: (text: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const recent = useRecentSearches();
  if (!recent.length) return null;
  const clear = () => clearRecentSearches().catch(() => showNotice({ text: t('common.saveFailed') }));
  const clearButton = (
    <Tappable aria-label={t('search.clearRecent')} onPress={() => void clear()} style={styles.clear}>
      <AppText variant="button" color="primary">
        {t('search.clearRecentShort')}
      </AppText>
    </Tappable>
  );
  return (
    <RaisedCard title={t('search.recent')} aside={clearButton}>
      <View style={styles.pills}>
        {recent.map((text) => (
          <Tappable key={text} onPress={() => onChoose(text)} style={styles.pill} sinks>
            <Icon name="history" color="softText" size={space.lg} />
            <HanText size={textSize.body} numberOfLines={1} style={styles.shrinks}>
              {text}
            </HanText>
          </Tappable>
        ))}
      </View>
    </RaisedCard>
  );
}

/** What an empty field shows: recent searches, and an example of each way to search. */
export function SearchStart({ onChoose }: { onChoose: (text: string) => void }) {
  const { t } = useTranslation();
  const notation = useNotation();
  const notationName = useNotationName();
  const styles = useStyles();
  const script = useScript();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <RecentSearches onChoose={onChoose} />
      <RaisedCard title={t('search.try')}>
        <View style={styles.pills}>
          {EXAMPLES.map((example) => {
            const text = inOneScript(
              notation === 'zhuyin' && 'zhuyin' in example ? example.zhuyin : example.text,
              script,
            );
            return (
              <Tappable key={example.kind} onPress={() => onChoose(text)} style={styles.example} sinks>
                <HanText size={textSize.lead}>{text}</HanText>
                <AppText variant="caption" color="softText">
                  {t(`search.examples.${example.kind}`, notationName)}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </RaisedCard>
      <FindByPartsCard />
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { gap: space.md, paddingBottom: space.xxl },
  clear: { minHeight: layout.touchTarget, justifyContent: 'center', paddingHorizontal: space.sm, margin: -space.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    ...raisedSurface(palette),
    minHeight: layout.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: corner.sheet,
  },
  shrinks: { flexShrink: 1 },
  example: {
    ...raisedSurface(palette),
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.tile,
  },
}));
