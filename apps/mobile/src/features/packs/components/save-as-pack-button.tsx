import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { useContentPack } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { showNotice } from '@/common/notices';
import { createPack } from '../actions';
import { subjectsOf } from '../savable';
import { PackNameForm } from './pack-name-form';

interface SaveAsPackButtonProps extends Pick<ComponentProps<typeof RaisedButton>, 'kind' | 'style'> {
  /** Suggested; the learner can change it. */
  name: string;
  /** As they are shown to the learner. */
  glyphs: readonly string[];
}

/** Makes a new pack from a group of characters, such as a sound family. */
export function SaveAsPackButton({ name, glyphs, kind = 'plain', style }: SaveAsPackButtonProps) {
  const { t } = useTranslation();
  const content = useContentPack();
  const script = useScript();
  const [isOpen, setIsOpen] = useState(false);

  async function save(chosenName: string) {
    await createPack(chosenName, await subjectsOf(content, { glyphs }, script));
    showNotice({ text: t('packs.created', { pack: chosenName.trim() }) });
    setIsOpen(false);
  }

  return (
    <>
      <RaisedButton
        kind={kind}
        style={style}
        icon="cards-outline"
        label={t('packs.saveAsPack')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('packs.saveAsPack')} onClose={() => setIsOpen(false)}>
          <AppText color="softText">{t('packs.size.characters', { count: glyphs.length })}</AppText>
          <PackNameForm initialName={name} submitLabel={t('packs.create')} onSubmit={save} />
        </Sheet>
      )}
    </>
  );
}
