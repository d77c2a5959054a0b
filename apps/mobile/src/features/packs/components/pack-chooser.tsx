import { useTranslation } from 'react-i18next';
import { ChoicePills } from '@/components/choice-pills';
import { useSavedPacks } from '../queries';
import { NewPackButton } from './new-pack-button';

/** Chooses the pack to save to, by id. A pack that is created here becomes the chosen one. */
export function PackChooser({ chosen, onChoose }: { chosen: string; onChoose: (packId: string) => void }) {
  const { t } = useTranslation();
  const choices = useSavedPacks().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <ChoicePills label={t('packs.saveTo')} choices={choices} chosen={chosen} onChoose={onChoose} />
      <NewPackButton onCreated={onChoose} />
    </>
  );
}
