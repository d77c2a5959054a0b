import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import type { Savable } from '../types';
import { AddToPackSheet } from './add-to-pack-sheet';

type AddToPackButtonProps = Savable & Pick<ComponentProps<typeof RaisedButton>, 'kind' | 'style'>;

export function AddToPackButton({ kind, style, ...savable }: AddToPackButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RaisedButton kind={kind} style={style} label={t('packs.addToPack')} onPress={() => setIsOpen(true)} />
      {isOpen && <AddToPackSheet {...savable} onClose={() => setIsOpen(false)} />}
    </>
  );
}
