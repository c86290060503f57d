import { isIPv6 } from 'node:net';
import { join } from 'node:path';
import type { DevSettings } from '../../app/dev/devSettings';
import type { DevServer } from '../../server/dev/start';

const DATA_FOLDER = join(import.meta.dirname, '../../data');

// Both servers are slow to load, so they load late: help, mistakes and the probe come first.

export async function startAccounts(
  host: string,
  port: number,
  dataName: string,
): Promise<DevServer> {
  const { startDevServer } = await import('../../server/dev/start');
  return startDevServer({ host, port, databaseUrl: join(DATA_FOLDER, `${dataName}.sqlite`) });
}

export async function startApp(
  host: string,
  port: number,
  settings: DevSettings,
): Promise<DevServer> {
  const { createServer, mergeConfig } = await import('vite');
  const { devSettingsPlugin, viteConfig } = await import('../../app/dev/browser/vite');

  const vite = await createServer(
    mergeConfig(viteConfig(), {
      plugins: [devSettingsPlugin(settings)],
      server: { host, port, strictPort: true },
      // The addresses and the sign-in codes have to stay on screen.
      clearScreen: false,
    }),
  );
  await vite.listen();
  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}`, close: () => vite.close() };
}
