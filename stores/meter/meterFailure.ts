import { MeterError, type MeterErrorKind } from '../../services/meter/MeterError';
import type { CrashReporter } from '../../services/Services';
import { DatabaseClosedError } from '../../services/storage/LocalDatabase';
import { StorageWriteError } from '../../services/storage/UserStorage';

/** Why an operation on the meter ended early. */
export type MeterFailure = MeterErrorKind | 'storage_full' | 'unexpected';

/** An error of no known kind is a defect, so it is also sent to `crashReporter`. */
export function classifyFailure(error: unknown, crashReporter: CrashReporter): MeterFailure {
  if (error instanceof MeterError) return error.kind;
  if (error instanceof StorageWriteError) return 'storage_full';
  if (error instanceof DatabaseClosedError) return 'cancelled';

  crashReporter.recordError(error);
  return 'unexpected';
}
