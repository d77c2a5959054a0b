import { hasCardFor, type SavedCharacter } from '@mandarin/study/packs';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/error-text';
import { HanText } from '@/components/han-text';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { QueryView } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { saveCharacters } from '@/features/study/actions';
import { useCards } from '@/features/study/queries';
import { useContentPack, useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { showNotice } from '@/lib/notices';
import { textSize } from '@/theme';
import { createPack, removeCharacters } from '../actions';
import { useSavedPacks } from '../queries';
import { shownText } from '../savable';
import { savedCharactersOf } from '../saved-characters';
import type { Savable, SavedPack } from '../types';
import { PackNameForm } from './pack-name-form';

export function AddToPackSheet({ onClose, ...savable }: Savable & { onClose: () => void }) {
  const { t } = useTranslation();
  const script = useScript();
  const text = shownText(savable, script);
  const saved = useContentQuery(['saved-characters', text, script], (pack) =>
    savedCharactersOf(pack, [...text], script),
  );
  return (
    <Sheet title={t('packs.addToPack')} onClose={onClose}>
      <HanText size={textSize.display}>{text}</HanText>
      <QueryView query={saved}>
        {(characters) => <PackOptions characters={characters} text={text} onDone={onClose} />}
      </QueryView>
    </Sheet>
  );
}

interface PackOptionsProps {
  characters: readonly SavedCharacter[];
  text: string;
  onDone: () => void;
}

function PackOptions({ characters, text, onDone }: PackOptionsProps) {
  const { t } = useTranslation();
  const content = useContentPack();
  const packs = useSavedPacks();
  const cards = useCards();
  const [isNaming, setIsNaming] = useState(false);
  const holdsAll = (pack: SavedPack) =>
    characters.every((character) => pack.characterIds.includes(character.characterId) && hasCardFor(cards, character));

  function finish(outcome: 'added' | 'removed', pack: string) {
    showNotice({ text: t(`packs.${outcome}`, { text, pack }) });
    onDone();
  }

  const toggling = useMutation({
    async mutationFn(pack: SavedPack) {
      const isHeld = holdsAll(pack);
      const ids = characters.map(({ characterId }) => characterId);
      await (isHeld ? removeCharacters(content, pack.id, ids) : saveCharacters(pack.id, characters));
      finish(isHeld ? 'removed' : 'added', pack.name);
    },
  });

  async function createWith(name: string) {
    await createPack(name, characters);
    finish('added', name.trim());
  }

  return (
    <>
      {packs.map((pack) => {
        const isHeld = holdsAll(pack);
        return (
          <LinkRow
            key={pack.id}
            title={pack.name}
            detail={isHeld ? t('packs.alreadyHeld') : t('packs.characterCount', { count: pack.characterIds.length })}
            trailing={<Icon name={isHeld ? 'check-circle' : 'plus-circle-outline'} color="primary" />}
            disabled={toggling.isPending}
            onPress={() => toggling.mutate(pack)}
          />
        );
      })}
      {toggling.isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      {isNaming ? (
        <PackNameForm submitLabel={t('packs.createAndAdd')} onSubmit={createWith} />
      ) : (
        <RaisedButton kind="plain" icon="plus" label={t('packs.newPack')} onPress={() => setIsNaming(true)} />
      )}
    </>
  );
}
