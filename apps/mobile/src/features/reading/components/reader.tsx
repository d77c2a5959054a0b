import type { Passage } from '@mandarin/content/passages';
import { router } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, type HostInstance } from 'react-native';
import { AppText } from '@/components/app-text';
import { ExerciseBar } from '@/components/exercise-bar';
import { RaisedButton } from '@/components/raised-button';
import { Screen } from '@/components/screen';
import { PassagePlayer } from '@/features/audio/components/passage-player';
import { usePassageAudio } from '@/features/audio/use-passage-audio';
import { lightTap } from '@/lib/haptics';
import { goBack } from '@/lib/routes';
import { space } from '@/theme';
import { encodePlaces, lookUpPlace, sentenceAt } from '../tapped';
import type { Place } from '../types';
import { useReaderView } from '../use-reader-view';
import { CharacterPopover } from './character-popover';
import { PassageCredit } from './passage-credit';
import { PassageText } from './passage-text';

export function Reader({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const { textAreaRef, overlayRef, scrollProps, percentSeen, selection, select, close, dismiss, reveal } =
    useReaderView();
  const [translated, setTranslated] = useState(false);
  const audio = usePassageAudio(passage.tokens);
  const tapped = useRef<Place[]>([]);
  const lookUp = selection && lookUpPlace(passage, selection.place);

  const tap = useCallback(
    (place: Place, glyph: HostInstance) => {
      lightTap();
      tapped.current.push(place);
      void select(place, glyph);
    },
    [select],
  );
  const toggleTranslation = () => {
    dismiss();
    setTranslated(!translated);
  };
  const finish = () => {
    dismiss();
    router.push({ pathname: '/passage/[id]/rating', params: { id: passage.id, tapped: encodePlaces(tapped.current) } });
  };

  const bar = (
    <ExerciseBar
      label={t('reading.reader.progress')}
      done={percentSeen}
      total={100}
      count={t('reading.characters', { count: passage.characterCount })}
      onClose={goBack}
    />
  );
  const footer = (
    <>
      <PassagePlayer audio={audio} />
      <View style={styles.actions}>
        {passage.translations.length > 0 && (
          <RaisedButton
            kind="plain"
            iconOnly
            icon={translated ? 'translate-off' : 'translate'}
            label={t(translated ? 'reading.reader.hideTranslation' : 'reading.reader.showTranslation')}
            onPress={toggleTranslation}
          />
        )}
        <RaisedButton label={t('reading.reader.finish')} onPress={finish} style={styles.fill} />
      </View>
    </>
  );
  // The popover may cover the bars, since a small phone leaves too little room between them.
  const overlay = (
    <View ref={overlayRef} collapsable={false} style={styles.overlay}>
      {selection && lookUp && (
        <CharacterPopover
          lookUp={lookUp}
          sentence={sentenceAt(passage, selection.place)}
          placement={selection.placement}
          onClose={close}
        />
      )}
    </View>
  );
  return (
    <Screen scrolls={false} bar={bar} footer={footer} overlay={overlay}>
      <View ref={textAreaRef} collapsable={false} style={styles.fill}>
        <ScrollView {...scrollProps} contentContainerStyle={styles.scrolled}>
          <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={styles.page}>
            <PassageText
              passage={passage}
              spokenToken={audio.spokenToken}
              translated={translated}
              selected={selection?.place ?? null}
              onTap={tap}
              onSpoken={reveal}
            />
            <AppText variant="small" color="softText">
              {t('reading.reader.hint')}
            </AppText>
            {!audio.isUnavailable && (
              <AppText variant="caption" color="softText">
                {t('audio.assembled')}
              </AppText>
            )}
            <PassageCredit sourceUrl={passage.sourceUrl} />
          </Pressable>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, marginHorizontal: space.lg, marginVertical: space.xs, pointerEvents: 'box-none' },
  scrolled: { flexGrow: 1 },
  page: { flexGrow: 1, gap: space.md, paddingVertical: space.sm, cursor: 'auto' },
  actions: { flexDirection: 'row', gap: space.sm },
});
