import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, parse, relative, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { PROJECT_ROOT } from '../paths';
import type { Step } from './step';

export const sha256 = (content: string | Uint8Array): string => createHash('sha256').update(content).digest('hex');

/** Every file at or under a path, in a fixed order. */
export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

export const contentFingerprint = (path: string): string =>
  sha256(
    filesUnder(path)
      .map((file) => `${relative(path, file)} ${sha256(readFileSync(file))}`)
      .join('\n'),
  );

/** The installed versions of the builder's npm packages, which hold most of its data. */
export function packageVersions(): string[] {
  const read = (path: string) => JSON.parse(readFileSync(join(PROJECT_ROOT, path), 'utf8'));
  const { packages } = read('package-lock.json');
  return Object.keys(read('packages/content-builder/package.json').dependencies).map(
    (name) => `${name}@${packages[`node_modules/${name}`]?.version}`,
  );
}

/**
 * Hashes the code that a step really runs: its module and what that uses, without comments. Other steps are left
 * out, since only their data matters.
 */
export async function codeFingerprint(step: Step): Promise<string> {
  const neededModules = (step.needs ?? []).map(({ module }) => fileURLToPath(module));
  // A call for every import would take longer than the bundling.
  const mayBeForeign = new RegExp(['^[^.]', ...neededModules.map((file) => `/${parse(file).name}$`)].join('|'));
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(step.module)],
    bundle: true,
    write: false,
    // Shortened names would depend on the whole text of each file, comments and unused code included.
    minifyWhitespace: true,
    minifySyntax: true,
    format: 'esm',
    platform: 'node',
    plugins: [
      {
        name: 'own-code-only',
        setup(bundler) {
          bundler.onResolve({ filter: mayBeForeign }, ({ path, resolveDir, kind }) => {
            if (kind === 'entry-point' || path.startsWith('@mandarin/')) return undefined;
            const external = !path.startsWith('.') || neededModules.includes(resolve(resolveDir, `${path}.ts`));
            return external ? { path, external } : undefined;
          });
        },
      },
    ],
  });
  return sha256(outputFiles[0].contents);
}
