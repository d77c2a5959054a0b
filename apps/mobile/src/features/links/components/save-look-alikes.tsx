import { mainReading, type LinkedGlyph } from '@mandarin/content/links';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { CheckRow } from '@/components/check-row';
import { HanText } from '@/components/han-text';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedCard } from '@/components/raised-card';
import { AddToPackButton, SaveAsPackButton } from '@/features/packs';
import { useKeptState } from '@/hooks/use-kept-state';
import { firstMeaning } from '../wording';

interface SaveLookAlikesProps {
  name: string;
  /** The glyphs that the learner has had on screen. */
  seen: readonly LinkedGlyph[];
}

export function SaveLookAlikes({ name, seen }: SaveLookAlikesProps) {
  const { t } = useTranslation();
  const [unticked, setUnticked] = useKeptState<readonly string[]>('unticked-look-alikes', []);
  const glyphs = seen.map(({ glyph }) => glyph).filter((glyph) => !unticked.includes(glyph));
  const toggle = (glyph: string) =>
    setUnticked(unticked.includes(glyph) ? unticked.filter((other) => other !== glyph) : [...unticked, glyph]);
  return (
    <RaisedCard title={t('links.confuse.study')}>
      {seen.map((entry) => (
        <CheckRow key={entry.glyph} checked={glyphs.includes(entry.glyph)} onPress={() => toggle(entry.glyph)}>
          <HanText>{entry.glyph}</HanText>
          <PinyinText pinyin={mainReading(entry)} of={entry.glyph} />
          <AppText variant="small" style={styles.meaning}>
            {firstMeaning(entry.meaning)}
          </AppText>
        </CheckRow>
      ))}
      <AppText variant="small" color="softText">
        {t(glyphs.length ? 'links.confuse.studyHint' : 'links.confuse.tickOne')}
      </AppText>
      {glyphs.length > 0 && (
        <>
          <AddToPackButton glyphs={glyphs} />
          <SaveAsPackButton name={name} glyphs={glyphs} />
        </>
      )}
    </RaisedCard>
  );
}

const styles = StyleSheet.create({ meaning: { flex: 1 } });
