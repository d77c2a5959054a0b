import {
  byCloseness,
  scriptFor,
  soundFamily,
  type LinkCatalogue,
  type LinkedGlyph,
  type SoundFamily,
} from '@mandarin/content/links';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge, HskBadge } from '@/components/badge';
import { HanText } from '@/components/han-text';
import { LinkRow } from '@/components/link-row';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { NotFound } from '@/components/query-view';
import { RaisedCard } from '@/components/raised-card';
import { Tappable } from '@/components/tappable';
import { SaveAsPackButton } from '@/features/packs';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useLearnedIds } from '@/study/queries';
import { corner, raisedSurface, raisedTint, space, textSize, themedStyles } from '@/theme';
import { openCharacter, openFamily } from '../navigation';
import { useListScript } from '../queries';
import { titleOfGroup } from '../sound-wording';
import { glyphsToSave, headName, joined, partCaption } from '../wording';
import { GridList } from './grid-list';
import { Reliability } from './reliability';
import { SubjectRow } from './subject-row';

const ROW_WIDTH = 300;
const HEADER_HEIGHT = 240;

function MemberRow({
  member,
  catalogue,
  learned,
}: {
  member: LinkedGlyph;
  catalogue: LinkCatalogue;
  learned: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { glyph, readings, meaning, meaningPart, level } = member;
  const part = meaningPart && partCaption(catalogue, meaningPart);
  return (
    <Tappable onPress={() => openCharacter(glyph)} style={[styles.member, learned && styles.learned]} sinks>
      <HanText size={textSize.display}>{glyph}</HanText>
      <View style={styles.words}>
        <View style={styles.line}>
          <PinyinText pinyin={readings[0] ?? ''} of={glyph} style={styles.reading} />
          {learned && <Badge icon="check-circle" label={t('common.learned')} />}
          {level !== null && <HskBadge level={level} />}
        </View>
        <AppText variant="small">
          {part && (
            <AppText variant="smallStrong" color="meaning">
              {part} →{' '}
            </AppText>
          )}
          <Meaning text={meaning} />
        </AppText>
      </View>
    </Tappable>
  );
}

function FamilyHeader({ family, catalogue }: { family: SoundFamily; catalogue: LinkCatalogue }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const { head, readings, members, script } = family;
  const parent = catalogue.byGlyph.get(head.sounds[0] ?? '');
  return (
    <RaisedCard>
      <SubjectRow
        entry={head}
        accent="sound"
        title={joined(', ', ...readings.map((reading) => write.word(reading, null)))}
        detail={head.meaning || t('links.onlyAPart')}
      />
      <Reliability family={family} />
      {parent && soundFamily(catalogue, parent.glyph, script) && (
        <LinkRow
          title={t('links.family.parent', { name: headName(t, write, parent) })}
          onPress={() => openFamily(parent.glyph, script)}
        />
      )}
      <SaveAsPackButton
        name={t('links.family.pack', { name: headName(t, write, head) })}
        glyphs={glyphsToSave(members)}
      />
    </RaisedCard>
  );
}

/** Every character that takes its sound from `glyph`, by how close it sounds, with the part that gives its meaning. */
export function FamilyView({ catalogue, glyph }: { catalogue: LinkCatalogue; glyph: string }) {
  const { t } = useTranslation();
  const write = useReadingWriter();
  const learnedIds = useLearnedIds();
  const script = useListScript();
  const family = useMemo(
    () =>
      soundFamily(catalogue, glyph, script) ??
      soundFamily(catalogue, glyph, scriptFor(catalogue.byGlyph.get(glyph), script)),
    [catalogue, glyph, script],
  );
  if (!family) return <NotFound message={t('links.family.notFound')} />;
  // Rare characters would otherwise push the common ones that merely rhyme far down the page.
  const rare = family.members.filter((member) => !family.core.includes(member));
  const sections = [family.core, rare].flatMap((members) =>
    byCloseness(family.readings, members).map((group) => {
      const grade = titleOfGroup(t, write, family.readings, group);
      const title = members === rare ? t('links.family.rare', { grade }) : grade;
      return { title, items: group.members };
    }),
  );
  return (
    <GridList
      sections={sections}
      cellWidth={ROW_WIDTH}
      takenHeight={HEADER_HEIGHT}
      header={<FamilyHeader family={family} catalogue={catalogue} />}
      renderItem={(member) => (
        <MemberRow member={member} catalogue={catalogue} learned={learnedIds.has(member.subject)} />
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  member: {
    ...raisedSurface(palette),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.card,
  },
  learned: raisedTint(palette),
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  reading: { flexGrow: 1 },
}));
