import dotenv from 'dotenv';

/** A missing prerequisite or an invalid setting. It is printed as one line, with no stack trace. */
export class StartupError extends Error {}

/** Adds the variables of `.env` that the environment does not already define. */
export function loadEnvironmentFile(): void {
  dotenv.config({ quiet: true });
}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  loadEnvironmentFile();
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(`${error.message} See README.md.`);
    process.exit(1);
  }
}

export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
