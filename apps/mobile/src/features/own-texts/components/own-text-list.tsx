import { readText } from '@mandarin/content/dictionary';
import type { TextSummary } from '@mandarin/study/texts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { QueryView } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { StatePanel } from '@/components/state-panel';
import { useLastRatings } from '@/features/reading';
import { useContentQuery } from '@/hooks/use-content';
import { space } from '@/theme';
import { LongList } from '@/components/long-list';
import { addTextFile } from '../actions';
import { useOwnTexts } from '../queries';
import { useAdding } from '../use-adding';
import { EditTextSheet } from './edit-text-sheet';
import { OwnTextCard } from './own-text-card';
import { EMPTY_DRAFT, PasteSheet } from './paste-sheet';

const CARD_HEIGHT = 90;

/** The learner's own texts, under the two ways to add one. */
export function OwnTextList() {
  const { t } = useTranslation();
  const query = useOwnTexts();
  const ratings = useLastRatings();
  const opening = useAdding(addTextFile);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isPasting, setIsPasting] = useState(false);
  const [edited, setEdited] = useState<TextSummary | null>(null);
  // Opens the annotator while the list is browsed, so that the first text does not wait for that.
  useContentQuery(['annotator-opened'], (pack) => readText(pack, '读'), { enabled: query.isSuccess });

  const header = (
    <View style={styles.header}>
      <View style={styles.buttons}>
        <RaisedButton
          icon="content-paste"
          label={t('ownTexts.paste')}
          onPress={() => setIsPasting(true)}
          style={styles.button}
        />
        <RaisedButton
          kind="plain"
          icon="file-document-outline"
          label={t('ownTexts.openFile')}
          busy={opening.isPending}
          onPress={opening.start}
          style={styles.button}
        />
      </View>
      {opening.refusal ? <ErrorText>{opening.refusal}</ErrorText> : null}
      <AppText variant="small" color="softText">
        {t('ownTexts.onDevice')}
      </AppText>
    </View>
  );
  return (
    <>
      <QueryView query={query}>
        {(texts) => (
          <LongList
            data={texts}
            rowHeight={CARD_HEIGHT}
            contentContainerStyle={styles.cards}
            ListHeaderComponent={header}
            ListEmptyComponent={<StatePanel glyph="文" accent="reading" message={t('ownTexts.empty')} />}
            renderRow={(item) => (
              <OwnTextCard text={item} lastRating={ratings.get(item.id)} onEdit={() => setEdited(item)} />
            )}
          />
        )}
      </QueryView>
      {isPasting && <PasteSheet draft={draft} onChange={setDraft} onClose={() => setIsPasting(false)} />}
      {edited && <EditTextSheet text={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: space.sm, paddingBottom: space.xxl },
  header: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
