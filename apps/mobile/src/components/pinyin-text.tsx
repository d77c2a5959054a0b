import type { ReadText } from '@mandarin/content/notation';
import type { Notation } from '@mandarin/content/text';
import { Text, type TextProps } from 'react-native';
import { useNotation } from '@/hooks/use-notation';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { ink, styleFor, textSize, usePalette } from '@/theme';
import { READING_FACE } from './han-faces';

interface PinyinTextProps extends TextProps {
  /** The numbered pinyin of one word. */
  pinyin: string;
  of: ReadText;
  size?: number;
}

const lettering = styleFor((size: number, notation: Notation) => ({
  fontFamily: READING_FACE[notation],
  fontSize: size,
  lineHeight: Math.round(size * 1.36),
  fontWeight: '700',
}));

/** A reading in the learner's notation, with tone colours. It is in the system font: Nunito lacks ǐ, ǒ and ǚ. */
export function PinyinText({ pinyin, of, size = textSize.body, style, ...rest }: PinyinTextProps) {
  const write = useReadingWriter();
  const notation = useNotation();
  const palette = usePalette();
  const syllables = write.syllables(pinyin, of);
  const inks = syllables.map(({ tone }) => ink(palette[`tone${tone}`]));
  return (
    <Text {...rest} style={[lettering(size, notation), style, inks[0]]}>
      {syllables.length === 1
        ? syllables[0].text
        : syllables.map(({ text }, index) =>
            inks[index] === inks[0] ? (
              text
            ) : (
              <Text key={index} style={inks[index]}>
                {text}
              </Text>
            ),
          )}
    </Text>
  );
}
