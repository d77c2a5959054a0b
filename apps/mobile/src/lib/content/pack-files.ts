import { ContentPackError, parseManifest, type Manifest, type PartInfo, type PartLoader } from '@mandarin/content/pack';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { bundledAssets, bundledManifest } from '../../../generated/bundled-content';
import { shelvedFile } from './part-shelf';
import { asContentDatabase } from './sqlite-database';

/** expo-asset's name for what it unpacks on Android. Our copies on iOS take it too. */
const UNPACKED_ASSET = /^ExponentAsset-(\w+)\.(?:db|bin)$/;

export async function loadManifest(): Promise<Manifest> {
  return parseManifest(bundledManifest);
}

/** expo-asset never removes what it unpacked for an earlier version of the app. */
async function removeOlderUnpackedParts(assets: readonly Asset[]): Promise<void> {
  for (const entry of Paths.cache.list()) {
    const [, hash] = UNPACKED_ASSET.exec(entry.name) ?? [];
    if (hash && !assets.some((asset) => asset.hash === hash)) entry.delete();
  }
}

/** iOS asks for leave to write before it reads a file's bytes, and refuses that in the app's bundle. It allows a copy. */
function readableCopy(file: File, part: PartInfo, assetHash: string | null): File {
  if (file.uri.startsWith(Paths.cache.uri)) return file;
  const copy = new File(Paths.cache, `ExponentAsset-${assetHash}.bin`);
  if (copy.exists && copy.size !== part.bytes) copy.delete();
  if (!copy.exists) file.copy(copy);
  return copy;
}

/**
 * Bundled parts are read where expo-asset puts them. On iOS that is the app's own bundle. Android's are inside the APK,
 * so it unpacks them to the cache, and does so again if the copy there fails its MD5 check.
 */
export function partLoader(): PartLoader {
  // One Asset for each part, because only calls on the same Asset share one unpacking.
  const assets = new Map(Object.entries(bundledAssets).map(([name, id]) => [name, Asset.fromModule(id)]));
  // Only space is at stake, and the next launch tries again.
  removeOlderUnpackedParts([...assets.values()]).catch(() => undefined);

  async function bundledFile(name: string): Promise<File> {
    const asset = await assets.get(name)?.downloadAsync();
    if (!asset?.localUri) throw new ContentPackError('missing', name);
    return new File(asset.localUri);
  }

  async function fileOf(name: string, part: PartInfo): Promise<File> {
    const file = part.bundled ? await bundledFile(name) : shelvedFile(part);
    // SQLite would create a missing file and call it an empty database.
    if (!file.exists) throw new ContentPackError('missing', name);
    if (file.size !== part.bytes) throw new ContentPackError('damaged', name);
    return file;
  }

  return {
    async readBytes(name, part) {
      const [file, asset] = [await fileOf(name, part), assets.get(name)];
      return (asset ? readableCopy(file, part, asset.hash) : file).bytes();
    },
    async openDatabase(name, part) {
      const file = await fileOf(name, part);
      // Both platforms parse the folder as a URI, so a bare path with a space or a percent sign would go astray.
      return asContentDatabase(await openDatabaseAsync(file.name, {}, file.parentDirectory.uri));
    },
  };
}
