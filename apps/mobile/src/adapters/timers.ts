/** Returns the result of `promise`, or null when it has not settled after `timeoutMs`. */
export async function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Lets touches and renders run between synchronous file operations. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
