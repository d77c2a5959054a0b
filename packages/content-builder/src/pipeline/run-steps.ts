import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { codeFingerprint, contentFingerprint, packageVersions, sha256 } from './fingerprint';
import type { Step } from './step';
import { readResult, resultFolder, type StepResult } from './step-cache';
import type { StepJob } from './step-process';

const STEP_PROCESS = fileURLToPath(new URL('step-process.ts', import.meta.url));

async function runInOwnProcess(job: StepJob, flags: readonly string[], log: (line: string) => void): Promise<void> {
  log(`Building ${job.name}`);
  const startedAt = performance.now();
  const args = ['--max-old-space-size=4096', '--import', import.meta.resolve('tsx'), STEP_PROCESS, JSON.stringify(job)];
  const [code] = await once(spawn(process.execPath, [...flags, ...args], { stdio: ['ignore', 2, 2] }), 'exit');
  if (code !== 0) throw new Error(`Building ${job.name} failed`);
  log(`Built ${job.name} in ${((performance.now() - startedAt) / 1000).toFixed(1)} s`);
}

/** Runs the steps that are stale, side by side as far as their needs allow. */
export function runSteps(
  steps: readonly Step[],
  corpusFolders: ReadonlyMap<string, string | null>,
  log: (line: string) => void,
): Promise<StepResult[]> {
  const limit = pLimit(availableParallelism());
  const versions = packageVersions();
  const started = new Map<Step, Promise<StepResult>>();

  async function produce(step: Step): Promise<StepResult> {
    const { name, module, needs = [], corpora = [], inputs = [] } = step;
    const needed = await Promise.all(needs.map(resultOf));
    const folders = corpora.map((corpus) => corpusFolders.get(corpus) ?? null);
    const fingerprint = JSON.stringify([
      versions.filter((version) => step.packages?.some((name) => version.startsWith(`${name}@`)) ?? true),
      await codeFingerprint(step),
      needed.map(({ dataHash }) => dataHash),
      [...folders, ...inputs].map((path) => path && contentFingerprint(path)),
    ]);
    const folder = resultFolder(name, sha256(fingerprint));
    const job: StepJob = {
      name,
      module,
      folder,
      needs: Object.fromEntries(needs.map((need, index) => [need.name, needed[index].folder])),
      corpora: Object.fromEntries(corpora.map((corpus, index) => [corpus, folders[index]])),
    };
    if (!existsSync(folder)) await limit(() => runInOwnProcess(job, step.nodeFlags ?? [], log));
    return readResult(folder);
  }

  function resultOf(step: Step): Promise<StepResult> {
    const result = started.get(step) ?? produce(step);
    started.set(step, result);
    return result;
  }

  return Promise.all(steps.map(resultOf));
}
