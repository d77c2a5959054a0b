import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Presses a control that asks for a file, and gives it one with this text. */
export async function giveFile(control: Locator, text: string): Promise<void> {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name: 'progress.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Presses a control that saves a file, and reads that. */
export async function takeFile(control: Locator): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
