import { levelOfPack } from '@mandarin/study/packs';
import { READING_PACK_ID } from '@mandarin/study/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/app-text';
import { NotFound, QueryView } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { Screen } from '@/components/screen';
import { StatePanel } from '@/components/state-panel';
import { TitleBar } from '@/components/title-bar';
import { LockGate } from '@/features/billing';
import { ExportAction } from './export-action';
import { routes } from '@/common/routes';
import { space } from '@/theme';
import { LongList } from '@/components/long-list';
import { useLevelPacks, useSavedPacks } from '../queries';
import type { LevelPack, SavedPack } from '../types';
import { useRemoval } from '../use-removal';
import { AddCharactersSheet } from './add-characters-sheet';
import { OwnPackActions } from './own-pack-actions';
import { SubjectRow } from './subject-row';

const ROW_HEIGHT = 56;

export function PackScreen({ packId }: { packId: string }) {
  const { t } = useTranslation();
  const saved = useSavedPacks().find(({ id }) => id === packId);
  const level = levelOfPack(packId);
  if (saved) return <SavedPackScreen pack={saved} />;
  if (level !== null) return <LevelPackScreen packId={packId} level={level} />;
  return (
    <Screen bar={<TitleBar title={t('packs.title')} />}>
      <NotFound message={t('packs.notFound')} />
    </Screen>
  );
}

function LevelPackScreen({ packId, level }: { packId: string; level: number }) {
  const { t } = useTranslation();
  const query = useLevelPacks();
  const pack = query.data && (query.data.find(({ id }) => id === packId) ?? null);
  return (
    <LockGate content={{ level }}>
      <Screen
        scrolls={false}
        bar={
          <TitleBar title={pack?.name ?? t('common.level', { level })}>{pack && <ExportAction pack={pack} />}</TitleBar>
        }
        footer={<ReviewButton packId={packId} />}
      >
        <QueryView query={{ ...query, data: pack }} notFound={t('packs.notFound')}>
          {({ subjectIds, holds }) => <Subjects subjectIds={subjectIds} holds={holds} />}
        </QueryView>
      </Screen>
    </LockGate>
  );
}

function SavedPackScreen({ pack }: { pack: SavedPack }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const remove = useRemoval(pack);
  const add = { label: t('packs.add'), onPress: () => setIsAdding(true) };
  const isEmpty = pack.subjectIds.length === 0;
  const bar = (
    <TitleBar title={pack.name}>
      {!isEmpty && <ExportAction pack={pack} />}
      {pack.id !== READING_PACK_ID && <OwnPackActions pack={pack} />}
    </TitleBar>
  );
  const footer = !isEmpty && (
    <View style={styles.buttons}>
      <RaisedButton kind="plain" icon="plus" {...add} style={styles.button} />
      <ReviewButton packId={pack.id} />
    </View>
  );
  return (
    <Screen scrolls={isEmpty} bar={bar} footer={footer}>
      {isEmpty ? (
        <StatePanel glyph="卡" message={t('packs.empty')} action={add} />
      ) : (
        <Subjects subjectIds={pack.subjectIds} holds="cards" onRemove={remove} />
      )}
      {isAdding && <AddCharactersSheet pack={pack} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

function ReviewButton({ packId }: { packId: string }) {
  const { t } = useTranslation();
  const setup = { pathname: routes.quizSetup, params: { pack: packId } };
  return <RaisedButton label={t('packs.review')} onPress={() => router.push(setup)} style={styles.button} />;
}

interface SubjectsProps {
  subjectIds: readonly string[];
  holds: LevelPack['holds'] | 'cards';
  onRemove?: ReturnType<typeof useRemoval>;
}

function Subjects({ subjectIds, holds, onRemove }: SubjectsProps) {
  const { t } = useTranslation();
  return (
    <LongList
      data={subjectIds}
      rowHeight={ROW_HEIGHT}
      keyExtractor={(subjectId) => subjectId}
      ListHeaderComponent={
        <AppText variant="overline" color="softText">
          {t(`packs.size.${holds}`, { count: subjectIds.length })}
        </AppText>
      }
      ItemSeparatorComponent={Separator}
      renderRow={(item) => <SubjectRow subjectId={item} onRemove={onRemove} />}
    />
  );
}

// The list hands its separator props that Paper's would pass on to the page.
const Separator = () => <Divider />;

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
