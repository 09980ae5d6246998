// Expo's own fetch needs native code. With this switch, Expo leaves Node's in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** The prefixes of the packages that Node cannot run as they are published. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native(?!/babel-preset|-worklets/plugin)',
  '@react-navigation',
  '@reduxjs/toolkit',
  'gifted-charts-core',
  'immer',
  'ky',
  'lucide-react-native',
  'react-redux',
  'sonner-native',
  'standard-navigation',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['test/phone'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      '@testing-library/react-native/dont-cleanup-after-each',
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['./test/phone/support/setup.ts'],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // This only ends a hung test. No test depends on how long something takes.
  testTimeout: 120_000,
};
