import { markedSyllables } from '@mandarin/content/pinyin';
import { Text, type TextProps } from 'react-native';
import { textSize, usePalette } from '@/theme';

interface PinyinTextProps extends TextProps {
  /** The numbered pinyin of one word. */
  pinyin: string;
  size?: number;
}

/** Pinyin with tone marks and tone colours, in the system font: Nunito lacks ǐ, ǒ and ǚ. */
export function PinyinText({ pinyin, size = textSize.body, style, ...rest }: PinyinTextProps) {
  const palette = usePalette();
  return (
    <Text {...rest} style={[{ fontSize: size, lineHeight: Math.round(size * 1.36), fontWeight: '700' }, style]}>
      {markedSyllables(pinyin).map(({ text, tone }, index) => (
        <Text key={index} style={{ color: palette[`tone${tone}`] }}>
          {text}
        </Text>
      ))}
    </Text>
  );
}
