import { builtinModules } from 'node:module';

const NODE = `node:.*|${builtinModules.join('|')}`;
const REACT = '(react|expo|@react-|@expo).*';
const OTHER_WORKSPACE_BY_PATH =
  '(\\.\\./)+(apps|packages|mobile|api|content|content-builder|study)/(src|app|[^/]+/src)/.*';

const workspacesBut = (...allowed) => `@mandarin/(?!(${allowed.join('|')})/).*`;
const layers = (...names) => `(@|(\\.\\./)*\\.\\.)/(${names.join('|')})(/.*)?`;
const IN_APP = [workspacesBut('content', 'study'), NODE];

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
  forbid('apps/mobile/src/{components,hooks}/**', ...IN_APP, layers('app', 'features')),
  forbid('apps/mobile/src/lib/**', ...IN_APP, layers('app', 'features', 'components', 'hooks')),
  forbid('apps/mobile/src/theme/**', ...IN_APP, layers('app', 'features', 'components', 'hooks', 'lib')),
];
