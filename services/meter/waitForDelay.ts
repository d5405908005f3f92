/** Resolves after `delayMs`, which may be Infinity, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (delayMs <= 0 || signal?.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    const timer = Number.isFinite(delayMs) ? setTimeout(finishWaiting, delayMs) : undefined;
    signal?.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}
