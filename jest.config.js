const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'nativewind',
  'standard-navigation',
  'gifted-charts-core',
];

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['src', 'dev', 'test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],

  setupFilesAfterEnv: ['./test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join('|')})`,
  ],
  // With a cold cache, the first test of a file also transforms every route.
  testTimeout: 240_000,
};
