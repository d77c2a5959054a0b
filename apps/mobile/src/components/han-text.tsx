import type { Script } from '@mandarin/content/text';
import type { TextProps } from 'react-native';
import { useScript } from '@/hooks/use-script';
import { styleFor, textSize, usePalette, type ColorName } from '@/theme';
import { AriaText } from './aria-text';
import { HAN_FACE, HAN_LANGUAGE } from './han-faces';

interface HanTextProps extends TextProps {
  size?: number;
  color?: ColorName;
  /** For text that is not in the learner's script. */
  script?: Script;
}

const hanStyle = styleFor((script: Script, size: number, color: string) => ({
  fontFamily: HAN_FACE[script],
  fontSize: size,
  lineHeight: Math.round(size * 1.35),
  color,
}));

/** The props that make a `Text` Chinese. For long runs of `Text`, where hooks in each would cost too much. */
export const hanTextProps = (script: Script, size: number, color: string) => ({
  lang: HAN_LANGUAGE[script],
  accessibilityLanguage: HAN_LANGUAGE[script],
  style: hanStyle(script, size, color),
});

/** Chinese text in the shapes of its script. */
export function HanText({ size = textSize.title, color = 'text', script, style, ...rest }: HanTextProps) {
  const palette = usePalette();
  const chosen = useScript();
  const han = hanTextProps(script ?? chosen, size, palette[color]);
  return <AriaText {...rest} {...han} style={[han.style, style]} />;
}
