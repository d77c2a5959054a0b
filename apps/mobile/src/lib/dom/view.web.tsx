import { View as FullView, type ViewProps } from 'react-native';
import { browserStyles, cssOf } from './css.web';
import { plainElement } from './element.web';

const RESET = {
  alignContent: 'flex-start',
  alignItems: 'stretch',
  backgroundColor: 'transparent',
  border: '0 solid black',
  boxSizing: 'border-box',
  display: 'flex',
  flexBasis: 'auto',
  flexDirection: 'column',
  flexShrink: 0,
  listStyle: 'none',
  margin: 0,
  minHeight: 0,
  minWidth: 0,
  padding: 0,
  position: 'relative',
  textDecoration: 'none',
  zIndex: 0,
};

/** Makes an element lay itself out as a view. */
export const VIEW_STYLE = browserStyles({ view$raw: RESET }).view$raw;

/**
 * The app's `View` on the web, by way of metro.config.js. react-native-web's runs a dozen hooks for layout and touches
 * that few views want, so it gets only those. The `ref` of any other is the bare element: measure it with `frameOf`.
 */
export default function View(props: ViewProps) {
  const { Tag, attributes, isWhole } = plainElement(props, cssOf([VIEW_STYLE, props.style]));
  return isWhole ? <Tag {...attributes} /> : <FullView {...props} />;
}
