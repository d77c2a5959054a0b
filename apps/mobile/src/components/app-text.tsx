import { StyleSheet, type TextProps } from 'react-native';
import { ink, textSize, typeface, usePalette, type ColorName } from '@/theme';
import { AriaText } from './aria-text';
import { withHanRuns } from './han-runs';

const type = (fontFamily: string, fontSize: number) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.36),
});

const variants = StyleSheet.create({
  display: type(typeface.heavy, textSize.display),
  title: type(typeface.heavy, textSize.title),
  heading: type(typeface.heavy, textSize.lead),
  strong: type(typeface.bold, textSize.body),
  body: type(typeface.regular, textSize.body),
  smallStrong: type(typeface.bold, textSize.small),
  small: type(typeface.regular, textSize.small),
  caption: type(typeface.regular, textSize.caption),
  badge: type(typeface.heavy, textSize.caption),
  overline: { ...type(typeface.heavy, textSize.caption), letterSpacing: 0.6, textTransform: 'uppercase' },
  button: { ...type(typeface.heavy, textSize.small), letterSpacing: 0.6, textTransform: 'uppercase' },
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  centered?: boolean;
}

/** Interface text, in Nunito. */
export function AppText({ variant = 'body', color = 'text', centered, style, children, ...rest }: AppTextProps) {
  const palette = usePalette();
  return (
    <AriaText {...rest} style={[variants[variant], ink(palette[color]), centered && styles.centered, style]}>
      {withHanRuns(children)}
    </AriaText>
  );
}
