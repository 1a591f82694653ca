const PUBLISHED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'arktype',
  'd3-',
  'internmap',
  '@formatjs',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
  // Time passes only while a test waits, so no timer changes the screen between two of its steps.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  moduleNameMapper: { '^\\./catalogs\\.ts$': '<rootDir>/test/support/catalogs.ts' },
  transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${PUBLISHED_UNCOMPILED.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
