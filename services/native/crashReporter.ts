import Constants from 'expo-constants';

import { redactError } from '../redactError';
import type { CrashReporter } from '../Services';

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
};

/** Reports to Crashlytics. In a build without Firebase files it reports nothing. */
export function createCrashReporter(): CrashReporter {
  // Importing Firebase throws without its native module, and Metro treats that as a fatal error
  // even inside `try`. So the build's configuration decides whether it is imported.
  if (!Constants.expoConfig?.extra?.hasFirebase) return { recordError: () => undefined };

  const pendingReporter = startCrashlytics();
  return {
    recordError: (error) => void pendingReporter.then((reporter) => reporter.recordError(error)),
  };
}

async function startCrashlytics(): Promise<CrashReporter> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const reporter: CrashReporter = {
    recordError: (error) => recordError(crashlytics, redactError(error)),
  };

  // `getCrashlytics` has installed a handler that would send each uncaught error's message.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  // Crashlytics tracks rejections of the `promise` polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reporter.recordError(error),
  });
  return reporter;
}
