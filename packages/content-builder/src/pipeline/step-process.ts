// What runs in a step's own process.
import type { Step } from './step';
import { readData, writeResult } from './step-cache';

export interface StepJob {
  folder: string;
  /** Result folders by step name. */
  needs: Record<string, string>;
  corpora: Record<string, string | null>;
}

/** Sent to the parent when the step failed over a file: one that is malformed, missing or unreadable. */
export interface FileFault {
  path: string;
  message: string;
}

export async function runJob(step: Step, job: StepJob): Promise<void> {
  function declared<Value>(values: Record<string, Value>, name: string): Value {
    if (!(name in values)) throw new Error(`Step ${step.name} uses ${name} without listing it`);
    return values[name];
  }

  try {
    const output = await step.run({
      dataOf: ({ name }) => readData(declared(job.needs, name)),
      corpusFolder: (name) => declared(job.corpora, name),
      log: (line) => console.error(`  ${step.name}: ${line}`),
    });
    writeResult(job.folder, output);
  } catch (error) {
    if (error instanceof Error && 'path' in error && typeof error.path === 'string') {
      process.send?.({ path: error.path, message: error.message } satisfies FileFault);
    } else console.error(error);
    process.exitCode = 1;
  }
}
