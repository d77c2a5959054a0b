import { use } from 'react';
import { Text as FullText, type GestureResponderEvent, type TextProps } from 'react-native';
import IsInText from 'react-native-web/dist/exports/Text/TextAncestorContext';
import { browserStyles, cssOf } from './css.web';
import { plainElement } from './element.web';

const RESET = {
  backgroundColor: 'transparent',
  border: '0 solid black',
  boxSizing: 'border-box',
  color: 'black',
  display: 'inline',
  font: '14px System',
  listStyle: 'none',
  margin: 0,
  padding: 0,
  position: 'relative',
  textAlign: 'start',
  textDecoration: 'none',
  whiteSpace: 'pre-wrap',
  wordWrap: 'break-word',
};

const styles = browserStyles({
  text$raw: RESET,
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap', wordWrap: 'normal' },
  someLines: {
    display: '-webkit-box',
    maxWidth: '100%',
    overflow: 'clip',
    textOverflow: 'ellipsis',
    WebkitBoxOrient: 'vertical',
  },
  selectable: { userSelect: 'text' },
  unselectable: { userSelect: 'none' },
  pressable: { cursor: 'pointer' },
});

const clamps: unknown[] = [false, styles.oneLine];
const clampTo = (lines: number) => (clamps[lines] ??= [styles.someLines, { WebkitLineClamp: lines }]);

/** The app's `Text` on the web, as view.web.tsx is its `View`. */
export default function Text(props: TextProps) {
  const { children, numberOfLines = 0, onPress, selectable } = props;
  const isInText = use(IsInText);
  const css = cssOf([
    !isInText && styles.text$raw,
    clampTo(numberOfLines),
    props.style,
    selectable !== undefined && (selectable ? styles.selectable : styles.unselectable),
    onPress && styles.pressable,
  ]);
  const { Tag, attributes, isWhole } = plainElement(props, css, isInText ? 'span' : 'div');
  if (!isWhole || (isInText && Tag !== 'span')) return <FullText {...props} />;

  if (!isInText) attributes.dir = props.lang ? 'ltr' : 'auto';
  if (onPress) {
    attributes.onClick = (event: GestureResponderEvent) => {
      event.stopPropagation();
      onPress(event);
    };
  }
  const element = <Tag {...attributes} />;
  return isInText || typeof children === 'string' ? element : <IsInText value>{element}</IsInText>;
}
