import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from '../redactError';
import type { CrashReporter } from '../Services';

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
};

/** Also reports uncaught errors and unhandled rejections. Every report is redacted. */
export function startCrashlytics(): CrashReporter {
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
