import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = { viewport: { width: 390, height: 844 } };

/** Uses `CHROMIUM_PATH`, else a Chromium on the PATH, else the installed Google Chrome. */
export function launchOptions() {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
  };
}
