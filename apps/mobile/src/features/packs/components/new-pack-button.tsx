import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { createPack } from '../actions';
import { PackNameForm } from './pack-name-form';

export function NewPackButton({ onCreated }: { onCreated: (packId: string) => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  async function create(name: string) {
    const packId = await createPack(name);
    setIsOpen(false);
    onCreated(packId);
  }

  return (
    <>
      <RaisedButton kind="plain" icon="plus" label={t('packs.newPack')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('packs.newPack')} onClose={() => setIsOpen(false)}>
          <PackNameForm submitLabel={t('packs.create')} onSubmit={create} />
        </Sheet>
      )}
    </>
  );
}
