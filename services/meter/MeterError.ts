export type MeterErrorKind =
  | 'no_meter'
  | 'bluetooth_unavailable'
  /** No connection could be established. */
  | 'unreachable'
  /** An established connection was lost. */
  | 'link_dropped'
  | 'no_reply'
  | 'invalid_reply'
  | 'full'
  | 'unsupported'
  | 'cancelled';

export class MeterError extends Error {
  override readonly name = 'MeterError';

  constructor(
    readonly kind: MeterErrorKind,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isMeterError(error: unknown, ...kinds: MeterErrorKind[]): error is MeterError {
  return error instanceof MeterError && kinds.includes(error.kind);
}

export function createCancellationError(): MeterError {
  return new MeterError('cancelled', 'signal was aborted');
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw createCancellationError();
}
