import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  bytes: number;
  /** As UTF-8. For a file that another program saved, give `data` to `decodeText`. */
  text(): Promise<string>;
  data(): Promise<Uint8Array>;
}

const APPLE_TYPES = { 'application/json': 'public.json', 'text/plain': 'public.plain-text' };

export type TextType = keyof typeof APPLE_TYPES;

/** Hands a file to the system's share sheet, from which it can be saved or sent. */
export async function saveTextFile(name: string, text: string, mimeType: TextType): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}

/** Null when the learner cancels. Any type is offered, since Android often labels JSON as plain bytes. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, bytes: file.size, text: () => file.text(), data: () => file.bytes() };
}
