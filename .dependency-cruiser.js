/** The folders of `app/src`, from the top down. Each imports only from those after it. */
const APP_LAYERS = [
  'native',
  'shell',
  'screens',
  'parts',
  'ui',
  'stores',
  'wikipedia',
  'storage',
  'i18n',
  'platform',
];

const inApp = (folders) => `^app/src/(${folders.join('|')})/`;
const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

const layers = APP_LAYERS.map((layer, index) =>
  forbid(
    `${layer}-layer`,
    'A layer imports only from the layers below it.',
    { path: inApp([layer]) },
    { path: '^app/src/', pathNot: inApp(APP_LAYERS.slice(index)) },
  ),
);

export default {
  forbidden: [
    ...layers,
    forbid('no-cycles', 'Type imports count too.', {}, { circular: true }),
    {
      ...forbid(
        'no-folder-cycles',
        'Of two stores or two parts, only one may know the other.',
        { path: '^app/src/(stores|parts)/[^/]+$' },
        { path: '^app/src/(stores|parts)/[^/]+$', circular: true },
      ),
      scope: 'folder',
    },
    forbid(
      'separate-screens',
      'What two screens share belongs in parts.',
      { path: '^app/src/screens/([^/]+)/' },
      { path: '^app/src/screens/', pathNot: '^app/src/screens/$1/' },
    ),
    forbid(
      'no-react-below-ui',
      'Stores, and all below them, run in plain Node.',
      { path: inApp(APP_LAYERS.slice(APP_LAYERS.indexOf('stores'))) },
      { path: 'node_modules/@?react', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'pure-core',
      'core knows no platform.',
      { path: '^core/src/' },
      { path: '^(app|server)/|node_modules/(@?react|zustand)' },
    ),
    forbid(
      'no-node-on-phones',
      "A phone has none of Node's modules.",
      { path: '^(app|core)/src/' },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'separate-server',
      'The server and the app share code through core.',
      { path: '^(app|server)/src/' },
      { path: '^(app|server)/', pathNot: '^$1/' },
    ),
    forbid(
      'no-stand-ins',
      'Shipped code takes stand-ins from its entry point, and never imports them.',
      { path: '^(app|core|server)/src/' },
      { path: '^((app|core|server)/)?(dev|test|bench|tools|e2e)/' },
    ),
    forbid(
      'resolvable',
      'An import that leads nowhere escapes every other rule.',
      {},
      { couldNotResolve: true },
    ),
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
