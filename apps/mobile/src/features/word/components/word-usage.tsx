import type { Entry } from '@mandarin/content/dictionary';
import { countedNote, type NearSynonym, type WordUsage as Usage } from '@mandarin/content/usage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { RaisedCard } from '@/components/raised-card';
import { EntryRow, PhraseRow } from '@/features/search';
import { useLocalReading } from '@/hooks/use-local-reading';
import { useScript } from '@/hooks/use-script';
import { relief, space, themedStyles } from '@/theme';
import { useCharacterUsage } from '../queries';
import { EntriesCard } from './entries-card';
import { Counterparts, MeaningsWarning } from './word-sides';

function ModelWritten() {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="softText">
      {t('search.origins.written')}
    </AppText>
  );
}

function ContrastCard({ set }: { set: readonly NearSynonym[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const script = useScript();
  const words = [...new Set(set.map(({ entry }) => entry[script]))];
  return (
    <RaisedCard
      title={t('word.whichOne', { words: words.slice(0, -1).join(', '), last: words.at(-1) ?? '' })}
      aside={<ModelWritten />}
    >
      {set.map(({ entry, use, example }, index) => (
        <View key={index}>
          <EntryRow entry={entry} note={use} isRuled={index > 0} />
          <View style={styles.example}>
            <PhraseRow phrase={example} />
          </View>
        </View>
      ))}
    </RaisedCard>
  );
}

/** What counts a word, what it goes with, its opposites, and how it differs from its near-synonyms. */
export function WordUsage({ entry, usage }: { entry: Entry; usage: Usage }) {
  const { t } = useTranslation();
  const localReading = useLocalReading();
  const { measureWords, collocations, opposites, contrasts } = usage;
  return (
    <>
      <EntriesCard
        title={t('word.measureWords')}
        words={measureWords.map((measure) => ({ entry: measure.entry, note: countedNote(measure, localReading) }))}
      />
      {collocations.length > 0 && (
        <RaisedCard title={t('word.goesWith')} aside={<ModelWritten />}>
          <View>
            {collocations.map((phrase, index) => (
              <PhraseRow
                key={index}
                phrase={phrase}
                matchedTokens={phrase.tokens.flatMap(({ entryId }, at) => (entryId === entry.id ? at : []))}
                isRuled={index > 0}
              />
            ))}
          </View>
        </RaisedCard>
      )}
      <EntriesCard title={t('word.opposites')} words={opposites} />
      {contrasts.map((set, index) => (
        <ContrastCard key={index} set={set} />
      ))}
    </>
  );
}

/** The same for a character that is a word by itself, in one reading. It shows nothing for any other. */
export function CharacterUsage({ glyph, pinyin }: { glyph: string; pinyin: string }) {
  const { data } = useCharacterUsage(glyph, pinyin);
  if (!data) return null;
  return (
    <>
      <MeaningsWarning entry={data.entry} />
      <Counterparts {...data} />
      <WordUsage {...data} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  example: { paddingLeft: space.md, borderLeftWidth: relief.edge, borderLeftColor: palette.primaryTintEdge },
}));
