const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * A copy of `error` with only its name and stack frames. The message, the cause and other
 * properties are dropped, because a library may quote an email, a token or a request body in them.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const stackFrames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
  const redacted = new Error(error.name);
  redacted.stack = [error.name, ...stackFrames].join('\n');
  return redacted;
}
