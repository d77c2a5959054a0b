export const handwriting = {
  open: 'Draw a character',
  close: 'Use the keyboard',
  pad: 'Drawing pad',
  padWithInk_one: 'Drawing pad with {{count}} stroke',
  padWithInk_other: 'Drawing pad with {{count}} strokes',
  candidates: 'Matching characters',
  hint: 'Draw a character below, in any stroke order. Tap the one you mean, then draw the next.',
  failed: 'Handwriting could not be loaded.',
  undo: 'Undo',
  clear: 'Clear',
  deleteLast: 'Delete the last character',
} as const;
