// Packages that are published as ES modules or uncompiled source, which Jest must transform.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@exodus/bytes',
  '@noble',
  'encoding-sniffer',
  'pkijs',
  'asn1js',
  '@peculiar',
  'pvtsutils',
  'pvutils',
  'bytestreamjs',
  'xmldsigjs',
  'xml-core',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
};

module.exports = {
  // With an empty cache, the first screen test of a run compiles every route.
  testTimeout: 300_000,
  // A worker that ran screen tests takes longer than the default 500 ms to free its memory.
  workerGracefulExitTimeout: 5000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/jest.setup.js'],
    },
  ],
};
