import { LIST_FORMATS, type ListFormat } from '@mandarin/content/word-lists';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/icon-action';
import { Sheet } from '@/components/sheet';
import type { SavedPack } from '../types';
import { TaskRow } from '@/components/task-row';
import { useContentPack } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { exportPack } from '../export-pack';

/** For a pack's title bar. */
export function ExportAction({ pack }: { pack: SavedPack }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction icon="tray-arrow-up" label={t('wordLists.export')} onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet pack={pack} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ExportSheet({ pack, onClose }: { pack: SavedPack; onClose: () => void }) {
  const { t } = useTranslation();
  const [content, script] = [useContentPack(), useScript()];
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (format: ListFormat) => exportPack(content, pack, script, format),
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('wordLists.export')} onClose={onClose}>
      {LIST_FORMATS.map((format) => (
        <TaskRow
          key={format}
          title={t(`wordLists.formats.${format}.title`)}
          detail={t(`wordLists.formats.${format}.detail`)}
          icon="tray-arrow-up"
          busy={isPending && variables === format}
          error={error && variables === format ? t('wordLists.exportFailed') : null}
          onPress={() => mutate(format)}
        />
      ))}
    </Sheet>
  );
}
