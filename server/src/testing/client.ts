import { randomUUID } from 'node:crypto';

const PASSWORD = 'correct horse battery';

/** Plain objects go as JSON; bytes, text and forms go as they are. */
export function httpClient(url: () => string, token?: () => string) {
  async function send(method: string, path: string, body?, headers = {}) {
    const json = body?.constructor === Object || Array.isArray(body);
    const response = await fetch(url() + path, {
      method,
      redirect: 'manual',
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(json && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token()}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson && bytes.length ? JSON.parse(`${bytes}`) : `${bytes}`,
    };
  }
  return {
    send,
    get: (path: string, headers?) => send('GET', path, undefined, headers),
    post: (path: string, body?, headers?) => send('POST', path, body, headers),
    delete: (path: string, body?) => send('DELETE', path, body),
  };
}

async function enter(url: () => string, route: string, email: string) {
  const reply = await httpClient(url).post(route, {
    email,
    password: PASSWORD,
  });
  if (reply.status !== 200) throw new Error(JSON.stringify(reply.body));
  return reply.body;
}

export const signUpAt = async (
  url: () => string,
  { email = `${randomUUID()}@example.com`, route = '/auth/signup' } = {},
) => userClient(url, await enter(url, route, email));

function userClient(url: () => string, session) {
  const { email } = session.user;
  const http = httpClient(url, () => session.accessToken);
  return {
    ...http,
    id: session.user.id,
    email,
    password: PASSWORD,
    session,
    /** The same user and tokens on another server. */
    at: (server: { url: string }) => userClient(() => server.url, session),
    /** Gets fresh tokens, as is needed after the clock has moved 15 minutes. */
    signIn: async () =>
      Object.assign(session, await enter(url, '/auth/login', email)),
    async push(...changes) {
      const reply = await http.post('/sync/push', { changes: changes.flat() });
      if (reply.status !== 200) throw new Error(JSON.stringify(reply.body));
      return reply.body.results;
    },
    /** Every page from `since` on. */
    async pull(since = '') {
      const changes = [];
      for (let cursor = since; ;) {
        const { status, body } = await http.get(`/sync/pull?since=${cursor}`);
        if (status !== 200) throw new Error(JSON.stringify(body));
        changes.push(...body.changes);
        cursor = body.cursor;
        if (!body.hasMore) return { changes, cursor };
      }
    },
  };
}
