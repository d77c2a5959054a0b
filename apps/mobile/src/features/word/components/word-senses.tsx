import { labelledSenses } from '@mandarin/content/senses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { useKeptState } from '@/hooks/use-kept-state';
import { useSensesInScript } from '@/hooks/use-senses-in-script';
import { layout, space } from '@/theme';

/** More would push the first example off a phone's screen. */
const FIRST_SENSES = 4;

/** The everyday senses, with the others folded away under their labels. */
export function WordSenses({ senses }: { senses: readonly string[] }) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useKeptState('all-senses', false);
  const labelled = labelledSenses(useSensesInScript(senses));
  const everyday = labelled.filter(({ label }) => label === null);
  const all = [...everyday, ...labelled.filter(({ label }) => label !== null)];
  const shown = isUnfolded ? all : all.slice(0, Math.min(everyday.length || all.length, FIRST_SENSES));
  return (
    <View>
      <View role="list" style={styles.senses}>
        {shown.map(({ text, label }, index) => (
          <View key={index} role="listitem" style={styles.sense}>
            {all.length > 1 && (
              <AppText variant="strong" color="softText">
                {index + 1}
              </AppText>
            )}
            <AppText selectable style={styles.fills}>
              {label && <AppText variant="smallStrong" color="softText">{`${t(`word.labels.${label}`)} · `}</AppText>}
              {text.replace(/\bTw\b/g, t('word.taiwanLabel'))}
            </AppText>
          </View>
        ))}
      </View>
      {shown.length < all.length && (
        <Tappable onPress={() => setIsUnfolded(true)} style={styles.more}>
          <AppText variant="smallStrong" color="primary">
            {t('word.moreSenses', { count: all.length - shown.length })}
          </AppText>
          <Icon name="chevron-down" color="primary" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  senses: { gap: space.xs },
  sense: { flexDirection: 'row', gap: space.sm },
  fills: { flex: 1 },
  more: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
