/** Runs a script's work, and ends a failure with its message instead of a stack trace. */
export function main(work: () => Promise<unknown>): void {
  work().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : String(error));
    process.exit(1);
  });
}
