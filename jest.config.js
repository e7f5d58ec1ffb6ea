// Tests that depend on a zone set it themselves. The rest must not depend on the machine's.
process.env.TZ = 'UTC';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Rules, repositories and sync import no React Native, and run in plain Node.
      displayName: 'logic',
      roots,
      moduleNameMapper,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/services/expo-'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },

      setupFilesAfterEnv: ['<rootDir>/test/setup-intl.ts'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots,
      moduleNameMapper,
      testMatch: ['**/*.test.tsx', '**/services/expo-*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@shopify|color|victory|d3-|internmap))',
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup-intl.ts', '<rootDir>/test/setup-native.ts'],
    },
  ],
};
