import { apiClient, NOON } from '../apiClient';
import { createFakeServer } from '../fakeServer';
import { startRealServer } from '../realServer';
import { createTestDatabase, DIALECTS, type Dialect } from '../testDatabase';

async function start(name: Dialect | 'the fake', now: () => number) {
  if (name === 'the fake') return { ...createFakeServer({ now }), close: async () => {} };

  const database = await createTestDatabase(name);
  const server = await startRealServer({ databaseUrl: database.url, now });
  return { ...server, close: () => server.close().then(database.drop) };
}

interface Subject {
  api: ReturnType<typeof apiClient>;
  /** Set to NOON before each test. */
  clock: { now: number };
  newAddress(): string;
}

/** Declares the same tests for the real server on each database, and for the fake. */
export function eachServer(declareTests: (subject: Subject) => void) {
  describe.each([...DIALECTS, 'the fake' as const])('on %s', (name) => {
    const clock = { now: NOON };
    let server: Awaited<ReturnType<typeof start>>;
    let readers = 0;

    beforeAll(async () => {
      server = await start(name, () => clock.now);
    });
    beforeEach(() => {
      clock.now = NOON;
    });
    afterAll(() => server.close());

    declareTests({
      api: apiClient({
        fetch: (url, init) => server.fetch(url, init),
        codeFor: (address) => server.codeFor(address),
      }),
      clock,
      newAddress: () => `reader${++readers}@example.com`,
    });
  });
}
