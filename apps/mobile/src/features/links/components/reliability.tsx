import { reliabilityOf, type LinkedGlyph, type SoundFamily } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { space } from '@/theme';
import { describeFamily, predictionOf } from '../sound-wording';

const GRADE_ACCENTS = { strong: 'primary', fair: 'sound', weak: 'danger' } as const;
const CLOSENESS_ACCENTS = {
  same: 'primary',
  shift: 'sound',
  rhyme: 'sound',
  near: 'sound',
  drifted: 'danger',
} as const;

/** How far a sound part can be trusted across its family, and the count behind that. */
export function Reliability({ family }: { family: SoundFamily }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const { grade } = reliabilityOf(family);
  return (
    <View style={styles.lines}>
      {grade && <Badge accent={GRADE_ACCENTS[grade]} label={t(`links.family.reliability.${grade}`)} />}
      <AppText variant="small" color="softText">
        {describeFamily(t, write, family)}
      </AppText>
    </View>
  );
}

/** How well a sound part foretells the reading of one character. */
export function Prediction({ family, entry }: { family: SoundFamily; entry: LinkedGlyph }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const prediction = predictionOf(t, write, family, entry);
  if (!prediction) return null;
  const { closeness, sentence } = prediction;
  return (
    <View style={styles.lines}>
      <Badge accent={CLOSENESS_ACCENTS[closeness]} label={t(`links.family.hint.${closeness}`)} />
      <AppText variant="small" color="softText">
        {sentence}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { alignItems: 'flex-start', gap: space.xs } });
