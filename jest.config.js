/** Packages that ship only ES modules or untranspiled source, by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  'd3-',
  'expo',
  'internmap',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

const commonConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

function createPhoneProject(platform, testMatch) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/mockNativeModules.ts'],
    testMatch,
  };
}

module.exports = {
  // A cold transform cache makes the first render of a suite slow.
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/integration/'],
    },
    createPhoneProject('ios', ['<rootDir>/**/*.test.tsx']),
    createPhoneProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
    {
      ...commonConfig,
      displayName: 'integration',
      globalSetup: '<rootDir>/test/integration/globalSetup.ts',
      globalTeardown: '<rootDir>/test/integration/globalTeardown.ts',
      testMatch: ['<rootDir>/test/integration/*.test.ts'],
    },
  ],
};
