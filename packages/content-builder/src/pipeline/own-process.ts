import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';
import type { Step } from './step';
import type { FileFault, StepJob } from './step-process';

const PIPELINE_FOLDER = fileURLToPath(new URL('.', import.meta.url));
/** From here a program finds the same npm packages as the builder's sources do. */
const PROGRAMS_FOLDER = join(PIPELINE_FOLDER, '../../.cache');

const NODE_FLAGS = [
  '--enable-source-maps',
  // A step keeps most of what it reads, and the rest dies young if it is given the room.
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--initial-old-space-size=768',
  '--max-old-space-size=4096',
  // Other steps are using the other cores, and helper threads add processor time.
  '--single-threaded-gc',
];

export class StepFailure extends Error {
  constructor(
    step: string,
    readonly fault?: FileFault,
  ) {
    super(`Building ${step} failed${fault ? `: ${fault.message}` : ''}`);
  }
}

/** Leaves npm packages where they are, and lets each source file keep its own `import.meta.url`. */
const ownSources: Plugin = {
  name: 'own-sources',
  setup(bundler) {
    bundler.onResolve({ filter: /^(node:|[@a-z][^:]*$)/ }, ({ path }) =>
      path.startsWith('@mandarin/') ? undefined : { path, external: true },
    );
    bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => ({
      loader: 'ts',
      contents: readFileSync(path, 'utf8').replaceAll('import.meta.url', JSON.stringify(pathToFileURL(path))),
    }));
  },
};

/** One file that runs the step. Under tsx it would start slowly, and pay for naming each closure that it makes. */
async function writeProgram(step: Step, outfile: string): Promise<void> {
  const contents = `
    import * as exported from ${JSON.stringify(fileURLToPath(step.module))};
    import { runJob } from './step-process';
    await runJob(Object.values(exported)[0], JSON.parse(process.argv[2]));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: PIPELINE_FOLDER },
    outfile,
    bundle: true,
    write: false,
    format: 'esm',
    platform: 'node',
    sourcemap: 'inline',
    sourcesContent: false,
    plugins: [ownSources],
  });
  mkdirSync(PROGRAMS_FOLDER, { recursive: true });
  // The bundler makes variables of constants, which V8 would then read again in each turn of a loop.
  writeFileSync(outfile, outputFiles[0].text.replace(/^var (?=[A-Z][A-Z\d_]+ = )/gm, 'const '));
}

export async function runInOwnProcess(step: Step, job: StepJob): Promise<void> {
  const program = join(PROGRAMS_FOLDER, `${step.name}-${process.pid}-step-process.mjs`);
  await writeProgram(step, program);
  const child = spawn(process.execPath, [...NODE_FLAGS, program, JSON.stringify(job)], {
    stdio: ['ignore', 2, 2, 'ipc'],
  });
  const faults: FileFault[] = [];
  child.on('message', (fault: FileFault) => faults.push(fault));
  const [code] = await once(child, 'close');
  rmSync(program);
  if (code !== 0) throw new StepFailure(step.name, faults[0]);
}
