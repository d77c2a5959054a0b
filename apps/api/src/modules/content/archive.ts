import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import * as z from 'zod/mini';

/** As much of the content pack's manifest as keeping its parts takes. */
const manifestSchema = z.object({
  parts: z.record(z.string(), z.object({ file: z.string(), sha256: z.string(), bundled: z.boolean() })),
});

/** The database may share this disk, and needs the room more. */
const SPARE_BYTES = 1e9;

/**
 * Copies the pack's downloadable parts into `archive`, which outlasts an upgrade. An installed phone asks for the parts
 * of its own release until its owner updates it.
 */
export async function archiveParts(folder: string, archive: string, spareBytes = SPARE_BYTES): Promise<void> {
  const { parts } = manifestSchema.parse(JSON.parse(await readFile(join(folder, 'manifest.json'), 'utf8')));
  for (const { file, sha256, bundled } of Object.values(parts)) {
    const kept = join(archive, sha256, file);
    if (bundled || existsSync(kept)) continue;
    await mkdir(dirname(kept), { recursive: true });
    const { bavail, bsize } = await statfs(archive);
    if (bavail * bsize < spareBytes) throw new Error(`${archive} has less than ${spareBytes / 1e6} MB free`);
    await copyFile(join(folder, sha256, file), `${kept}.partial`, constants.COPYFILE_FICLONE);
    await rename(`${kept}.partial`, kept);
  }
}
