import type { LookUp } from '@mandarin/content/passages';
import type { Spelling } from '@mandarin/content/text';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { HanText } from '@/components/han-text';
import { Icon } from '@/components/icon';
import { IconAction } from '@/components/icon-action';
import { Meaning } from '@/components/meaning';
import { PinyinText } from '@/components/pinyin-text';
import { RaisedButton } from '@/components/raised-button';
import { Tappable } from '@/components/tappable';
import { AddToPackButton, AddToPackIcon } from '@/features/packs';
import { useBackButton } from '@/hooks/use-back-button';
import { useScript } from '@/hooks/use-script';
import { moveFocusTo } from '@/lib/focus';
import { routes } from '@/common/routes';
import { corner, layout, raised, space, textSize, themedStyles } from '@/theme';
import { POPOVER_GAP, type Placement } from '../popover-placement';
import { GlossLine } from './gloss-line';

function WordRow({ word }: { word: NonNullable<LookUp['word']> }) {
  const styles = useStyles();
  const script = useScript();
  const { entryId, pinyin, meaning } = word;
  const text = (
    <View style={styles.grows}>
      <View style={styles.headword}>
        <HanText size={textSize.heading}>{word[script]}</HanText>
        {pinyin !== null && <PinyinText pinyin={pinyin} of={word.simplified} style={styles.shrinks} />}
      </View>
      {meaning !== null && (
        <AppText variant="small">
          <Meaning text={meaning} />
        </AppText>
      )}
    </View>
  );
  if (entryId === null) return <View style={styles.word}>{text}</View>;
  return (
    <Tappable onPress={() => router.push(routes.word(entryId))} style={styles.word}>
      {text}
      <Icon name="chevron-right" color="softText" />
    </Tappable>
  );
}

interface CharacterPopoverProps {
  lookUp: LookUp;
  /** Goes on the back of a card that is saved from here. */
  sentence?: Spelling;
  placement: Placement;
  onClose: () => void;
}

export function CharacterPopover({ lookUp: { character, word }, sentence, placement, onClose }: CharacterPopoverProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const glyph = character[useScript()];
  const gloss = useRef<View>(null);
  // Hundreds of characters lie between the tapped one and the popover, too many to step through.
  useEffect(() => {
    if (gloss.current) moveFocusTo(gloss.current);
  }, [placement]);
  useBackButton(onClose);
  return (
    <View
      role="dialog"
      aria-label={t('reading.popover.label', { glyph })}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.popover, placement.box]}
    >
      <View style={[styles.pointer, styles[placement.side], { left: placement.pointsAt - POPOVER_GAP }]} />
      <View style={styles.card}>
        {/* Taps in the "Add to pack" sheet pass through here, where the first would only close the keyboard. */}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.head}>
            <View ref={gloss} accessible tabIndex={-1} style={styles.gloss}>
              <GlossLine gloss={character} word={word} large />
            </View>
            <IconAction
              icon="close"
              color="softText"
              label={t('common.close')}
              onPress={onClose}
              style={styles.close}
            />
          </View>
          {word && (
            <View style={styles.wordLine}>
              <WordRow word={word} />
              <AddToPackIcon word={word} sentence={sentence} />
            </View>
          )}
          <View style={styles.actions}>
            <AddToPackButton word={character} sentence={sentence} style={styles.action} />
            <RaisedButton
              kind="plain"
              label={t('reading.popover.openDetail')}
              onPress={() => router.push(routes.character(glyph))}
              style={styles.action}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  popover: { position: 'absolute' },
  card: {
    ...raised(palette.surface, palette.reading, palette.reading),
    flexShrink: 1,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  pointer: {
    position: 'absolute',
    width: 2 * POPOVER_GAP,
    height: 2 * POPOVER_GAP,
    backgroundColor: palette.reading,
    transform: [{ rotate: '45deg' }],
  },
  above: { bottom: -POPOVER_GAP / 2 },
  below: { top: -POPOVER_GAP / 2 },
  content: { padding: space.md, paddingTop: space.sm, gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  gloss: { flex: 1, flexDirection: 'row', outlineStyle: 'solid', outlineWidth: 0 },
  close: { marginTop: -space.xs, marginRight: -space.sm },
  wordLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  word: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corner.tile,
    backgroundColor: palette.background,
  },
  headword: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
}));
