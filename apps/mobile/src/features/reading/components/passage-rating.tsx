import type { ReadableText } from '@mandarin/content/passages';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { CheckRow } from '@/components/check-row';
import { ErrorText } from '@/components/error-text';
import { HanText } from '@/components/han-text';
import { QueryView } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { PackChooser, useSavedPacks } from '@/features/packs';
import { useScript } from '@/hooks/use-script';
import { tappedItems, type TappedItem } from '../tapped';
import { useRating } from '../use-rating';
import { GlossLine } from './gloss-line';
import { Waiting } from './passage-gate';
import { ScorePicker } from './score-picker';

function RatingForm({ text, tapped }: { text: ReadableText; tapped: readonly TappedItem[] }) {
  const { t } = useTranslation();
  const script = useScript();
  const { score, setScore, packId, setPackId, ticked, toggle, toggleAll, save, status } = useRating(text.id, tapped);
  const pack = useSavedPacks().find(({ id }) => id === packId)?.name ?? '';
  const saveWith = ticked.some(({ isWord }) => isWord) ? 'saveWithCards' : 'saveWith';
  const footer = (
    <>
      {status === 'error' && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      <RaisedButton
        label={
          ticked.length > 0 ? t(`reading.rating.${saveWith}`, { count: ticked.length, pack }) : t('reading.rating.save')
        }
        disabled={score === null}
        busy={status === 'pending' || status === 'success'}
        onPress={save}
      />
    </>
  );
  return (
    <Screen bar={<TitleBar title={t('reading.rating.title')} />} footer={footer}>
      <HanText>{text.title[script]}</HanText>
      <ScorePicker score={score} onChoose={setScore} />
      {tapped.length > 0 && (
        <RaisedCard title={t('packs.saveTo')}>
          <PackChooser chosen={packId} onChoose={setPackId} />
        </RaisedCard>
      )}
      <RaisedCard title={t('reading.rating.tapped')}>
        {tapped.length > 1 && (
          <RaisedButton
            kind="plain"
            label={t(ticked.length > 0 ? 'reading.rating.untickAll' : 'reading.rating.tickAll')}
            onPress={toggleAll}
          />
        )}
        {tapped.length === 0 && <AppText color="softText">{t('reading.rating.noneTapped')}</AppText>}
        {tapped.map((item, index) => (
          <CheckRow key={index} checked={ticked.includes(item)} onPress={() => toggle(index)}>
            <GlossLine gloss={item.gloss} />
          </CheckRow>
        ))}
      </RaisedCard>
    </Screen>
  );
}

/** `places` are those that were tapped, encoded. */
export function PassageRating({ text, places }: { text: ReadableText; places: string }) {
  const query = useQuery({
    queryKey: ['tapped', text.id, places],
    queryFn: () => tappedItems(text, places),
    gcTime: 0,
  });
  if (query.data) return <RatingForm text={text} tapped={query.data} />;
  return (
    <Waiting>
      <QueryView query={query}>{() => null}</QueryView>
    </Waiting>
  );
}
