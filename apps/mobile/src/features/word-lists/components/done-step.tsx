import type { ListImport } from '@mandarin/study/list-import';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { LinkRow } from '@/components/link-row';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { showNotice } from '@/common/notices';
import { routes } from '@/common/routes';
import { undoImport } from '../actions';
import { useDraft } from '../draft';
import { ButtonPair } from './button-pair';

const MOST_PACKS_LISTED = 50;

export function DoneStep({ done, onUndone }: { done: ListImport; onUndone: () => void }) {
  const { t } = useTranslation();
  const { packs, addedCount, raised, records } = done;
  const undoing = useMutation({
    async mutationFn() {
      await undoImport(done);
      showNotice({ text: t('wordLists.undone') });
      onUndone();
    },
  });

  function finish() {
    useDraft.setState({ text: '' });
    router.dismissTo(routes.packs);
  }

  const footer = (
    <>
      {undoing.error && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      <ButtonPair>
        {records.length > 0 && (
          <RaisedButton
            kind="plain"
            label={t('wordLists.undo')}
            busy={undoing.isPending}
            onPress={() => undoing.mutate()}
          />
        )}
        <RaisedButton label={t('wordLists.done')} disabled={undoing.isPending} onPress={finish} />
      </ButtonPair>
    </>
  );
  return (
    <Screen bar={<TitleBar title={t('wordLists.title')} />} footer={footer}>
      <AppText variant="heading" role="status">
        {t('wordLists.added', { count: addedCount })}
      </AppText>
      {raised.length > 0 && <AppText color="softText">{t('wordLists.raised', { count: raised.length })}</AppText>}
      <RaisedCard title={t('packs.title')}>
        {packs.slice(0, MOST_PACKS_LISTED).map(({ id, name }) => (
          <LinkRow key={id} title={name} onPress={() => router.push(routes.pack(id))} />
        ))}
        {packs.length > MOST_PACKS_LISTED && (
          <AppText color="softText">{t('wordLists.morePacks', { count: packs.length - MOST_PACKS_LISTED })}</AppText>
        )}
      </RaisedCard>
    </Screen>
  );
}
