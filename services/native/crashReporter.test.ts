import { createCrashReporter } from './crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasFirebase: false } } }));
jest.mock('@react-native-firebase/crashlytics', () => {
  throw new Error('Native module is not registered');
});

it('works in a build without the native Firebase module', () => {
  const reporter = createCrashReporter();

  expect(() => reporter.recordError(new Error('Non-fatal'))).not.toThrow();
});
