import { hanGlyphs } from '@mandarin/content/text';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { saveCharacters } from '@/features/study/actions';
import { useContentPack } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { showNotice } from '@/lib/notices';
import { savedCharactersOf } from '../saved-characters';
import type { SavedPack } from '../types';

export function AddCharactersSheet({ pack, onClose }: { pack: SavedPack; onClose: () => void }) {
  const { t } = useTranslation();
  const content = useContentPack();
  const script = useScript();
  const [text, setText] = useState('');
  const [hasNone, setHasNone] = useState(false);
  const adding = useMutation({
    async mutationFn(glyphs: readonly string[]) {
      const characters = await savedCharactersOf(content, glyphs, script);
      await saveCharacters(pack.id, characters);
      const held = new Set([...pack.characterIds, ...characters.map(({ characterId }) => characterId)]);
      showNotice({ text: t('packs.addedCount', { count: held.size - pack.characterIds.length }) });
      onClose();
    },
  });

  function add() {
    // Text copied from a PDF often holds look-alike radicals and compatibility forms in place of characters.
    const glyphs = [...new Set(hanGlyphs(text.normalize('NFKC')))];
    setHasNone(glyphs.length === 0);
    if (glyphs.length > 0) adding.mutate(glyphs);
  }

  return (
    <Sheet title={t('packs.add')} onClose={onClose}>
      <TextField
        label={t('packs.addField')}
        hint={t('packs.addHint')}
        error={hasNone ? t('packs.addNone') : adding.error && t('common.saveFailed')}
        value={text}
        autoFocus
        returnKeyType="done"
        onChangeText={(typed) => {
          setText(typed);
          setHasNone(false);
        }}
        onSubmitEditing={add}
      />
      <RaisedButton label={t('packs.addSubmit')} busy={adding.isPending} onPress={add} />
    </Sheet>
  );
}
