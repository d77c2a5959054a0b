import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { CONTENT_FOLDER } from '@mandarin/content-builder/paths';
import { partPath } from '@mandarin/content/pack';
import { ensureContent } from './content';
import { writeHanFonts } from './han-fonts';
import { fromRoot } from './shell';
import { whenStale } from './when-stale';

const GENERATED_FOLDER = fromRoot('apps/mobile/generated');

async function writePhoneAssets(): Promise<void> {
  const pack = await openBuiltPack();
  const { manifest } = pack;
  rmSync(GENERATED_FOLDER, { recursive: true, force: true });
  mkdirSync(GENERATED_FOLDER);
  const assets = Object.entries(manifest.parts)
    .filter(([, part]) => part.bundled)
    .map(([name, part]) => {
      copyFileSync(join(CONTENT_FOLDER, partPath(part)), join(GENERATED_FOLDER, part.file));
      return `${JSON.stringify(name)}: require('./${part.file}')`;
    });
  writeFileSync(
    join(GENERATED_FOLDER, 'bundled-content.js'),
    `export const bundledManifest = ${JSON.stringify(manifest)};\nexport const bundledAssets = { ${assets.join(', ')} };\n`,
  );
  await writeHanFonts(pack, GENERATED_FOLDER);
}

/** Metro bundles only the files that a module requires by name, so this writes that module, and Android's fonts. */
export async function ensurePhoneAssets(): Promise<void> {
  await ensureContent();
  const inputs = [CONTENT_FOLDER, fromRoot('scripts/tasks/han-fonts.ts')];
  await whenStale({ name: 'phone-assets', inputs, output: GENERATED_FOLDER }, writePhoneAssets);
}
