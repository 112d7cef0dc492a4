import fs from 'node:fs';
import path from 'node:path';

/** Separate from the root `.env`, whose values are compiled into the app. */
export const BACKEND_ENVIRONMENT_FILE = path.join(__dirname, '../.env');

/** Loads `filePath` if it exists. Variables that are already set keep their values. */
export function loadEnvironmentFile(filePath: string): void {
  if (fs.existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}

/** Runs an entry point. A rejection prints its message and exits with status 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

/** Resolves on SIGINT or SIGTERM. Repeats are ignored, because npm and tsx each relay the signal. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
