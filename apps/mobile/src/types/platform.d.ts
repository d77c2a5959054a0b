import 'react-native';

declare module 'react-native' {
  // Attributes that react-native-web passes to the DOM. Phones ignore them.
  interface TextProps {
    lang?: string;
    'aria-level'?: number;
  }
}
