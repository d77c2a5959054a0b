import type { LinkCatalogue } from '@mandarin/content/links';
import { currentLevel } from '@mandarin/study/review';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePills } from '@/components/choice-pills';
import { QueryView } from '@/components/query-view';
import { BestFamilies, NearlyFreeCard, RadicalIndex, useLinkCatalogue } from '@/features/links';
import { useStudyDay } from '@/features/review';
import { LevelCards } from './level-cards';

const VIEWS = ['levels', 'radicals', 'sounds'] as const;

function Sounds({ catalogue }: { catalogue: LinkCatalogue }) {
  return (
    <QueryView query={useStudyDay()}>
      {({ cards, course }) => <BestFamilies catalogue={catalogue} learnerLevel={currentLevel(cards, course)} />}
    </QueryView>
  );
}

/** The Characters tab: by level, by radical, or by the sound families that help most. */
export function CharacterBrowser() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('levels');
  // Asked for under Levels too, so that it is ready before the first character is opened.
  const catalogue = useLinkCatalogue();
  const choices = VIEWS.map((value) => ({ value, label: t(`characters.views.${value}`) }));
  return (
    <>
      <ChoicePills fills label={t('characters.browse')} choices={choices} chosen={view} onChoose={setView} />
      {view === 'levels' && <LevelCards>{catalogue.data && <NearlyFreeCard catalogue={catalogue.data} />}</LevelCards>}
      {view === 'radicals' && <QueryView query={catalogue}>{(links) => <RadicalIndex catalogue={links} />}</QueryView>}
      {view === 'sounds' && <QueryView query={catalogue}>{(links) => <Sounds catalogue={links} />}</QueryView>}
    </>
  );
}
