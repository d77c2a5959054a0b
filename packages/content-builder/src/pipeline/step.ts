import type { Counts, Credit } from '@mandarin/content/pack';
import type { CorpusName } from '../corpora/catalogue';

export interface Part {
  /** Its file name. The app asks for it without the extension: "dictionary.db" is `pack.database('dictionary')`. */
  file: `${string}.${'db' | 'bin'}`;
  bytes: Uint8Array;
  bundled: boolean;
}

/** What a step adds to the manifest. The corpora that it used are credited without being listed. */
export interface ManifestShare {
  counts?: Partial<Counts>;
  credits?: Credit[];
  levelsEstimated?: boolean;
}

export interface StepOutput<Data> extends ManifestShare {
  /** For later steps: anything that `structuredClone` can copy. */
  data: Data;
  parts?: Part[];
}

export interface StepContext {
  /** The data of a step listed in `needs`. */
  dataOf<Data>(step: Step<Data>): Data;
  /** The folder of a corpus listed in `corpora`, or null when it can't be had. */
  corpusFolder(name: CorpusName): string | null;
  log(line: string): void;
}

/**
 * One cached unit of the build, run in a process of its own. It runs again when its code, its inputs or the data of
 * a step that it needs change. Every build imports every step, so load large data inside `run`.
 */
export interface Step<Data = unknown> {
  name: string;
  /** `import.meta.url` of the module that defines it. That module exports nothing else but types. */
  module: string;
  needs?: readonly Step[];
  corpora?: readonly CorpusName[];
  /** Other files or folders that it reads, npm packages aside. They need not exist. */
  inputs?: readonly string[];
  /** The only npm packages whose versions matter to it. Without this list, all of the builder's do. */
  packages?: readonly string[];
  /** Roughly how long it runs, if it is slow. The longest chain of steps starts first. */
  seconds?: number;
  run(context: StepContext): Promise<StepOutput<Data>>;
}
