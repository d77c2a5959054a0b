import type { ReadingWriter } from '@mandarin/content/notation';
import { unbreakableGroups, type Section, type TokenSpan } from '@mandarin/content/passages';
import type { Script, Token } from '@mandarin/content/text';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { useScript } from '@/hooks/use-script';
import { space } from '@/theme';
import { useDrawnCount } from '../use-drawn-count';
import { useLettering } from '../use-lettering';
import { WordGroup, type Group, type Lettering, type WordGroupProps } from './word-group';

/** About what a tall phone shows. */
const FIRST_SCREEN = 90;

function layOut(section: Section, script: Script, write: ReadingWriter, translated: boolean) {
  const tokens = [...section.titleTokens, ...section.tokens];
  const texts = tokens.map((token) => token[script]);
  const shift = section.titleTokens.length;
  const groupsOf = (start: number, end: number) =>
    unbreakableGroups(texts, start, end).map((pieces): Group => {
      const token = pieces.find((piece) => tokens[piece.token].pinyin)?.token;
      return {
        pieces,
        word: token === undefined ? null : { token, reading: write.word(tokens[token].pinyin ?? '', texts[token]) },
      };
    });
  const spans: readonly (TokenSpan & { english?: string })[] = translated ? section.translations : section.paragraphs;
  let total = 0;
  const blocks = spans.map(({ start, end, english }) => {
    const groups = groupsOf(start + shift, end + shift);
    total += groups.length;
    return { groups, before: total - groups.length, english: translated ? english : undefined };
  });
  return { tokens, title: groupsOf(0, shift), blocks, total };
}

export interface SectionTextProps extends Pick<WordGroupProps, 'selected' | 'onTap' | 'onSpoken'> {
  section: Section;
  /** An index into `section.tokens`. A change draws only the two words concerned. */
  spokenToken: number | null;
  /** Sets each sentence apart, above its English. */
  translated: boolean;
  showsReading: (token: Token) => boolean;
  /** It opens the view, so a screenful is drawn at once. Any other is drawn over several frames. */
  isFirst: boolean;
  /** The height that it keeps until all of it is drawn. */
  room?: number;
}

/** A section's title and paragraphs, in which every character can be tapped. */
export function SectionText(props: SectionTextProps) {
  const { section, spokenToken, translated, showsReading, isFirst, room, selected, onTap, onSpoken } = props;
  const script = useScript();
  const write = useReadingWriter();
  const letterings = useLettering();
  const { tokens, title, blocks, total } = useMemo(
    () => layOut(section, script, write, translated),
    [section, script, write, translated],
  );
  const count = useDrawnCount(total, isFirst ? FIRST_SCREEN : 0);
  const readingsShown = useMemo(
    () => tokens.map((token) => token.pinyin !== null && showsReading(token)),
    [tokens, showsReading],
  );

  const spoken = spokenToken === null ? null : spokenToken + section.titleTokens.length;
  const drawn = (groups: readonly Group[], lettering: Lettering) =>
    groups.map((group, index) => {
      const holds = (token?: number | null) => group.pieces.some((piece) => piece.token === token);
      return (
        <WordGroup
          key={index}
          group={group}
          lettering={lettering}
          showsReading={group.word !== null && readingsShown[group.word.token]}
          spokenToken={holds(spoken) ? spoken : null}
          selected={holds(selected?.token) ? selected : null}
          onTap={onTap}
          onSpoken={onSpoken}
        />
      );
    });

  const titleText = section.titleTokens.map((token) => token[script]).join('');
  return (
    <View style={[styles.blocks, count < total && { minHeight: room }]}>
      {title.length > 0 && (
        <View>
          <View role="heading" aria-level={1} aria-label={titleText} style={styles.lines}>
            {drawn(title, letterings.title)}
          </View>
          {translated && <AppText color="softText">{section.englishTitle}</AppText>}
        </View>
      )}
      <View testID="passage-text" style={styles.blocks}>
        {blocks
          .filter(({ before }) => before < count)
          .map(({ groups, before, english }, index) => (
            <View key={index}>
              <View style={styles.lines}>{drawn(groups.slice(0, count - before), letterings.body)}</View>
              {english !== undefined && <AppText color="softText">{english}</AppText>}
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
});
