import type { ReadableText, Section } from '@mandarin/content/passages';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type HostInstance } from 'react-native';
import { AppText } from '@/components/app-text';
import { ExerciseBar } from '@/components/exercise-bar';
import { RaisedButton } from '@/components/raised-button';
import { Screen } from '@/components/screen';
import { PassagePlayer } from '@/features/audio';
import { lightTap } from '@/lib/haptics';
import { goBack } from '@/common/routes';
import { space } from '@/theme';
import { LongList } from '@/components/long-list';
import { moveBookmark, readBookmark } from '../bookmark';
import { useShowsReading } from '../pinyin-line';
import { encodePlace, lookUpPlace, sentenceAt } from '../tapped';
import type { TextPlace } from '../types';
import { useReaderView } from '../use-reader-view';
import { useSections } from '../use-sections';
import { useTextAudio } from '../use-text-audio';
import { CharacterPopover } from './character-popover';
import { EarlierText } from './earlier-text';
import { PinyinLineButton } from './pinyin-line-button';
import { SectionView } from './section-view';

interface ReaderProps {
  text: ReadableText;
  /** The section to open at. */
  place?: number;
  /** For a text whose title is not part of its first section. */
  heading?: ReactNode;
  /** Where the text comes from, said at its end. */
  credit: ReactNode;
  /** Gets the tapped places, encoded. */
  onFinish: (tapped: string) => void;
}

export function Reader({ text, place = 0, heading, credit, onFinish }: ReaderProps) {
  const { t } = useTranslation();
  const isOneSection = text.sectionLengths.length === 1;
  const { textAreaRef, overlayRef, scrollProps, percentSeen, selection, select, close, dismiss, reveal, followAgain } =
    useReaderView(isOneSection);
  const sections = useSections(text, place);
  const [heights] = useState(() => new Map<number, number>());
  const [translated, setTranslated] = useState(false);
  const showsReading = useShowsReading();
  const audio = useTextAudio(text, sections.top);
  const lookUp = selection && lookUpPlace(selection.section, selection.place);

  const tap = useCallback(
    (section: Section, at: TextPlace, glyph: HostInstance) => {
      lightTap();
      void select(section, at, glyph);
      void moveBookmark(text.id, ({ tapped }) => ({ tapped: [...new Set([...tapped, encodePlace(at)])] }));
    },
    [select, text.id],
  );
  const toggleTranslation = () => {
    dismiss();
    followAgain();
    setTranslated(!translated);
  };
  const togglePlay = () => {
    followAgain();
    audio.toggle();
  };
  const finish = async () => {
    dismiss();
    onFinish((await readBookmark(text.id)).tapped.join('-'));
  };

  const bar = (
    <ExerciseBar
      label={t('reading.reader.progress')}
      done={isOneSection ? percentSeen : Math.round(sections.percentSeen)}
      total={100}
      count={t('reading.characters', { count: text.characterCount })}
      onClose={goBack}
    />
  );
  const footer = (
    <>
      <PassagePlayer audio={{ ...audio, toggle: togglePlay }} />
      <View style={styles.actions}>
        {text.atHand.some(({ translations }) => translations.length > 0) && (
          <RaisedButton
            kind="plain"
            iconOnly
            icon={translated ? 'translate-off' : 'translate'}
            label={t(translated ? 'reading.reader.hideTranslation' : 'reading.reader.showTranslation')}
            onPress={toggleTranslation}
          />
        )}
        <PinyinLineButton />
        <RaisedButton label={t('reading.reader.finish')} onPress={() => void finish()} style={styles.finish} />
      </View>
    </>
  );
  // The popover may cover the bars, since a small phone leaves too little room between them.
  const overlay = (
    <View ref={overlayRef} collapsable={false} style={styles.overlay}>
      {selection && lookUp && (
        <CharacterPopover
          lookUp={lookUp}
          sentence={sentenceAt(selection.section, selection.place)}
          placement={selection.placement}
          onClose={close}
        />
      )}
    </View>
  );
  const ending = (
    <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={styles.ending}>
      <AppText variant="small" color="softText">
        {t('reading.reader.hint')}
      </AppText>
      {!audio.isUnavailable && (
        <AppText variant="caption" color="softText">
          {t('audio.assembled')}
        </AppText>
      )}
      {credit}
    </Pressable>
  );
  return (
    <Screen scrolls={false} bar={bar} footer={footer} overlay={overlay}>
      <View ref={textAreaRef} collapsable={false} style={styles.fill}>
        <LongList
          key={sections.first}
          testID="reader-list"
          {...scrollProps}
          {...sections.listProps}
          contentContainerStyle={styles.page}
          ListHeaderComponent={
            sections.first > 0 ? <EarlierText first={sections.first} onStartAt={sections.startAt} /> : <>{heading}</>
          }
          ListHeaderComponentStyle={heading !== undefined && styles.header}
          ListFooterComponent={ending}
          ListFooterComponentStyle={styles.grows}
          // A section is several screens tall.
          rowHeight={Infinity}
          windowSize={5}
          renderRow={(index) => (
            <SectionView
              text={text}
              index={index}
              isFirst={index === sections.first}
              heights={heights}
              translated={translated}
              showsReading={showsReading}
              spokenToken={audio.section === index ? audio.spokenToken : null}
              selected={selection?.place.section === index ? selection.place : null}
              onTap={tap}
              onTapBeside={dismiss}
              onSpoken={reveal}
            />
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
  header: { paddingBottom: space.md },
  overlay: { flex: 1, marginHorizontal: space.lg, marginVertical: space.xs, pointerEvents: 'box-none' },
  page: { flexGrow: 1, paddingVertical: space.sm },
  ending: { flexGrow: 1, gap: space.md, cursor: 'auto' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  finish: { flexGrow: 1 },
});
