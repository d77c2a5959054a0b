import { builtinModules } from 'node:module';

const NODE = `node:.*|${builtinModules.join('|')}`;
const REACT = '(react|expo|@react-|@expo).*';
const OTHER_WORKSPACE_BY_PATH =
  '(\\.\\./)+(apps|packages|mobile|api|content|content-builder|study)/(src|app|[^/]+/src)/.*';

const workspacesBut = (...allowed) => `@mandarin/(?!(${allowed.join('|')})/).*`;
const layers = (...names) => `(@|(\\.\\./)*\\.\\.)/(${names.join('|')})(/.*)?`;
/** Others reach a feature through its index.ts alone. */
const INSIDE_A_FEATURE = '@/features/[^/]+/.*';
const IN_APP = [workspacesBut('content', 'study'), NODE, INSIDE_A_FEATURE];

/** Each may import those after it. */
const LAYERS = [['app'], ['features'], ['study'], ['components', 'hooks'], ['lib'], ['common'], ['theme']];
const above = (depth) => layers(...LAYERS.slice(0, depth).flat());

const forbid = (files, ...patterns) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(${[OTHER_WORKSPACE_BY_PATH, ...patterns].join('|')})$`,
            message: 'Imports run one way; see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

/** A later entry replaces an earlier one for the files that both match. */
export const importDirections = [
  forbid('packages/{content,study}/src/**', '@mandarin/.*', NODE, REACT),
  forbid('packages/content-builder/src/**', workspacesBut('content'), REACT),
  forbid('apps/api/src/**', workspacesBut('study'), REACT),
  forbid('apps/mobile/{app,src}/**', ...IN_APP, layers('app')),
  forbid('apps/mobile/src/features/*/*', ...IN_APP, layers('app'), '\\.\\./.*'),
  forbid('apps/mobile/src/features/*/*/*', ...IN_APP, layers('app'), '\\.\\./\\.\\./.*'),
  ...LAYERS.flatMap((names, depth) =>
    depth > 1 ? names.map((name) => forbid(`apps/mobile/src/${name}/**`, ...IN_APP, above(depth))) : [],
  ),
];
