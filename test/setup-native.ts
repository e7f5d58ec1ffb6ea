import { configure } from '@testing-library/react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists mock factories above imports. */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock('expo-splash-screen');

configure({ asyncUtilTimeout: 10_000 });
