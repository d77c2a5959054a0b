import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HskBadge } from '@/components/badge';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { CharacterDetail } from '@/features/characters/components/character-detail';
import { useCharacter } from '@/features/characters/queries';

export default function CharacterRoute() {
  const { t } = useTranslation();
  const { glyph } = useLocalSearchParams<{ glyph: string }>();
  const character = useCharacter(glyph);
  const level = character.data?.info?.level;
  return (
    <Screen bar={<TitleBar title={t('characters.title')}>{level ? <HskBadge level={level} /> : null}</TitleBar>}>
      <QueryView query={character} notFound={t('characters.notFound')}>
        {(found) => <CharacterDetail key={glyph} {...found} />}
      </QueryView>
    </Screen>
  );
}
