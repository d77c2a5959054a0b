import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/icon-action';
import { useScript } from '@/hooks/use-script';
import { shownText } from '../savable';
import type { Savable } from '../types';
import { AddToPackSheet } from './add-to-pack-sheet';

/** For a row in a list. It looks nothing up until it is pressed. */
export function AddToPackIcon(savable: Savable) {
  const { t } = useTranslation();
  const text = shownText(savable, useScript());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconAction
        icon="plus-circle-outline"
        color="primary"
        label={t('packs.saveText', { text })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddToPackSheet {...savable} onClose={() => setIsOpen(false)} />}
    </>
  );
}
