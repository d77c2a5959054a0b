/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import withFonts from 'expo-font/app.plugin';
import { afterPrebuild } from '@/test-support/native-project';
import { expo } from '../app.json';

const [, options] = expo.plugins.find((plugin) => plugin[0] === 'expo-font');
const generated = join(__dirname, '../generated');
// The template is unpacked elsewhere, and the paths are relative to the app.
const located = JSON.parse(JSON.stringify(options), (key, value) =>
  key === 'path' ? join(__dirname, '..', value) : value,
);

test('Android gets the generated faces as families, which React Native keeps for bold text too', async () => {
  const paths = [
    'java/com/helloworld/MainApplication.kt',
    'res/font/xml_noto_sans_tc.xml',
    'res/font/han_traditional.ttf',
  ];
  const [application, family, font] = await afterPrebuild(
    (config) => withFonts(config, located),
    'android',
    paths.map((path) => `app/src/main/${path}`),
  );
  expect(application.match(/addCustomFont.*/g)).toEqual([
    'addCustomFont(this, "Noto Sans SC", R.font.xml_noto_sans_sc)',
    'addCustomFont(this, "Noto Sans TC", R.font.xml_noto_sans_tc)',
  ]);
  expect(family).toContain('@font/han_traditional');
  expect(font === readFileSync(join(generated, 'han-traditional.ttf'), 'utf8')).toBe(true);
});
