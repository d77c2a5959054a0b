import { ContentPackError, parseManifest, type Manifest, type PartInfo, type PartLoader } from '@mandarin/content/pack';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { bundledAssets, bundledManifest } from '../../../generated/bundled-content';
import { asContentDatabase } from './sqlite-database';

export async function loadManifest(): Promise<Manifest> {
  return parseManifest(bundledManifest);
}

export function partLoader(manifest: Manifest): PartLoader {
  const folder = new Directory(Paths.document, 'content', manifest.hash);

  async function fileOf(name: string, part: PartInfo): Promise<File> {
    const file = new File(folder, part.file);
    if (file.exists && file.size === part.bytes) return file;
    const { localUri } = await Asset.fromModule(bundledAssets[name]).downloadAsync();
    if (!localUri) throw new ContentPackError('missing', name);
    folder.create({ intermediates: true, idempotent: true });
    if (file.exists) file.delete();
    new File(localUri).copy(file);
    if (file.size !== part.bytes) throw new ContentPackError('damaged', name);
    return file;
  }

  return {
    readBytes: async (name, part) => (await fileOf(name, part)).bytes(),
    async openDatabase(name, part) {
      await fileOf(name, part);
      return asContentDatabase(await openDatabaseAsync(part.file, {}, folder.uri));
    },
  };
}
