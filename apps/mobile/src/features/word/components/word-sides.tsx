import type { Entry } from '@mandarin/content/dictionary';
import type { WordUsage } from '@mandarin/content/usage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { corner, space, themedStyles } from '@/theme';
import { EntriesCard } from './entries-card';

const REGIONS = ['mainland', 'taiwan'] as const;

/** Warns that a word means one thing on the mainland and another in Taiwan. It shows nothing for any other. */
export function MeaningsWarning({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const meanings = entry.regional?.meanings;
  if (!meanings) return null;
  return (
    <View role="note" style={styles.warning}>
      <AppText variant="overline" color="sound">
        {t('word.sides.differs')}
      </AppText>
      {REGIONS.map((region) => (
        <AppText key={region} variant="small">
          {t(`word.sides.means.${region}`, { meaning: meanings[region] })}
        </AppText>
      ))}
    </View>
  );
}

/** The words that the other side has for it, each with the sense for which it does. */
export function Counterparts({ entry, usage }: { entry: Entry; usage: WordUsage }) {
  const { t } = useTranslation();
  return REGIONS.map((region) => (
    <EntriesCard
      key={region}
      title={t(`word.sides.${entry.regional?.side ? 'says' : 'alsoSays'}.${region}`)}
      words={usage.counterparts
        .filter((counterpart) => counterpart.region === region)
        .flatMap(({ sense, entries }) =>
          entries.map((other) => ({ entry: other, note: t('word.sides.for', { sense }) })),
        )}
    />
  ));
}

const useStyles = themedStyles((palette) => ({
  warning: { gap: space.xs, padding: space.md, borderRadius: corner.tile, backgroundColor: palette.soundTint },
}));
