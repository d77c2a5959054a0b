import type { ListWord, UnreadRow } from '@mandarin/content/word-lists';
import type { ImportChoices, ListImport } from '@mandarin/study/list-import';
import { PackNameError } from '@mandarin/study/packs';
import { PACK_NAME_MAX_LENGTH } from '@mandarin/study/records';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoicePills } from '@/components/choice-pills';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { Screen } from '@/components/screen';
import { TitleBar } from '@/components/title-bar';
import { space } from '@/theme';
import { LongList } from '@/components/long-list';
import { importList } from '../actions';
import type { Preview } from '../preview';
import { ButtonPair } from './button-pair';
import { ImportOptions } from './import-options';
import { FoundRow, UnreadLine } from './preview-rows';
import { PreviewSummary } from './preview-summary';

/** The least that each takes, in points. The header is counted with the footer. */
const [ROW_HEIGHT, HEADER_HEIGHT] = [56, 400];

/** More categories than this are likelier to be tags than lessons. */
const MOST_PACKS_UNASKED = 50;

interface PreviewStepProps {
  preview: Preview;
  onImported: (done: ListImport) => void;
  onStartOver: () => void;
}

export function PreviewStep({ preview, onImported, onStartOver }: PreviewStepProps) {
  const { t } = useTranslation();
  const { distinct, unread, savedIds, groupCount } = preview;
  const [shown, setShown] = useState<'words' | 'unread'>(distinct.length > 0 ? 'words' : 'unread');
  const [choices, setChoices] = useState<ImportChoices>({
    name: preview.name,
    makesPacksOfGroups: groupCount > 1 && groupCount <= MOST_PACKS_UNASKED,
    takesProgress: true,
  });
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async () => onImported(await importList(preview.words, choices)),
  });
  const nameError =
    error instanceof PackNameError ? t(`packs.nameFault.${error.fault}`, { max: PACK_NAME_MAX_LENGTH }) : null;

  const header = (
    <View style={styles.header}>
      <PreviewSummary preview={preview} />
      <ImportOptions
        preview={preview}
        choices={choices}
        nameError={nameError}
        onChange={(change) => {
          setChoices({ ...choices, ...change });
          if (error) reset();
        }}
      />
      {unread.length > 0 && (
        <ChoicePills
          label={t('wordLists.show')}
          choices={[
            { value: 'words', label: t('wordLists.words', { count: distinct.length }) },
            { value: 'unread', label: t('wordLists.unread', { count: unread.length }) },
          ]}
          chosen={shown}
          onChoose={setShown}
          fills
        />
      )}
    </View>
  );
  const footer = (
    <>
      {error && !nameError && <ErrorText>{t('common.saveFailed')}</ErrorText>}
      <ButtonPair>
        <RaisedButton kind="plain" label={t('wordLists.startOver')} disabled={isPending} onPress={onStartOver} />
        <RaisedButton
          label={t('wordLists.import')}
          busy={isPending}
          disabled={distinct.length === 0}
          onPress={() => mutate()}
        />
      </ButtonPair>
    </>
  );
  return (
    <Screen scrolls={false} bar={<TitleBar title={t('wordLists.title')} />} footer={footer}>
      <LongList<ListWord | UnreadRow>
        data={shown === 'words' ? distinct : unread}
        keyExtractor={(_, index) => shown + index}
        ListHeaderComponent={header}
        rowHeight={ROW_HEIGHT}
        takenHeight={HEADER_HEIGHT}
        renderRow={(item) =>
          'reason' in item ? <UnreadLine row={item} /> : <FoundRow word={item} isSaved={savedIds.has(item.subjectId)} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingBottom: space.sm } });
