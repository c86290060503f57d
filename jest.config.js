const sources = '\\.(m?js|tsx?)$';

// These ship as ES modules or as Flow source, so jest has to compile them.
const uncompiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@legendapp',
  '@dr.pogodin',
  'lucide-react-native',
  'gifted-charts-core',
  'nitro-core',
  'htmlparser2',
  'entities',
  '(mdast|micromark|unist)-util-[^/]*',
  'character-entities|decode-named-character-reference|longest-streak|zwitch',
  'dom(handler|utils|elementtype|-serializer)',
];

const common = {
  transformIgnorePatterns: [`/node_modules/(?!(${uncompiled.join('|')})/)`],
  modulePathIgnorePatterns: ['/\\.cache/'],
};

// Rules, stores and servers: every `.test.ts`, in plain Node.
const rules = {
  ...common,
  displayName: 'rules',
  testMatch: ['**/*.test.ts'],
  transform: {
    [sources]: [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

// Screens and native adapters: every `.test.tsx`, once as each phone.
const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch: ['**/*.test.tsx'],
  transform: {
    [sources]: [
      'babel-jest',
      {
        configFile: `${import.meta.dirname}/app/babel.config.cjs`,
        // Metro compiles `import()` itself, so the preset leaves it alone.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/app/test/setup.ts'],
});

export default { projects: [rules, phone('ios'), phone('android')], testTimeout: 60_000 };
