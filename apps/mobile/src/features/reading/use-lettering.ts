import type { Notation, Script } from '@mandarin/content/text';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { READING_FACE } from '@/components/han-faces';
import { hanTextProps } from '@/components/han-text';
import { useNotation } from '@/hooks/use-notation';
import { useScript } from '@/hooks/use-script';
import { corner, layout, space, textSize, usePalette, type Palette } from '@/theme';
import type { Lettering } from './components/word-group';

const READING_HEIGHT = 18;
/** Zhuyin's signs fill their square, so they are as clear at a smaller size. */
const READING_SIZE: Record<Notation, number> = { pinyin: textSize.caption, zhuyin: textSize.caption - 2 };

function letteringFor(
  script: Script,
  notation: Notation,
  palette: Palette,
  size: number,
  fontScale: number,
): Lettering {
  const han = hanTextProps(script, size, palette.text);
  const aboveGlyph = (layout.touchTarget - size) / 2;
  const { text, ...marks } = StyleSheet.create({
    text: { ...han.style, lineHeight: layout.touchTarget, paddingHorizontal: 2 },
    word: { paddingTop: (READING_HEIGHT - aboveGlyph) * fontScale },
    // In the system font, as in `PinyinText`, whose text for each syllable would double what a page draws.
    reading: {
      position: 'absolute',
      top: 0,
      left: -space.sm,
      right: -space.sm,
      maxWidth: '200%',
      textAlign: 'center',
      fontFamily: READING_FACE[notation],
      fontSize: READING_SIZE[notation],
      lineHeight: READING_HEIGHT,
      color: palette.softText,
      pointerEvents: 'none',
    },
    spoken: { backgroundColor: palette.primaryTint, color: palette.primaryInk, textDecorationLine: 'underline' },
    inWord: { backgroundColor: palette.readingTint },
    selected: { backgroundColor: palette.reading, color: palette.surface, borderRadius: corner.small / 2 },
  });
  const readingSize = READING_SIZE[notation] * fontScale;
  return { text: { ...han, style: text, suppressHighlighting: true }, readingSize, ...marks };
}

export function useLettering(): Record<'title' | 'body', Lettering> {
  const script = useScript();
  const notation = useNotation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => ({
      title: letteringFor(script, notation, palette, textSize.display, fontScale),
      body: letteringFor(script, notation, palette, textSize.title, fontScale),
    }),
    [script, notation, palette, fontScale],
  );
}
