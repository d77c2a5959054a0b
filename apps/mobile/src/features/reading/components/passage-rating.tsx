import type { Passage } from '@mandarin/content/passages';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { CheckRow } from '@/components/check-row';
import { ErrorText } from '@/components/error-text';
import { HanText } from '@/components/han-text';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { PackChooser } from '@/features/packs/components/pack-chooser';
import { useScript } from '@/hooks/use-script';
import type { TappedItem } from '../tapped';
import { useRating } from '../use-rating';
import { GlossLine } from './gloss-line';
import { ScorePicker } from './score-picker';

export function PassageRating({ passage, tapped }: { passage: Passage; tapped: readonly TappedItem[] }) {
  const { t } = useTranslation();
  const script = useScript();
  const { score, setScore, packId, setPackId, ticked, toggle, save, status } = useRating(passage.id, tapped);
  const saveWith = ticked.some(({ isWord }) => isWord) ? 'saveWithCards' : 'saveWith';
  const footer = (
    <>
      {status === 'error' && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      <RaisedButton
        label={ticked.length > 0 ? t(`reading.rating.${saveWith}`, { count: ticked.length }) : t('reading.rating.save')}
        disabled={score === null}
        busy={status === 'pending' || status === 'success'}
        onPress={save}
      />
    </>
  );
  return (
    <Screen bar={<TitleBar title={t('reading.rating.title')} />} footer={footer}>
      <HanText>{passage.title[script]}</HanText>
      <ScorePicker score={score} onChoose={setScore} />
      <RaisedCard title={t('reading.rating.tapped')}>
        {tapped.length === 0 && <AppText color="softText">{t('reading.rating.noneTapped')}</AppText>}
        {tapped.map((item, index) => (
          <CheckRow key={index} checked={ticked.includes(item)} onPress={() => toggle(index)}>
            <GlossLine gloss={item.gloss} />
          </CheckRow>
        ))}
      </RaisedCard>
      {tapped.length > 0 && (
        <RaisedCard title={t('packs.saveTo')}>
          <PackChooser chosen={packId} onChoose={setPackId} />
        </RaisedCard>
      )}
    </Screen>
  );
}
