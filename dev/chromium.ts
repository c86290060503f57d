import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// The headless shell comes first: it has no window to draw around each page, and takes less time.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

/** How journeys and benchmarks start the Chromium that is installed on this computer. */
export function chromiumOptions(...flags: string[]): LaunchOptions {
  const setting = process.env.CHROMIUM_PATH;
  const executablePath = (setting ? [setting] : NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);

  if (!executablePath) {
    const problem = setting
      ? `CHROMIUM_PATH is "${setting}", which is not a program.`
      : 'There is no Chromium on PATH.';
    console.error(`${problem} Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.`);
    process.exit(1);
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...flags,
    ],
  };
}
