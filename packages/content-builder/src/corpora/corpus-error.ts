/** A malformed source. A corpus is then left out of the pack, and a file of this project stops the build. */
export class CorpusError extends Error {
  constructor(
    /** Named as in Node's own errors about a file. */
    readonly path: string,
    line: number,
    problem: string,
  ) {
    super(`${path}:${line}: ${problem}`);
  }
}
