import { existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { filesUnder, sha256 } from '@mandarin/content-builder/pipeline/fingerprint';
import { fromRoot } from './shell';

interface Target {
  name: string;
  /** Files and folders that it is made from. */
  inputs: string[];
  /** The folder that it makes. */
  output: string;
  /** A folder that it both fills and is made from. */
  cache?: string;
}

const IS_TEST = /\.test\.tsx?$|test-support/;

const snapshot = (paths: string[]) =>
  sha256(
    paths
      .flatMap(filesUnder)
      .filter((file) => !IS_TEST.test(file))
      .map((file) => {
        const { size, mtimeMs } = statSync(file);
        return `${file} ${size} ${mtimeMs}`;
      })
      .join('\n'),
  );

async function refresh({ name, inputs, output, cache }: Target, make: () => Promise<unknown>): Promise<void> {
  const stamp = fromRoot('.cache/stamps', name);
  const written = cache ? [output, cache] : [output];
  const before = snapshot(inputs);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === before + snapshot(written)) return;
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(fromRoot('.cache/stamps'), { recursive: true });
  writeFileSync(stamp, before + snapshot(written));
}

const underWay = new Map<string, Promise<void>>();

/**
 * Calls `make` unless the inputs and the output are as they were when it last succeeded. Callers that ask meanwhile
 * wait for the same work.
 */
export function whenStale(target: Target, make: () => Promise<unknown>): Promise<void> {
  const work = underWay.get(target.name) ?? refresh(target, make).finally(() => underWay.delete(target.name));
  underWay.set(target.name, work);
  return work;
}
