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

const swc = (parser) => [
  '@swc/jest',
  { jsc: { parser, target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
];

const common = {
  transform: {
    '\\.tsx?$': swc(),
    '\\.m?js$': swc({ syntax: 'flow', all: true, jsx: true, components: true, enums: true }),
  },
  transformIgnorePatterns: [`/node_modules/(?!(${uncompiled.join('|')})/)`],
  modulePathIgnorePatterns: ['/\\.cache/'],
};

// Rules, stores and servers, in plain Node.
const rules = { ...common, displayName: 'rules', testMatch: ['**/*.test.ts'] };

// Screens and native adapters.
const phone = (platform, testMatch) => ({
  ...common,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/app/test/setup.ts'],
});

// Only these differ between the phones, so only these run as both.
const differing = ['**/{native,platform}/*.test.tsx', '**/FeedScreen.test.tsx'];

export default {
  projects: [rules, phone('android', ['**/*.test.tsx']), phone('ios', differing)],
  // Jest would leave a core unused, which is half of a small machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
