export const strokes = {} as const;
