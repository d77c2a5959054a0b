export const strokes = {
  diagram: 'Stroke order of {{glyph}}',
  count_one: '{{count}} stroke',
  count_other: '{{count}} strokes',
  position: 'Stroke {{shown}} of {{total}}',
  previous: 'Previous stroke',
  next: 'Next stroke',
  replay: 'Replay strokes',
  standard: {
    mainland: 'Mainland standard',
    taiwan: 'Taiwan standard',
    olderForm: 'An older form, in mainland order. The mainland’s has {{total}} strokes.',
    lacking: 'Mainland standard. Taiwan’s is not available for this character.',
  },
  mainlandOnly: {
    counts: 'Strokes are counted by the mainland standard.',
    parts: 'Parts are named as in the mainland form.',
    drawings: 'Drawn by the mainland standard.',
  },
  variant: 'Drawn in its variant form {{form}}',
  none: 'No stroke order for this character',
} as const;
