import type { RegionalUse } from '@mandarin/content/dictionary';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { useRegion } from '@/hooks/use-region';
import { useScript } from '@/hooks/use-script';
import { textSize } from '@/theme';
import { t } from '@/common/i18n';

/** Says in a row whose word it is, what the other side says, and whether it means something else there. */
export function SideNote({ use: { side, counterparts, meanings } }: { use: RegionalUse }) {
  const script = useScript();
  const region = useRegion();
  // A word that both sides know needs no remark, unless the learner wants Taiwan's and that is another.
  const named = counterparts.find((other) => side || (region === 'taiwan' && other.region === region));
  const remarks = [
    side && t(`word.sides.word.${side}`),
    named && (side ? t(`word.sides.says.${named.region}`) : t('word.sides.taiwanPrefers', { sense: named.sense })),
  ].filter(Boolean);
  return (
    <>
      {remarks.length > 0 && (
        <AppText variant="caption" color="reading" style={styles.line}>
          {remarks.join(' · ')}{' '}
          {named && (
            <HanText size={textSize.small} color="reading">
              {named.words[0][script]}
            </HanText>
          )}
        </AppText>
      )}
      {meanings && (
        <AppText variant="caption" color="sound" style={styles.line}>
          {t('word.sides.bothMeanings', meanings)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { width: '100%' } });
