import { mainReading } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { MainlandNote } from '@/features/strokes';
import { useStudiedIds } from '@/study/queries';
import { space } from '@/theme';
import { useCharacterLinks } from '../queries';
import { firstMeaning, joined } from '../wording';
import { DifferenceText } from './difference-text';
import { MarkedGlyph } from './marked-glyph';
import { OriginText } from './origin-text';

const MOST_LOOK_ALIKES = 3;
const DRAWING_SIZE = 48;

/** For the back of a character's card: why it looks as it does, and the look-alikes that the learner also studies. */
export function CardLinks({ glyph }: { glyph: string }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const { data: links } = useCharacterLinks(glyph);
  const studied = useStudiedIds();
  if (links?.glyph !== glyph) return null;
  const rivals = links.lookAlikes.filter(({ entry }) => studied.has(entry.subject)).slice(0, MOST_LOOK_ALIKES);
  if (!links.origin && !rivals.length) return null;
  return (
    <View style={styles.links}>
      {links.origin && <OriginText origin={links.origin} />}
      {rivals.length > 0 && (
        <AppText variant="overline" color="softText" style={styles.title}>
          {t('links.confuse.notTheSame')}
        </AppText>
      )}
      {rivals.map((lookAlike) => {
        const { entry, contrast } = lookAlike;
        return (
          <View key={entry.glyph} style={styles.rival}>
            <MarkedGlyph glyph={entry.glyph} side={contrast.sides[1]} size={DRAWING_SIZE} label={entry.glyph} />
            <View style={styles.words}>
              <AppText variant="smallStrong">
                {joined(' · ', write.word(mainReading(entry), entry.glyph), firstMeaning(entry.meaning))}
              </AppText>
              <DifferenceText links={links} lookAlike={lookAlike} variant="small" color="softText" />
            </View>
          </View>
        );
      })}
      {rivals.length > 0 && <MainlandNote about="drawings" />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { alignSelf: 'stretch', gap: space.xs },
  title: { marginTop: space.sm },
  rival: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
