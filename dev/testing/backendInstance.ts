import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

const ENTRY_POINT = path.join(__dirname, '../../backend/src/main.ts');
/** Shared by the instances of one process, so that each accepts the others' tokens. */
export const TOKEN_SECRET = randomBytes(32).toString('hex');

export interface BackendInstance {
  url: string;
  /** Sends `signal`, SIGKILL by default, and resolves to the exit code. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production backend in a process of its own, on a free loopback port. */
export function startBackendInstance(
  databaseUrl: string,
): Promise<BackendInstance> {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      TOKEN_SECRET,
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'test@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');

  async function killProcess(
    signal: NodeJS.Signals = 'SIGKILL',
  ): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    child.stdout.on('data', function findAddress(output: Buffer) {
      const match = /listening at (http:[^"]+)/.exec(output.toString());
      if (match) {
        child.stdout.off('data', findAddress).resume();
        resolve({ url: match[1], kill: killProcess });
      }
    });
    exitEvent.then(
      ([code]) => reject(new Error(`Backend exited with code ${code}`)),
      reject,
    );
  });
}
