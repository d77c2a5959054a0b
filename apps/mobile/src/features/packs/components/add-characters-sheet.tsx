import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { saveSubjects } from '@/study/actions';
import { useContentPack } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { showNotice } from '@/common/notices';
import { subjectsOf } from '../savable';
import type { SavedPack } from '../types';

export function AddCharactersSheet({ pack, onClose }: { pack: SavedPack; onClose: () => void }) {
  const { t } = useTranslation();
  const content = useContentPack();
  const script = useScript();
  const [text, setText] = useState('');
  const [hasNone, setHasNone] = useState(false);
  const adding = useMutation({
    async mutationFn() {
      const subjects = await subjectsOf(content, { glyphs: [...text] }, script);
      setHasNone(subjects.length === 0);
      if (subjects.length === 0) return;
      await saveSubjects(pack.id, subjects);
      const held = new Set([...pack.subjectIds, ...subjects.map(({ subjectId }) => subjectId)]);
      showNotice({ text: t('packs.addedCount', { count: held.size - pack.subjectIds.length }) });
      onClose();
    },
  });
  const add = () => adding.mutate();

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
