import { recordError } from '@react-native-firebase/crashlytics';

import { startCrashlytics } from './crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'instance',
  recordError: jest.fn(),
}));

const ERROR = new SyntaxError('Unexpected token in swimmer@example.com');
const REDACTED_ERROR = new Error('SyntaxError');

const crashlyticsHandler = jest.fn();
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => crashlyticsHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
});

describe('startCrashlytics', () => {
  it('records a non-fatal error without its message', () => {
    const reporter = startCrashlytics();

    reporter.recordError(ERROR);

    expect(recordError).toHaveBeenCalledWith('instance', REDACTED_ERROR);
  });

  it('passes on an uncaught error without its message', () => {
    startCrashlytics();
    const [globalHandler] = setGlobalHandler.mock.lastCall;

    globalHandler(ERROR, true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(REDACTED_ERROR, true);
  });

  it('records an unhandled rejection without its message', () => {
    startCrashlytics();
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(0, ERROR);

    expect(recordError).toHaveBeenCalledWith('instance', REDACTED_ERROR);
  });
});
