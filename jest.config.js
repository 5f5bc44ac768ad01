const nativePreset = require('jest-expo/android/jest-preset');

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = ['p-limit', 'p-timeout', 'yocto-queue', 'expo'];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@expo',
  '@shopify/flash-list',
  '@shopify/react-native-skia',
  'color',
  'gifted-charts-core',
  'react-error-boundary',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/support/jest/nodeEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      testEnvironment: '<rootDir>/tests/support/jest/nativeEnvironment.js',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      haste: nativePreset.haste,
      moduleFileExtensions: nativePreset.moduleFileExtensions,
      transform: nativePreset.transform,
      transformIgnorePatterns: [
        `/node_modules/(?!${[...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES].join('|')})`,
        ...nativePreset.transformIgnorePatterns.slice(1),
      ],
      resolver: '<rootDir>/tests/support/jest/nativeResolver.js',
      setupFiles: [...nativePreset.setupFiles, 'react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/jest/nativeSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
    },
  ],
};
