import { useState } from 'react';
import { IconAction } from '@/components/icon-action';
import { useScript } from '@/hooks/use-script';
import { t } from '@/common/i18n';
import { shownText } from '../savable';
import type { Savable } from '../types';
import { AddToPackSheet } from './add-to-pack-sheet';

/** For a row in a list. It looks nothing up until it is pressed. */
export function AddToPackIcon(savable: Savable) {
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
