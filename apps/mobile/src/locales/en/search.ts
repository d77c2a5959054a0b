export const search = {
  wordsWith: 'Words with {{text}}',
  moreWords: 'More words',
} as const;
