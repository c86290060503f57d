import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export const MAIN = 'server/dist/main.js';

/** Enough to start. A test that asks for a code must point SMTP_URL at its own inbox. */
export const SETTINGS = {
  AUTH_SECRET: '4c1e9b7a0d35f862e1a7c90b53d48f26',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'Learning Feed <sign-in@example.com>',
  PORT: '0',
};

export interface ServerProcess {
  url: string;
  /** Makes every further write to its standard output fail. */
  breakLog(): void;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node with these arguments, and waits for it to print the address that it listens at. */
export function spawnServer(args: string[], settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(() => child.exitCode);

  const stop: ServerProcess['stop'] = (signal) => {
    child.kill(signal);
    return exited;
  };

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /listening at (http:[\d/.:]+)/.exec(line)?.[1];
      if (url) resolve({ url, stop, breakLog: () => child.stdout.destroy() });
    });
    void exited.then((code) => reject(new Error(`The server ended with code ${code}`)));
  });
}

export function buildProductionServer(): void {
  execFileSync(process.execPath, ['build.js'], { cwd: 'server' });
}

export function startProductionServer(settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
  return spawnServer([MAIN], { ...SETTINGS, HOST: '127.0.0.1', ...settings });
}
