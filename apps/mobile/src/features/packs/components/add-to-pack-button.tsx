import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import { AddToPackSheet } from './add-to-pack-sheet';

interface AddToPackButtonProps extends Pick<ComponentProps<typeof RaisedButton>, 'kind' | 'style'> {
  /** One or several characters, as they are shown to the learner. */
  glyphs: readonly string[];
}

export function AddToPackButton({ glyphs, ...look }: AddToPackButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RaisedButton {...look} label={t('packs.addToPack')} onPress={() => setIsOpen(true)} />
      {isOpen && <AddToPackSheet glyphs={glyphs} onClose={() => setIsOpen(false)} />}
    </>
  );
}
