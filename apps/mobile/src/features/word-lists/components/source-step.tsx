import { LIST_MAX_MB, LIST_MAX_ROWS, WordListError } from '@mandarin/content/word-lists';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { ProgressTrack } from '@/components/progress-track';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { TitleBar } from '@/components/title-bar';
import { useContentPack } from '@/hooks/use-content';
import { pickFile } from '@/lib/user-files';
import { previewList } from '../actions';
import { useDraft } from '../draft';
import type { Preview } from '../preview';

export function SourceStep({ onRead }: { onRead: (preview: Preview) => void }) {
  const { t } = useTranslation();
  const content = useContentPack();
  const text = useDraft((draft) => draft.text);
  /** Null until there is something to read, because some browsers never say that their file picker was closed. */
  const [share, setShare] = useState<number | null>(null);
  const {
    mutate,
    reset,
    error,
    variables: from,
  } = useMutation({
    async mutationFn(origin: 'file' | 'text') {
      const source = origin === 'file' ? await pickFile() : text;
      if (source === null) return;
      setShare(0);
      onRead(await previewList(content, source, setShare));
    },
    onSettled: () => setShare(null),
  });
  const limits = { megabytes: LIST_MAX_MB, rows: LIST_MAX_ROWS };
  const message =
    error instanceof WordListError ? t(`wordLists.refused.${error.fault}`, limits) : error && t('wordLists.readFailed');
  const isReading = share !== null;
  const footer = isReading ? (
    <>
      <AppText variant="smallStrong">{t('wordLists.reading')}</AppText>
      <ProgressTrack label={t('wordLists.reading')} done={share} total={1} />
    </>
  ) : (
    <RaisedButton label={t('wordLists.preview')} onPress={() => mutate('text')} />
  );
  return (
    <Screen bar={<TitleBar title={t('wordLists.title')} />} footer={footer}>
      <AppText color="softText">{t('wordLists.intro')}</AppText>
      <RaisedCard>
        <RaisedButton
          kind="plain"
          icon="folder-open-outline"
          label={t('wordLists.openFile')}
          disabled={isReading}
          onPress={() => mutate('file')}
        />
        <AppText variant="small" color="softText">
          {t('wordLists.fileKinds')}
        </AppText>
        {from === 'file' && message && <ErrorText>{message}</ErrorText>}
      </RaisedCard>
      <TextField
        label={t('wordLists.paste')}
        hint={t('wordLists.pasteHint')}
        error={from === 'text' && message ? (text.trim() ? message : t('wordLists.pasteFirst')) : null}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        editable={!isReading}
        value={text}
        onChangeText={(typed) => {
          useDraft.setState({ text: typed });
          reset();
        }}
        style={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { height: 200 } });
