import type { SavedSubject } from '@mandarin/study/packs';
import { SUBJECT_MAX_LENGTH } from '@mandarin/study/records';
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
import { saveSubjects } from '@/study/actions';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import { showNotice } from '@/common/notices';
import { textSize } from '@/theme';
import { Gradually } from '@/components/gradually';
import { createPack, removeSubjects } from '../actions';
import { useSavedPacks } from '../queries';
import { shownText, subjectsOf } from '../savable';
import type { Savable, SavedPack } from '../types';
import { PackNameForm } from './pack-name-form';

export function AddToPackSheet({ onClose, ...savable }: Savable & { onClose: () => void }) {
  const { t } = useTranslation();
  const script = useScript();
  const text = shownText(savable, script);
  const saved = useContentQuery(['savable', savable, script], (pack) => subjectsOf(pack, savable, script));
  return (
    <Sheet title={t('packs.addToPack')} onClose={onClose}>
      <HanText size={textSize.display}>{text}</HanText>
      <QueryView query={saved}>
        {(subjects) => <PackOptions subjects={subjects} text={text} onDone={onClose} />}
      </QueryView>
    </Sheet>
  );
}

interface PackOptionsProps {
  subjects: readonly SavedSubject[];
  text: string;
  onDone: () => void;
}

function PackOptions({ subjects, text, onDone }: PackOptionsProps) {
  const { t } = useTranslation();
  const packs = useSavedPacks();
  const [isNaming, setIsNaming] = useState(false);
  const holdsAll = (pack: SavedPack) => subjects.every(({ subjectId }) => pack.subjectIds.includes(subjectId));

  function finish(outcome: 'added' | 'removed', pack: string) {
    showNotice({ text: t(`packs.${outcome}`, { text, pack }) });
    onDone();
  }

  const toggling = useMutation({
    async mutationFn(pack: SavedPack) {
      const isHeld = holdsAll(pack);
      const ids = subjects.map(({ subjectId }) => subjectId);
      await (isHeld ? removeSubjects(pack.id, ids) : saveSubjects(pack.id, subjects));
      finish(isHeld ? 'removed' : 'added', pack.name);
    },
  });

  async function createWith(name: string) {
    await createPack(name, subjects);
    finish('added', name.trim());
  }

  if (subjects.some(({ subjectId }) => [...subjectId].length > SUBJECT_MAX_LENGTH)) {
    return <ErrorText>{t('packs.tooLong')}</ErrorText>;
  }
  return (
    <>
      <Gradually items={packs}>
        {(pack) => {
          const isHeld = holdsAll(pack);
          return (
            <LinkRow
              key={pack.id}
              title={pack.name}
              detail={isHeld ? t('packs.alreadyHeld') : t('packs.size.cards', { count: pack.subjectIds.length })}
              trailing={<Icon name={isHeld ? 'check-circle' : 'plus-circle-outline'} color="primary" />}
              disabled={toggling.isPending}
              onPress={() => toggling.mutate(pack)}
            />
          );
        }}
      </Gradually>
      {toggling.isError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      {isNaming ? (
        <PackNameForm submitLabel={t('packs.createAndAdd')} onSubmit={createWith} />
      ) : (
        <RaisedButton kind="plain" icon="plus" label={t('packs.newPack')} onPress={() => setIsNaming(true)} />
      )}
    </>
  );
}
