import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Makes `folder` appear whole or not at all. `fill` works in an empty draft, and returns the path to keep. */
export async function fillFolder(folder: string, fill: (draft: string) => Promise<string>): Promise<void> {
  await mkdir(dirname(folder), { recursive: true });
  const draft = await mkdtemp(`${folder}.partial-`);
  try {
    const filled = await fill(draft);
    // Another build may have made it meanwhile.
    if (!existsSync(folder)) await rename(filled, folder);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
