import { unbreakableGroups, type Passage } from '@mandarin/content/passages';
import type { Script } from '@mandarin/content/text';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterFirstPaint } from '@/components/after-first-paint';
import { AppText } from '@/components/app-text';
import { hanTextProps } from '@/components/han-text';
import { useScript } from '@/hooks/use-script';
import { corner, layout, space, textSize, usePalette, type Palette } from '@/theme';
import { WordGroup, type Lettering, type WordGroupProps } from './word-group';

/** About what a tall phone shows. A long passage opens with these, and the rest follow a frame later. */
const FIRST_GROUPS = 110;

function letteringFor(script: Script, palette: Palette, size: number): Lettering {
  const han = hanTextProps(script, size, palette.text);
  const { text, ...marks } = StyleSheet.create({
    text: { ...han.style, lineHeight: layout.touchTarget, paddingHorizontal: 1 },
    spoken: { backgroundColor: palette.primaryTint, color: palette.primaryInk, textDecorationLine: 'underline' },
    inWord: { backgroundColor: palette.readingTint },
    selected: { backgroundColor: palette.reading, color: palette.surface, borderRadius: corner.small / 2 },
  });
  return { text: { ...han, style: text, suppressHighlighting: true }, ...marks };
}

interface PassageTextProps extends Pick<WordGroupProps, 'selected' | 'onTap' | 'onSpoken'> {
  passage: Passage;
  /** An index into `passage.tokens`. A change draws only the two words concerned. */
  spokenToken: number | null;
  /** Sets each sentence apart, above its English. */
  translated: boolean;
}

/** A passage's title and text, in which every character can be tapped. */
export const PassageText = memo(function PassageText(props: PassageTextProps) {
  const { passage, spokenToken, translated, selected, onTap, onSpoken } = props;
  const script = useScript();
  const palette = usePalette();
  const [titleLettering, bodyLettering] = useMemo(
    () => [textSize.display, textSize.title].map((size) => letteringFor(script, palette, size)),
    [script, palette],
  );
  const shift = passage.titleTokens.length;
  const { title, blocks } = useMemo(() => {
    const texts = [...passage.titleTokens, ...passage.tokens].map((token) => token[script]);
    const spans = translated ? passage.translations : [{ start: 0, end: passage.tokens.length, english: null }];
    return {
      title: unbreakableGroups(texts, 0, shift),
      blocks: spans.map(({ start, end, english }) => ({
        groups: unbreakableGroups(texts, start + shift, end + shift),
        english,
      })),
    };
  }, [passage, script, shift, translated]);

  const spoken = spokenToken === null ? null : spokenToken + shift;
  const drawn = (groups: typeof title, lettering: Lettering) =>
    groups.map((pieces, index) => {
      const holds = (token?: number | null) => pieces.some((piece) => piece.token === token);
      return (
        <WordGroup
          key={index}
          pieces={pieces}
          lettering={lettering}
          spokenToken={holds(spoken) ? spoken : null}
          selected={holds(selected?.token) ? selected : null}
          onTap={onTap}
          onSpoken={onSpoken}
        />
      );
    });

  return (
    <View style={styles.passage}>
      <View>
        <View role="heading" aria-level={1} aria-label={passage.title[script]} style={styles.lines}>
          {drawn(title, titleLettering)}
        </View>
        {translated && <AppText color="softText">{passage.englishTitle}</AppText>}
      </View>
      <View testID="passage-text" style={styles.passage}>
        {blocks.map(({ groups, english }, index) => (
          <View key={index}>
            <View style={styles.lines}>
              {drawn(groups.slice(0, FIRST_GROUPS), bodyLettering)}
              {groups.length > FIRST_GROUPS && (
                <AfterFirstPaint>{drawn(groups.slice(FIRST_GROUPS), bodyLettering)}</AfterFirstPaint>
              )}
            </View>
            {english !== null && <AppText color="softText">{english}</AppText>}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  passage: { gap: space.md },
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
});
