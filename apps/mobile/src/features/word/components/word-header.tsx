import type { WordDetails } from '@mandarin/content/usage';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { HanText } from '@/components/han-text';
import { RaisedCard } from '@/components/raised-card';
import { PlayButton } from '@/features/audio';
import { AddToPackButton } from '@/features/packs';
import { useScript } from '@/hooks/use-script';
import { space, textSize } from '@/theme';
import { WordReadings } from './word-readings';
import { WordSenses } from './word-senses';
import { MeaningsWarning } from './word-sides';

/** A saying would fill the screen at the size of a word. */
const HEADWORD = { size: 48, longSize: 36, longFrom: 5 };

/** The word itself: its forms, readings, classes and senses. */
export function WordHeader({ word: { entry, classes, usage } }: { word: WordDetails }) {
  const { t } = useTranslation();
  const script = useScript();
  const otherScript = script === 'simplified' ? 'traditional' : 'simplified';
  const side = entry.regional?.side;
  const glyphs = [...entry[script]];
  return (
    <RaisedCard>
      <View style={styles.line}>
        <HanText
          selectable
          size={glyphs.length < HEADWORD.longFrom ? HEADWORD.size : HEADWORD.longSize}
          style={styles.shrinks}
        >
          {entry[script]}
        </HanText>
        {entry[otherScript] !== entry[script] && (
          <HanText selectable script={otherScript} size={textSize.heading} color="softText" style={styles.shrinks}>
            {entry[otherScript]}
          </HanText>
        )}
      </View>
      <WordReadings entry={entry} />
      {(classes.length > 0 || side) && (
        <View style={styles.line}>
          {classes.map((wordClass) => (
            <Badge key={wordClass} accent="meaning" label={t(`word.classes.${wordClass}`)} />
          ))}
          {usage.isSeparable && <Badge accent="sound" label={t('word.separable')} />}
          {side && <Badge accent="reading" label={t(`word.sides.word.${side}`)} />}
        </View>
      )}
      {usage.isSeparable && (
        <AppText variant="small" color="softText">
          {t('word.separableHint', { verb: glyphs[0], rest: glyphs.slice(1).join('') })}
        </AppText>
      )}
      <WordSenses senses={entry.senses} />
      <MeaningsWarning entry={entry} />
      <View style={styles.actions}>
        <PlayButton speech={entry} />
        <AddToPackButton word={entry} style={styles.fills} />
      </View>
    </RaisedCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  shrinks: { flexShrink: 1 },
  fills: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});
