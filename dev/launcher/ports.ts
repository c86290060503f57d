import { once } from 'node:events';
import { createServer } from 'node:net';
import { LaunchError } from './launchError';

interface Ports {
  app: number;
  accounts: number;
  standIn: number;
}

async function checkFree(host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EADDRNOTAVAIL')
      throw new LaunchError(`${host} is not an address of this computer.`);

    const problem = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new LaunchError(
      `Port ${port} ${problem}. The app needs three ports in a row; choose the first with: npm run dev -- --port N`,
    );
  }
  await once(server.close(), 'close');
}

/** Checks all three before anything starts, so that a clash is reported at once. */
export async function freePortsFrom(host: string, first: number): Promise<Ports> {
  const ports = { app: first, accounts: first + 1, standIn: first + 2 };
  for (const port of Object.values(ports)) await checkFree(host, port);
  return ports;
}
