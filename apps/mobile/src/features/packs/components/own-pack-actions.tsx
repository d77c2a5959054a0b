import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconAction } from '@/components/icon-action';
import { Sheet } from '@/components/sheet';
import { showNotice } from '@/common/notices';
import { routes } from '@/common/routes';
import { discardPack, renamePack } from '../actions';
import type { SavedPack } from '../types';
import { PackNameForm } from './pack-name-form';

/** Rename and delete, for the title bar. */
export function OwnPackActions({ pack }: { pack: SavedPack }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const close = () => setSheet(null);
  const deleting = useMutation({
    async mutationFn() {
      await discardPack(pack.id);
      showNotice({ text: t('packs.deleted', { pack: pack.name }) });
      router.dismissTo(routes.packs);
    },
  });
  return (
    <>
      <IconAction icon="pencil-outline" label={t('packs.rename')} onPress={() => setSheet('rename')} />
      <IconAction icon="trash-can-outline" label={t('packs.delete')} onPress={() => setSheet('delete')} />
      {sheet === 'rename' && (
        <Sheet title={t('packs.rename')} onClose={close}>
          <PackNameForm
            initialName={pack.name}
            submitLabel={t('packs.saveName')}
            onSubmit={(name) => renamePack(pack.id, name).then(close)}
          />
        </Sheet>
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('packs.deleteTitle', { pack: pack.name })}
          consequence={t('packs.deleteConsequence')}
          confirmLabel={t('packs.delete')}
          busy={deleting.isPending}
          error={deleting.error && t('common.saveFailed')}
          onConfirm={() => deleting.mutate()}
          onClose={close}
        />
      )}
    </>
  );
}
