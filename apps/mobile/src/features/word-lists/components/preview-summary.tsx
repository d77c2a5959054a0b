import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { FactRow } from '@/components/fact-row';
import { RaisedCard } from '@/components/raised-card';
import type { Preview } from '../preview';

const FACTS = ['fresh', 'saved', 'own', 'repeats', 'unread'] as const;

function countsOf({ words, distinct, savedIds, unread }: Preview): Record<(typeof FACTS)[number], number> {
  const saved = distinct.filter(({ subjectId }) => savedIds.has(subjectId)).length;
  const own = distinct.filter(({ isOwn }) => isOwn).length;
  return { fresh: distinct.length - saved, saved, own, repeats: words.length - distinct.length, unread: unread.length };
}

export function PreviewSummary({ preview }: { preview: Preview }) {
  const { t } = useTranslation();
  const counts = useMemo(() => countsOf(preview), [preview]);
  return (
    <RaisedCard title={t('wordLists.found', { count: preview.distinct.length })}>
      {FACTS.filter((fact) => counts[fact] > 0).map((fact) => (
        <FactRow
          key={fact}
          name={t(`wordLists.facts.${fact}`)}
          value={t('wordLists.number', { count: counts[fact] })}
        />
      ))}
      {counts.own > 0 && (
        <AppText variant="small" color="softText">
          {t('wordLists.ownNote')}
        </AppText>
      )}
    </RaisedCard>
  );
}
