const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|nativewind|lucide-react-native|react-error-boundary|uuid)/)',
];
const roots = ['src', 'test', 'dev', 'scripts'];
const testEnvironment = './test/environment.js';

module.exports = {
  testTimeout: 120_000,
  // Without a limit a worker grows past 1 GB, and freeing that can exceed Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '300MB',
  projects: [
    {
      displayName: 'unit',
      roots,
      testMatch: ['**/*.test.ts'],
      testEnvironment,
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      roots,
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      testEnvironment,
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      // Loads the same library source files as Metro (the "react-native" field of package.json).
      moduleNameMapper: {
        '^(@gorhom/bottom-sheet|react-native-reanimated)$': '$1/src',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./test/setup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
    },
  ],
};
