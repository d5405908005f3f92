// Jest names no engine and mocks Reanimated, so tests get the app's Hermes profile and no worklets.
const TEST_OPTIONS = { reanimated: false, unstable_transformProfile: 'hermes-stable' };

module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { presets: [['babel-preset-expo', TEST_OPTIONS]] } },
};
