/** Packages that ship only ES modules or untranspiled source, by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@expo',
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
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

const nodeConfig = { ...commonConfig, transform: { '\\.m?[jt]sx?$': 'babel-jest' } };

function createPhoneProject(platform, testMatch) {
  return {
    ...commonConfig,
    displayName: platform,
    fakeTimers: { enableGlobally: true },
    // Metro loads this package's source; its compiled build uses an outdated JSX transform.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhoneTests.ts'],
    testMatch,
  };
}

module.exports = {
  // A cold transform cache makes the first render of a suite slow.
  testTimeout: 180_000,
  // A worker's heap grows with every suite, so it is restarted above this size.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(build|integration)/'],
    },
    createPhoneProject('ios', ['<rootDir>/**/*.test.tsx']),
    createPhoneProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
    {
      ...nodeConfig,
      displayName: 'integration',
      globalSetup: '<rootDir>/test/integration/globalSetup.ts',
      globalTeardown: '<rootDir>/test/integration/globalTeardown.ts',
      testMatch: ['<rootDir>/test/integration/*.test.ts'],
    },
    { ...nodeConfig, displayName: 'build', testMatch: ['<rootDir>/test/build/*.test.ts'] },
  ],
};
