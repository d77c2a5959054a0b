import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Presses a control that asks for a file, and gives it one with this content. */
export async function giveFile(control: Locator, content: string | Uint8Array, name = 'progress.json'): Promise<void> {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Presses a control that saves a file, and reads that. */
export async function takeFile(control: Locator): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
