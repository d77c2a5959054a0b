declare module 'react-native-web/dist/exports/StyleSheet' {
  export default function resolveStyles(
    styles: unknown,
  ): [className: string, inline: import('react').CSSProperties | null];
}

declare module 'react-native-web/dist/exports/Text/TextAncestorContext' {
  const context: import('react').Context<boolean>;
  export default context;
}
