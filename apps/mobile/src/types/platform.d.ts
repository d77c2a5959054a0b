import 'react-native';

declare module 'react-native' {
  // Attributes that react-native-web passes to the DOM. Phones ignore them.
  interface ViewProps {
    lang?: string;
  }
  interface TextProps {
    lang?: string;
    'aria-level'?: number;
  }
}
