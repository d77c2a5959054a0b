import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { sep } from 'node:path';
import { asClock } from '@mandarin/content/text';
import { memoized } from '../collections';
import type { CorpusName } from '../corpora/catalogue';
import type { Gap } from '../corpora/gaps';
import { codeFingerprint, contentFingerprint, packageVersions, sha256 } from './fingerprint';
import { runInOwnProcess, StepFailure } from './own-process';
import type { Step } from './step';
import { readResult, resultFolder, type StepResult } from './step-cache';
import type { StepJob } from './step-process';
import { stepQueue } from './step-queue';

type CorpusFolders = ReadonlyMap<CorpusName, string>;
type Log = (line: string) => void;

/** Runs the steps that are stale, side by side as far as their needs allow. */
function runStale(steps: readonly Step[], corpusFolders: CorpusFolders, log: Log) {
  const inTurn = stepQueue(steps, availableParallelism());
  const fingerprintOf = memoized(contentFingerprint);
  const versions = packageVersions();
  const started = new Map<Step, Promise<StepResult>>();
  let done = 0;

  async function produce(step: Step): Promise<StepResult> {
    const { name, needs = [], corpora = [], inputs = [] } = step;
    const [code, needed] = await Promise.all([codeFingerprint(step), Promise.all(needs.map(resultOf))]);
    const folders = corpora.map((corpus) => corpusFolders.get(corpus) ?? null);
    const fingerprint = JSON.stringify([
      versions.filter((version) => step.packages?.some((name) => version.startsWith(`${name}@`)) ?? true),
      code,
      needed.map(({ dataHash }) => dataHash),
      [...folders, ...inputs].map((path) => path && fingerprintOf(path)),
    ]);
    const folder = resultFolder(name, sha256(fingerprint));
    const job: StepJob = {
      folder,
      needs: Object.fromEntries(needs.map((need, index) => [need.name, needed[index].folder])),
      corpora: Object.fromEntries(corpora.map((corpus, index) => [corpus, folders[index]])),
    };
    if (existsSync(folder)) done++;
    else {
      await inTurn(step, async () => {
        const startedAt = process.uptime();
        await runInOwnProcess(step, job);
        const took = (process.uptime() - startedAt).toFixed(1);
        log(`[${++done}/${steps.length}, ${asClock(1000 * process.uptime())}] Built ${name} in ${took} s`);
      });
    }
    return readResult(folder);
  }

  function resultOf(step: Step): Promise<StepResult> {
    const result = started.get(step) ?? produce(step);
    started.set(step, result);
    return result;
  }

  return Promise.allSettled(steps.map(resultOf));
}

/** Runs the steps. A corpus that one of them finds malformed is taken from all, and those that used it run again. */
export async function runSteps(
  steps: readonly Step[],
  corpusFolders: CorpusFolders,
  log: Log,
): Promise<{ results: StepResult[]; malformed: Gap[] }> {
  const results: StepResult[] = [];
  const malformed = new Map<CorpusName, Gap>();
  for (const outcome of await runStale(steps, corpusFolders, log)) {
    if (outcome.status === 'fulfilled') {
      results.push(outcome.value);
      continue;
    }
    const fault = outcome.reason instanceof StepFailure ? outcome.reason.fault : undefined;
    const [name] = [...corpusFolders].find(([, folder]) => fault?.path.startsWith(folder + sep)) ?? [];
    if (!fault || !name) throw outcome.reason;
    malformed.set(name, { name, reason: fault.message, mayPass: false });
  }
  if (malformed.size === 0) return { results, malformed: [] };

  log(`Going on without ${[...malformed.keys()].join(', ')}`);
  const rest = await runSteps(steps, new Map([...corpusFolders].filter(([name]) => !malformed.has(name))), log);
  return { results: rest.results, malformed: [...malformed.values(), ...rest.malformed] };
}
