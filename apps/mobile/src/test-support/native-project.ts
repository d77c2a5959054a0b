import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { compileModsAsync } from 'expo/config-plugins';

export const folderOf = (library: string) => dirname(require.resolve(`${library}/package.json`));

/** Applies plugins twice to Expo's own template, as a second prebuild does, and reads the files at `paths`. */
export async function afterPrebuild(withPlugins, platform: 'ios' | 'android', paths: string[]): Promise<string[]> {
  const projectRoot = mkdtempSync(join(tmpdir(), 'native-project-'));
  try {
    execFileSync('tar', ['xzf', join(folderOf('expo'), 'template.tgz'), '--strip-components=1', '-C', projectRoot]);
    for (let run = 0; run < 2; run++) {
      await compileModsAsync(withPlugins({ name: 'app', slug: 'app' }), { projectRoot, platforms: [platform] });
    }
    return paths.map((path) => readFileSync(join(projectRoot, platform, path), 'utf8'));
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}
