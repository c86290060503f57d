import { apiClient, NOON } from './apiClient';
import { startRealServer } from './realServer';
import { createTestDatabase, type Dialect } from './testDatabase';

const cleanUps: (() => unknown)[] = [];

/** Runs when the current test ends, whether or not it passes. The last one added runs first. */
export function afterTest(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export async function databaseForTest(dialect: Dialect) {
  const { url, drop } = await createTestDatabase(dialect);
  afterTest(drop);
  return url;
}

export async function serverForTest(options: Parameters<typeof startRealServer>[0] = {}) {
  const server = await startRealServer({ now: () => NOON, ...options });
  afterTest(server.close);
  return { ...server, api: apiClient(server) };
}
