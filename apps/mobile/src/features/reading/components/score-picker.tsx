import { COMPREHENSION_SCORES } from '@mandarin/study/reading';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ChoicePills } from '@/components/choice-pills';
import { RaisedCard } from '@/components/raised-card';

export function ScorePicker({ score, onChoose }: { score: number | null; onChoose: (score: number | null) => void }) {
  const { t } = useTranslation();
  const chosen = COMPREHENSION_SCORES.find((value) => value === score);
  const choices = COMPREHENSION_SCORES.map((value) => ({ value, label: t('reading.percent', { percent: value }) }));
  return (
    <RaisedCard title={t('reading.rating.question')}>
      <ChoicePills fills label={t('reading.rating.question')} choices={choices} chosen={score} onChoose={onChoose} />
      <AppText variant="small" color="softText" aria-live="polite">
        {t(chosen === undefined ? 'reading.rating.choose' : `reading.rating.scores.${chosen}`)}
      </AppText>
    </RaisedCard>
  );
}
