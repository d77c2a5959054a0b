import type { Script } from '@mandarin/content/text';
import { Platform, type TextProps } from 'react-native';
import { useScript } from '@/hooks/use-script';
import { styleFor, textSize, usePalette, type ColorName } from '@/theme';
import { AriaText } from './aria-text';

const LANGUAGE: Record<Script, string> = { simplified: 'zh-Hans', traditional: 'zh-Hant' };
// iOS takes no language tag, so the font's name chooses the regional glyph shapes.
const IOS_FONT: Record<Script, string> = { simplified: 'PingFang SC', traditional: 'PingFang TC' };
// Unless a font is named, a browser asks the system for one at each new character, which is half of a grid's layout.
const WEB_FONTS: Record<Script, string> = {
  simplified: 'System, "PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC"',
  traditional: 'System, "PingFang TC", "Microsoft JhengHei", "Noto Sans CJK TC"',
};

interface HanTextProps extends TextProps {
  size?: number;
  color?: ColorName;
  /** For text that is not in the learner's script. */
  script?: Script;
}

const hanStyle = styleFor((script: Script, size: number, color: string) => ({
  fontFamily: Platform.select({ ios: IOS_FONT[script], android: 'sans-serif', default: WEB_FONTS[script] }),
  fontSize: size,
  lineHeight: Math.round(size * 1.35),
  color,
}));

/** The props that make a `Text` Chinese. For long runs of `Text`, where hooks in each would cost too much. */
export const hanTextProps = (script: Script, size: number, color: string) => ({
  lang: LANGUAGE[script],
  accessibilityLanguage: LANGUAGE[script],
  style: hanStyle(script, size, color),
});

/** Chinese text in the system font, tagged with its script. */
export function HanText({ size = textSize.title, color = 'text', script, style, ...rest }: HanTextProps) {
  const palette = usePalette();
  const chosen = useScript();
  const han = hanTextProps(script ?? chosen, size, palette[color]);
  return <AriaText {...rest} {...han} style={[han.style, style]} />;
}
