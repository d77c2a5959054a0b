import type { TextProps } from 'react-native';

export { Text as AriaText } from 'react-native';

export const HIDDEN_TEXT: TextProps = { 'aria-hidden': true };
