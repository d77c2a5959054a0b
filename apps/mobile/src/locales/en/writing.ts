export const writing = {
  title: 'Writing practice',
  open: 'Practise writing',
  round: 'Round',
  rounds: { trace: 'Trace', memory: 'From memory' },
  paper: 'Practice paper',
  progress: 'Strokes written',
  start: {
    trace: 'Trace each stroke, starting from the green dot.',
    memory: 'Write it from memory, filling the square.',
  },
  miss: {
    order: 'That stroke comes later.',
    direction: 'Right stroke, but start from its other end.',
    shape: 'That is not the shape or place of the next stroke.',
  },
  followHint: 'Follow the blue stroke from the dot.',
  flawless: { trace: 'Every stroke right. Now try it from memory.', memory: 'Every stroke right, from memory.' },
  helped_one: 'Finished. {{count}} of the {{total}} strokes needed another try or a hint.',
  helped_other: 'Finished. {{count}} of the {{total}} strokes needed another try or a hint.',
  hint: 'Hint',
  again: 'Start again',
  done: 'Done',
} as const;
