import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { main } from './tasks/main';
import { fromRoot } from './tasks/shell';

const WHOLE_SET = fromRoot('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');
const APP_SET = fromRoot('apps/mobile/assets/icons');

const readCodes = (file: string): Record<string, number> => JSON.parse(readFileSync(file, 'utf8'));

/** Adds the named Material Community icons to the app's own font. The whole set of 7,000 would slow every launch. */
main(async () => {
  const all = readCodes(`${WHOLE_SET}/glyphmaps/MaterialCommunityIcons.json`);
  const names = [...Object.keys(readCodes(`${APP_SET}/codes.json`)), ...process.argv.slice(2)].sort();
  const unknown = names.find((name) => !Object.hasOwn(all, name));
  if (unknown) throw new Error(`There is no Material Community icon "${unknown}"`);

  const codes = Object.fromEntries(names.map((name) => [name, all[name]]));
  const font = readFileSync(`${WHOLE_SET}/Fonts/MaterialCommunityIcons.ttf`);
  writeFileSync(`${APP_SET}/icons.ttf`, await subsetFont(font, String.fromCodePoint(...Object.values(codes))));
  writeFileSync(`${APP_SET}/codes.json`, `${JSON.stringify(codes, null, 2)}\n`);
});
