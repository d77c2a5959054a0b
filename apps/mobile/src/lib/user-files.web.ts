import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, TextType } from './user-files';

// The browser reads the address some time after the click.
const DOWNLOAD_ADDRESS_LIFE_MS = 60_000;

export async function saveTextFile(name: string, text: string, type: TextType): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_ADDRESS_LIFE_MS);
}

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
  if (!file) return null;
  const data = async () => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, bytes: file.size, text: () => file.text(), data };
}
