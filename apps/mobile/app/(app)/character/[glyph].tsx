import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HskBadge } from '@/components/badge';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { CharacterDetail, SectionLinks, useCharacter, useSections } from '@/features/characters';

export default function CharacterRoute() {
  const { t } = useTranslation();
  const { glyph, reading } = useLocalSearchParams<{ glyph: string; reading?: string }>();
  const character = useCharacter(glyph, reading);
  const sections = useSections();
  const { level, info } = character.data ?? {};
  const bar = (
    <>
      <TitleBar title={t('characters.title')}>{level ? <HskBadge level={level} /> : null}</TitleBar>
      {info && <SectionLinks {...sections} />}
    </>
  );
  return (
    <Screen bar={bar} scrollProps={sections.scrollProps}>
      <QueryView query={character} notFound={t('characters.notFound')}>
        {(found) => <CharacterDetail key={glyph} {...found} onHeight={sections.onHeight} />}
      </QueryView>
    </Screen>
  );
}
