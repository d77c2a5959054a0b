import { ensurePhoneAssets } from './tasks/phone-assets';
import { main } from './tasks/main';
import { fromRoot, log, runExpo, runTool } from './tasks/shell';
import { ensureWebApp } from './tasks/web';

const STAGES: Record<string, () => Promise<unknown>> = {
  format: () => runTool('prettier/bin/prettier.cjs', ['--check', '--cache', '--log-level=warn', '.']),
  lint: () => runTool('eslint/bin/eslint.js', ['--max-warnings=0', '.']),
  async types() {
    // Generates the types of the routes.
    await runExpo(['customize', 'tsconfig.json'], { CI: '1' });
    for (const project of ['.', 'apps/mobile']) await runTool('typescript/bin/tsc', ['-p', project]);
  },
  async unit() {
    await ensurePhoneAssets();
    await runTool('vitest/vitest.mjs', ['run']);
  },
  async native() {
    await ensurePhoneAssets();
    await runTool('jest/bin/jest.js', [], { cwd: 'apps/mobile' });
  },
  async bundles() {
    await ensurePhoneAssets();
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    // React Native ships no Hermes compiler for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    await runExpo(['export', ...platforms, ...bytecode, '--output-dir', fromRoot('build/phone')], { CI: '1' });
  },
  async e2e() {
    await ensureWebApp();
    await runTool('@playwright/test/cli.js', ['test']);
  },
};

main(async () => {
  const all = Object.keys(STAGES);
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !all.includes(name));
  if (unknown) throw new Error(`There is no stage "${unknown}". The stages are: ${all.join(', ')}`);
  for (const name of asked.length ? asked : all) {
    log(`\n== ${name}`);
    await STAGES[name]();
  }
});
