import { normalizeAddress } from '@learning-feed/core/account/address';

/** The real server, in or out of this process, or the fake. */
interface Server {
  url?: string;
  fetch(url: string, init?: RequestInit): Promise<Response>;
  codeFor(address: string): string | undefined;
}

interface Bearer {
  accessToken: string;
}

export const NOON = Date.UTC(2027, 4, 20, 12);

export const refusal = (status: number, error: string, details = {}) => ({
  status,
  body: { error, message: expect.any(String), ...details },
});

export const wrongCode = (code: string, offset = 1) =>
  String((Number(code) + offset) % 1_000_000).padStart(6, '0');

export function apiClient(server: Server) {
  async function send(method: string, path: string, json?: unknown, bearer?: Bearer) {
    const response = await server.fetch(`${server.url ?? 'http://localhost'}${path}`, {
      method,
      body: JSON.stringify(json),
      headers: {
        ...(json !== undefined && { 'Content-Type': 'application/json' }),
        ...(bearer && { Authorization: `Bearer ${bearer.accessToken}` }),
      },
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null };
  }

  const api = {
    send,
    requestCode: (email: string, language?: string) =>
      send('POST', '/auth/otp/request', { email, language }),
    verify: (email: string, code: unknown) => send('POST', '/auth/otp/verify', { email, code }),
    refresh: ({ refreshToken }) => send('POST', '/auth/refresh', { refreshToken }),
    logout: ({ refreshToken }) => send('POST', '/auth/logout', { refreshToken }),
    deleteAccount: (bearer: Bearer) => send('DELETE', '/account', undefined, bearer),
    push: (bearer: Bearer, changes: unknown) => send('POST', '/sync', { changes }, bearer),
    pull: (bearer: Bearer, since = '') =>
      send('GET', `/sync?since=${encodeURIComponent(since)}`, undefined, bearer),

    async mailedCode(email: string) {
      expect(await api.requestCode(email)).toEqual({ status: 204, body: null });
      return server.codeFor(normalizeAddress(email))!;
    },

    async signIn(email: string) {
      const reply = await api.verify(email, await api.mailedCode(email));
      expect(reply.status).toBe(200);
      return reply.body;
    },

    /** Follows the cursor to the end. */
    async pullAll(bearer: Bearer, since = '') {
      const { status, body } = await api.pull(bearer, since);
      expect(status).toBe(200);
      if (!body.more) return { rows: body.changes, cursor: body.cursor };

      const rest = await api.pullAll(bearer, body.cursor);
      return { ...rest, rows: [...body.changes, ...rest.rows] };
    },
  };
  return api;
}
