import { makeSaved } from '../../core/test/rows';
import { apiClient } from '../test/apiClient';
import { createTestDatabase } from '../test/testDatabase';
import { startDevServer } from './start';

test('prints each code with its address, and keeps a sign-in across a restart', async () => {
  const printed = jest.spyOn(console, 'log').mockImplementation();
  const codeFor = (address) => printed.mock.lastCall![0].split(`${address}: `)[1];
  const database = await createTestDatabase('SQLite');
  const options = { host: '127.0.0.1', port: 0, databaseUrl: database.url };
  let server = await startDevServer(options);

  try {
    const before = apiClient({ url: server.url, fetch, codeFor });
    const reader = await before.signIn('reader@example.com');
    await before.push(reader, [makeSaved(1)]);

    await server.close();
    server = await startDevServer(options);

    const after = apiClient({ url: server.url, fetch, codeFor });
    expect((await after.pullAll(reader)).rows).toEqual([makeSaved(1)]);
  } finally {
    printed.mockRestore();
    await server.close();
    await database.drop();
  }
});

test('lets the browser preview call it from any port', async () => {
  const server = await startDevServer({ host: '127.0.0.1', port: 0, databaseUrl: ':memory:' });

  const { headers } = await fetch(`${server.url}/account`, {
    method: 'OPTIONS',
    headers: {
      origin: 'http://127.0.0.1:5173',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization',
    },
  }).finally(server.close);

  expect(headers.get('access-control-allow-origin')).toBe('*');
  expect(headers.get('access-control-allow-methods')).toContain('DELETE');
  expect(headers.get('access-control-allow-headers')).toBe('authorization');
});
