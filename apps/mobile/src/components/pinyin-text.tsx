import type { ReadText } from '@mandarin/content/notation';
import { Text, type TextProps } from 'react-native';
import { useReadingWriter } from '@/hooks/use-reading-writer';
import { textSize, usePalette } from '@/theme';

interface PinyinTextProps extends TextProps {
  /** The numbered pinyin of one word. */
  pinyin: string;
  of: ReadText;
  size?: number;
}

/** A reading in the learner's notation, with tone colours. It is in the system font: Nunito lacks ǐ, ǒ and ǚ. */
export function PinyinText({ pinyin, of, size = textSize.body, style, ...rest }: PinyinTextProps) {
  const write = useReadingWriter();
  const palette = usePalette();
  return (
    <Text {...rest} style={[{ fontSize: size, lineHeight: Math.round(size * 1.36), fontWeight: '700' }, style]}>
      {write.syllables(pinyin, of).map(({ text, tone }, index) => (
        <Text key={index} style={{ color: palette[`tone${tone}`] }}>
          {text}
        </Text>
      ))}
    </Text>
  );
}
