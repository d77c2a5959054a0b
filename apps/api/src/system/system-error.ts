/** The code of a failed system call, such as "EEXIST". */
export const codeOf = (error: unknown): unknown => (error instanceof Error && 'code' in error ? error.code : undefined);
