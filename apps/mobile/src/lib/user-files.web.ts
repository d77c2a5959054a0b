import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './user-files';

// The browser reads the address some time after the click.
const DOWNLOAD_ADDRESS_LIFE_MS = 60_000;

export async function saveJsonFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_ADDRESS_LIFE_MS);
}

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  return file ? { bytes: file.size, text: () => file.text() } : null;
}
