import Constants from 'expo-constants';

import type { CrashReporter } from '../Services';

/** Reports to Crashlytics. In a build without Firebase files it reports nothing. */
export function createCrashReporter(): CrashReporter {
  // Importing Firebase throws without its native module, and Metro treats that as a fatal error
  // even inside `try`. So the build's configuration decides whether it is imported.
  if (!Constants.expoConfig?.extra?.hasFirebase) return { recordError: () => undefined };

  const pendingReporter = import('./crashlytics').then(({ startCrashlytics }) =>
    startCrashlytics(),
  );
  return {
    recordError: (error) => void pendingReporter.then((reporter) => reporter.recordError(error)),
  };
}
