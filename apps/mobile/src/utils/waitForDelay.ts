/** Resolves after `delayMs`, or as soon as `signal` aborts. A zero delay uses no timer. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (delayMs === 0 || signal.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    const timer = setTimeout(endWait, delayMs);
    signal.addEventListener('abort', endWait);

    function endWait() {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}
