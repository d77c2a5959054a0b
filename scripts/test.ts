import { ensureBrowser } from './tasks/browser';
import { main } from './tasks/main';
import { ensurePhoneAssets } from './tasks/phone-assets';
import { fromRoot, log, runExpoUnattended, runTool } from './tasks/shell';
import { ensureWebApp } from './tasks/web';

const QUIET = { quiet: true };

const STAGES = {
  format: () => runTool('prettier/bin/prettier.cjs', ['--check', '--cache', '--log-level=warn', '.'], QUIET),
  lint: () => runTool('eslint/bin/eslint.js', ['--max-warnings=0', '.'], QUIET),
  async types() {
    // Generates the types of the routes.
    await runExpoUnattended(['customize', 'tsconfig.json']);
    for (const project of ['.', 'apps/mobile']) await runTool('typescript/bin/tsc', ['-p', project], QUIET);
  },
  async bundles() {
    // The web bundle is made here too, so that the e2e stage does not wait for it with a core idle.
    await Promise.all([ensureWebApp(), ensurePhoneAssets()]);
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    // React Native ships no Hermes compiler for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    await runExpoUnattended(['export', ...platforms, ...bytecode, '--output-dir', fromRoot('build/phone')]);
  },
  async unit() {
    await ensurePhoneAssets();
    await runTool('vitest/vitest.mjs', ['run']);
  },
  async native() {
    await ensurePhoneAssets();
    await runTool('jest/bin/jest.js', [], { cwd: 'apps/mobile' });
  },
  async e2e() {
    await Promise.all([ensureWebApp(), ensureBrowser()]);
    await runTool('@playwright/test/cli.js', ['test']);
  },
};

type Stage = keyof typeof STAGES;

/** The first lane's tools keep one core busy each and print only faults, so it shares the machine with the second. */
const LANES: Stage[][] = [
  ['format', 'lint', 'types', 'bundles'],
  ['unit', 'native'],
];

main(async () => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !Object.hasOwn(STAGES, name));
  if (unknown) throw new Error(`There is no stage "${unknown}". The stages are: ${Object.keys(STAGES).join(', ')}`);

  async function runInTurn(stages: Stage[]): Promise<void> {
    for (const name of stages.filter((stage) => asked.length === 0 || asked.includes(stage))) {
      await STAGES[name]();
      log(`== ${name} passed, ${Math.round(process.uptime())} s in`);
    }
  }
  await Promise.all(LANES.map(runInTurn));
  // Alone, since some of the acceptance checks time the app.
  await runInTurn(['e2e']);
});
