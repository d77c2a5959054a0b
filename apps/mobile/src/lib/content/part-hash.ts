import type { PartInfo } from '@mandarin/content/pack';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Whether these are the bytes that the manifest describes. expo-crypto hashes natively on phones. */
export async function matchesPart(bytes: Uint8Array<ArrayBuffer>, part: PartInfo): Promise<boolean> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('') === part.sha256;
}
