export const notes = {
  title: 'Notes',
  kind: { usage: 'Usage', grammar: 'Grammar patterns', vocabulary: 'Vocabulary' },
  origin: {
    usage: 'Model-written',
    grammar: 'From Chinese Zero to Hero',
    vocabulary: 'From the dictionary and the HSK lists',
  },
} as const;
