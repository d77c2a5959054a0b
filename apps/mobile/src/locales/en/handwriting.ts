export const handwriting = {} as const;
