/** A corpus that is present but malformed stops the build with its file and line. */
export class CorpusError extends Error {
  constructor(file: string, line: number, problem: string) {
    super(`${file}:${line}: ${problem}`);
  }
}
