const message = 'Hermes, the engine on phones, lacks this. Chromium has it, so no browser test would notice.';

const METHODS = [
  'toSorted',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
];
const STATICS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Promise: ['withResolvers'],
  Array: ['fromAsync'],
  Intl: ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'supportedValuesOf'],
};
const ITERATOR_HELPER =
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([callee.object.callee.object.name="Object"])';

/** Bans what Hermes lacks from all code that runs on a phone. */
export const hermesGaps = {
  files: ['apps/mobile/{app,src}/**/!(*.web).{ts,tsx}', 'packages/{content,study}/src/**'],
  rules: {
    'no-restricted-globals': ['error', ...['WebAssembly', 'crypto', 'Iterator'].map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...METHODS.map((property) => ({ property, message, allowObjects: ['z'] })),
      ...Object.entries(STATICS).flatMap(([object, names]) => names.map((property) => ({ object, property, message }))),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message },
      { selector: ITERATOR_HELPER, message },
    ],
  },
};
